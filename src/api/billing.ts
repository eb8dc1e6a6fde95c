import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { type Me, setCachedMe } from './account';
import { type ApiClient, readData } from './client';
import { isTransientError } from './errors';
import { MEMORY_ONLY } from './queryClient';

export const billingKeys = {
	status: ['billing', 'status'],
	receipts: ['billing', 'receipts'],
} as const;

/**
 * Sends `receipt` until the server accepts or refuses it. The request is idempotent, so it can be a
 * query, which pauses offline, resumes in the foreground and stops on sign-out.
 */
export function buildReceiptQuery(
	api: ApiClient,
	receipt: string | undefined,
): UseQueryOptions<Me> {
	return {
		...MEMORY_ONLY,
		queryKey: [...billingKeys.receipts, { receipt }],
		queryFn: receipt
			? async ({ client, signal }) => {
					const me = await readData(api.POST('/billing/receipt', { body: { receipt }, signal }));
					setCachedMe(client, me);
					return me;
				}
			: skipToken,
		staleTime: Infinity,
		retry: (_failureCount, error) => isTransientError(error),
	};
}
