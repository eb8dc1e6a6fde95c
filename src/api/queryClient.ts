import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { MAX_CACHE_AGE_MS } from '../storage/queryCache';
import { accountKeys } from './account';
import { chatKeys } from './chatKeys';
import { ConnectionError, type ErrorCode, hasErrorCode } from './errors';
import { HISTORY_QUERY_DEFAULTS } from './messageHistory';

const STALE_TIME_MS = 30_000;

/** Refusals which show that the cached `Me` no longer matches the account. */
const ACCOUNT_STATE_CODES: ErrorCode[] = [
	'suspended',
	'not_verified',
	'already_verified',
	'profile_required',
	'rules_not_accepted',
	'forbidden',
	'location_check_unavailable',
	'anonymous_posts_disabled',
	'not_enough_coins',
	'not_enough_prime_coins',
	'prime_required',
];

/** Options for a query whose results must not be written to the device, such as a search. */
export const MEMORY_ONLY = { meta: { persistence: 'none' }, gcTime: 60_000 } as const;

export function createQueryClient(): QueryClient {
	function refreshOutdatedAccount(error: Error): void {
		if (hasErrorCode(error, ...ACCOUNT_STATE_CODES)) {
			void queryClient.invalidateQueries({ queryKey: accountKeys.me }, { cancelRefetch: false });
		}
	}

	const queryClient = new QueryClient({
		queryCache: new QueryCache({
			onError(error, query) {
				// A failed refetch keeps its data, which would leave a hidden or deleted item on screen.
				if (hasErrorCode(error, 'not_found')) {
					query.setState({ data: undefined });
				}
				refreshOutdatedAccount(error);
			},
		}),
		mutationCache: new MutationCache({ onError: refreshOutdatedAccount }),
		defaultOptions: {
			queries: {
				staleTime: STALE_TIME_MS,
				// A restored query must stay in memory until a screen opens it.
				gcTime: MAX_CACHE_AGE_MS,
				// One retry covers a connection dropped by a change of network.
				retry: (failureCount, error) =>
					failureCount === 0 && error instanceof ConnectionError && error.reason === 'unreachable',
			},
			// The default mode would queue a vote or a purchase until the connection returns.
			mutations: { networkMode: 'always' },
		},
	});
	queryClient.setQueryDefaults(chatKeys.histories, HISTORY_QUERY_DEFAULTS);
	return queryClient;
}
