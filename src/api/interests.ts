import {
	useInfiniteQuery,
	useMutation,
	type UseMutationResult,
	useQueryClient,
} from '@tanstack/react-query';
import { type Balances, setCachedBalances } from './account';
import { useApi } from './ApiContext';
import { readData } from './client';
import { KEYSET_PAGINATION, type PagedQuery } from './pagination';
import type { Schemas } from './types';

export type ReceivedInterest = Schemas['ReceivedInterest'];

/** In Prime Coins. */
export const INTEREST_PRICE = 10;

export const interestKeys = { received: ['interests'] } as const;

export function useReceivedInterests(): PagedQuery<ReceivedInterest> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: interestKeys.received,
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/interests', { params: { query: { cursor } } })),
		// The list is usually opened from the notification of a new interest.
		staleTime: 0,
	});
}

export function useSendInterest(): UseMutationResult<
	Balances,
	Error,
	Schemas['SendInterestRequest']
> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (body) => readData(api.POST('/interests', { body })),
		onSuccess: (balances) => setCachedBalances(queryClient, balances),
	});
}
