import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { accountKeys, useCurrentUser } from '../../api/account';
import { useApi } from '../../api/ApiContext';
import { billingKeys, buildReceiptQuery } from '../../api/billing';
import { getReceipt, setCachedBillingStatus, useBillingStatus } from '../../hooks/useBillingStatus';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../providers/ServicesProvider';
import { getPrimeState, type PrimeState } from './primeState';

export interface PrimeSubscription {
	state: PrimeState;
	/** The weekly price; undefined while the store cannot sell Prime. */
	price?: string;
	buyPrime(): Promise<void>;
	restorePurchase(): Promise<void>;
	refreshStatus(): Promise<void>;
}

/** `ReceiptForwarder` sends the receipt of any status that this hook caches. */
export function usePrimeSubscription(): PrimeSubscription {
	const { t } = useTranslation('store');
	const { showToast } = useToast();
	const { billing } = useServices();
	const queryClient = useQueryClient();
	const user = useCurrentUser();
	const statusQuery = useBillingStatus(user.id);
	const receiptQuery = useQuery(buildReceiptQuery(useApi(), getReceipt(statusQuery.data)));

	function resendReceipts(): void {
		void queryClient.invalidateQueries({ queryKey: billingKeys.receipts });
	}

	async function buyPrime(): Promise<void> {
		try {
			setCachedBillingStatus(queryClient, await billing.buy(user.id));
		} catch {
			showToast(t('states.unreachable.title'), 'error');
		}
	}

	async function restorePurchase(): Promise<void> {
		try {
			const status = await billing.restore(user.id);
			setCachedBillingStatus(queryClient, status);
			resendReceipts();
			const hasPurchase = status.state === 'active' || status.state === 'pending';
			showToast(t(hasPurchase ? 'restore.found' : 'restore.notFound'), 'info');
		} catch {
			showToast(t('states.unreachable.title'), 'error');
		}
	}

	async function refreshStatus(): Promise<void> {
		resendReceipts();
		void queryClient.invalidateQueries({ queryKey: accountKeys.me });
		await statusQuery.refetch();
	}

	return {
		state: getPrimeState({ user, statusQuery, receiptQuery }),
		price: statusQuery.data?.state === 'unavailable' ? undefined : statusQuery.data?.price,
		buyPrime,
		restorePurchase,
		refreshStatus,
	};
}
