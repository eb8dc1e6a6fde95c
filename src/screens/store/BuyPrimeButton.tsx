import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import type { PrimeState } from './primeState';
import type { PrimeSubscription } from './usePrimeSubscription';

const PURCHASABLE_STATES: PrimeState[] = ['inactive', 'failed', 'lapsed'];

export function BuyPrimeButton({
	subscription,
}: {
	subscription: PrimeSubscription;
}): ReactElement | null {
	const { t } = useTranslation(['store', 'common']);
	const isOnline = useIsOnline();
	const isSuspended = useIsSuspended();
	const { state, price, buyPrime } = subscription;
	const isLoading = state === 'loading';

	if (!isLoading && !PURCHASABLE_STATES.includes(state)) {
		return null;
	}
	if (isSuspended) {
		return <Notice isOnGradient message={t('suspended')} />;
	}
	return (
		<Button
			variant="coin"
			label={isLoading ? t('common:loading') : t('buy', { price })}
			isLoading={isLoading}
			disabled={!isOnline}
			onPress={buyPrime}
		/>
	);
}
