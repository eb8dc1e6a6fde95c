import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import { BalanceCards } from './BalanceCards';
import { BuyPrimeButton } from './BuyPrimeButton';
import { PrimeCard } from './PrimeCard';
import { PrimeStateNotice } from './PrimeStateNotice';
import { usePrimeSubscription } from './usePrimeSubscription';

export function StoreScreen({ navigation }: ScreenProps<'Store'>): ReactElement {
	const { t } = useTranslation('store');
	const isOnline = useIsOnline();
	const subscription = usePrimeSubscription();

	return (
		<Screen
			title={t('title')}
			offlineMessage={t('offline')}
			headerActions={
				<Button
					label={t('history.link')}
					variant="text"
					size="small"
					maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
					onPress={() => navigation.navigate('CoinHistory')}
				/>
			}
		>
			<ScrollContent onRefresh={subscription.refreshStatus}>
				<BalanceCards />
				<PrimeCard subscription={subscription}>
					<PrimeStateNotice subscription={subscription} />
					<BuyPrimeButton subscription={subscription} />
				</PrimeCard>
				{!!subscription.price && (
					<Button
						label={t('restore.action')}
						variant="text"
						size="medium"
						disabled={!isOnline}
						onPress={subscription.restorePurchase}
					/>
				)}
				<AppText variant="small" color="supportingText" align="center">
					{t('anonymityNote')}
				</AppText>
			</ScrollContent>
		</Screen>
	);
}
