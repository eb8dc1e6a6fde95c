import {
	useMutation,
	type UseMutationResult,
	useQuery,
	type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readData } from './client';
import { MEMORY_ONLY } from './queryClient';
import type { Schemas } from './types';

export type DeletionPreview = Schemas['DeletionPreview'];

export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
	const api = useApi();
	return useQuery({
		...MEMORY_ONLY,
		// A cached preview could skip the question about text that was written since.
		gcTime: 0,
		queryKey: ['deletionPreview'],
		queryFn: () => readData(api.GET('/deletion-requests/preview')),
	});
}

export function useRequestDeletion(): UseMutationResult<
	unknown,
	Error,
	Schemas['CreateDeletionRequest']
> {
	const api = useApi();
	return useMutation({ mutationFn: (body) => readData(api.POST('/deletion-requests', { body })) });
}
