import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../api/account';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CoinIcon } from '../../components/CoinIcon';
import { PrimeCoinIcon } from '../../components/PrimeCoinIcon';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { formatNumber } from '../../i18n/formatters';
import { spacing } from '../../theme';

export function BalanceCards(): ReactElement {
	const { t } = useTranslation('store');
	const { coins, primeCoins } = useCurrentUser();
	const isSmallScreen = useIsSmallScreen();
	const isLargeText = useIsLargeText();
	const balances = [
		{ currency: 'coin', count: coins, CurrencyIcon: CoinIcon },
		{ currency: 'prime', count: primeCoins, CurrencyIcon: PrimeCoinIcon },
	] as const;

	return (
		<View style={styles.cards}>
			{balances.map(({ currency, count, CurrencyIcon }) => (
				<Card key={currency} style={[styles.card, isLargeText && styles.fullWidthCard]}>
					<View
						accessible
						aria-label={t(`amounts.${currency}`, { count })}
						style={[styles.content, isSmallScreen && styles.compactContent]}
					>
						<CurrencyIcon size={isSmallScreen ? 28 : 36} />
						<View style={styles.texts}>
							<AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
								{formatNumber(count)}
							</AppText>
							<AppText variant="small" color="supportingText">
								{t(`currencies.${currency}`)}
							</AppText>
						</View>
					</View>
				</Card>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
	card: { flex: 1, padding: 0 },
	fullWidthCard: { minWidth: '100%' },
	content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
	compactContent: { gap: spacing.sm, padding: spacing.md },
	texts: { flex: 1 },
});
