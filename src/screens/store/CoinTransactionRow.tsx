import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CoinTransaction } from '../../api/coins';
import { AppText } from '../../components/AppText';
import { CoinIcon } from '../../components/CoinIcon';
import type { IconName } from '../../components/Icon';
import { PrimeCoinIcon } from '../../components/PrimeCoinIcon';
import { Row } from '../../components/Row';
import { useFormatters } from '../../hooks/useFormatters';

const reasonIcons: Record<CoinTransaction['reason'], IconName> = {
	vote: 'vote-outline',
	hint: 'door',
	guess: 'format-letter-case',
	ask_hint: 'lightbulb-on-outline',
	interest: 'heart-outline',
	weekly_grant: 'crown-outline',
	refund: 'cash-refund',
};

export function CoinTransactionRow({
	transaction,
}: {
	transaction: CoinTransaction;
}): ReactElement {
	const { t } = useTranslation('store');
	const { formatClockTime } = useFormatters();
	const { amount, currency, reason, createdAt } = transaction;
	const isCredit = amount > 0;
	const sign = isCredit ? '+' : '−';
	const count = Math.abs(amount);

	return (
		<Row
			icon={reasonIcons[reason]}
			tone={isCredit ? 'success' : 'info'}
			title={t(`history.reasons.${reason}`)}
			subtitle={formatClockTime(createdAt)}
			trailing={
				<View
					accessible
					aria-label={sign + t(`amounts.${currency}`, { count })}
					style={styles.amount}
				>
					<AppText variant="bodyStrong" color={isCredit ? 'successText' : 'text'}>
						{sign + count}
					</AppText>
					{currency === 'coin' ? <CoinIcon size={20} /> : <PrimeCoinIcon size={20} />}
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	amount: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
