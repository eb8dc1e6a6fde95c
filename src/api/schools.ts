import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readData } from './client';
import { MEMORY_ONLY } from './queryClient';
import type { Schemas } from './types';

export type School = Schemas['School'];

export function useSchoolSearch(query: string): UseQueryResult<Schemas['SchoolSearchResults']> {
	const api = useApi();
	return useQuery({
		...MEMORY_ONLY,
		queryKey: ['schools', query],
		queryFn: () => readData(api.GET('/schools', { params: { query: { q: query } } })),
		placeholderData: keepPreviousData,
	});
}
