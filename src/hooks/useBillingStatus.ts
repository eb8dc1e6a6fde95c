import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { billingKeys } from '../api/billing';
import { MEMORY_ONLY } from '../api/queryClient';
import { useServices } from '../providers/ServicesProvider';
import type { BillingStatus } from '../services/billing';

export function useBillingStatus(accountId: string): UseQueryResult<BillingStatus> {
	const { billing } = useServices();
	return useQuery({
		...MEMORY_ONLY,
		queryKey: billingKeys.status,
		queryFn: () => billing.getStatus(accountId),
		// The service can answer from the device.
		networkMode: 'always',
		refetchOnReconnect: true,
	});
}

export function setCachedBillingStatus(queryClient: QueryClient, status: BillingStatus): void {
	// Closing the store's purchase sheet starts a refetch, which could overwrite the result.
	void queryClient.cancelQueries({ queryKey: billingKeys.status });
	queryClient.setQueryData(billingKeys.status, status);
}

export function getReceipt(status: BillingStatus | undefined): string | undefined {
	return status?.state === 'active' ? status.receipt : undefined;
}
