import {
	useInfiniteQuery,
	useMutation,
	type UseMutationResult,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readData } from './client';
import { KEYSET_PAGINATION, type PagedQuery, updateCachedItems } from './pagination';
import type { Schemas } from './types';

export type OwnAsk = Schemas['OwnAsk'];
export type FriendAsk = Schemas['FriendAsk'];
export type AskDetail = Schemas['AskDetail'];
export type AskAudience = Schemas['AskAudience'];
export type AnonymityLevel = Schemas['AnonymityLevel'];

export const askKeys = {
	all: ['asks'],
	feed: ['asks', 'feed'],
	own: ['asks', 'own'],
	detail: (askId: string) => ['asks', 'detail', askId] as const,
	answerLists: ['asks', 'answers'],
	answerList: (askId: string) => ['asks', 'answers', askId] as const,
} as const;

export function useFriendAsks(): PagedQuery<FriendAsk> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: askKeys.feed,
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/asks/feed', { params: { query: { cursor } } })),
		meta: { persistence: 'pinned' },
	});
}

export function useOwnAsks(): PagedQuery<OwnAsk> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: askKeys.own,
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/me/asks', { params: { query: { cursor } } })),
	});
}

export function useAsk(askId: string): UseQueryResult<AskDetail> {
	const api = useApi();
	return useQuery({
		queryKey: askKeys.detail(askId),
		queryFn: () => readData(api.GET('/asks/{id}', { params: { path: { id: askId } } })),
		// The anonymity level changes with the owner's friendships, of which this device is not told.
		staleTime: 0,
	});
}

export function useCreateAsk(): UseMutationResult<OwnAsk, Error, Schemas['CreateAskRequest']> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (body) => readData(api.POST('/asks', { body })),
		onSuccess(ask) {
			queryClient.setQueryData<AskDetail>(askKeys.detail(ask.id), { viewer: 'owner', ask });
			void queryClient.invalidateQueries({ queryKey: askKeys.own });
		},
	});
}

export function useDeleteAsk(): UseMutationResult<unknown, Error, string> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (id) => api.DELETE('/asks/{id}', { params: { path: { id } } }),
		onSuccess(_, askId) {
			updateCachedItems<OwnAsk>(queryClient, askKeys.own, (asks) =>
				asks.filter(({ id }) => id !== askId),
			);
			queryClient.removeQueries({ queryKey: askKeys.detail(askId) });
			queryClient.removeQueries({ queryKey: askKeys.answerList(askId) });
		},
		// The Ask may be deleted although the response was lost.
		onError() {
			void queryClient.invalidateQueries({ queryKey: askKeys.all });
		},
	});
}
