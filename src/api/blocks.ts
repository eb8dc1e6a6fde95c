import {
	matchQuery,
	useInfiniteQuery,
	useMutation,
	type UseMutationResult,
	useQueryClient,
} from '@tanstack/react-query';
import { accountKeys } from './account';
import { useApi } from './ApiContext';
import { readData } from './client';
import { KEYSET_PAGINATION, type PagedQuery } from './pagination';
import type { Schemas } from './types';

export type PublicProfile = Schemas['PublicProfile'];

export function useBlockedStudents(): PagedQuery<PublicProfile> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: ['blocks'],
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/blocks', { params: { query: { cursor } } })),
	});
}

export function useSetBlocked(): UseMutationResult<
	unknown,
	Error,
	{ studentId: string; isBlocked: boolean }
> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: ({ studentId, isBlocked }) => {
			const options = { params: { path: { id: studentId } } };
			return readData(
				isBlocked ? api.PUT('/blocks/{id}', options) : api.DELETE('/blocks/{id}', options),
			);
		},
		onSuccess: (_, { isBlocked }) => {
			if (isBlocked) {
				// Any tab may hold the student's content, and an invalidated query stays readable offline.
				void queryClient.resetQueries({
					predicate: (query) => !matchQuery({ queryKey: accountKeys.me }, query),
				});
			} else {
				void queryClient.invalidateQueries();
			}
		},
	});
}
