import { useInfiniteQuery } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readData } from './client';
import { KEYSET_PAGINATION, type PagedQuery } from './pagination';
import type { Schemas } from './types';

export type CoinTransaction = Schemas['CoinTransaction'];

export function useCoinHistory(): PagedQuery<CoinTransaction> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: ['coinHistory'],
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/coins/history', { params: { query: { cursor } } })),
		// Votes, hints, interests and renewals all add rows; none of them has to invalidate this.
		staleTime: 0,
	});
}
