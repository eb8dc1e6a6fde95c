import {
	useInfiniteQuery,
	useMutation,
	type UseMutationResult,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { askKeys } from './asks';
import { readData } from './client';
import { KEYSET_PAGINATION, type PagedQuery } from './pagination';
import type { Schemas } from './types';

export type SenderMute = Schemas['SenderMute'];
export type MutedWord = Schemas['MutedWord'];
type MutedWordList = Schemas['MutedWordList'];

const muteKeys = {
	senders: [...askKeys.all, 'mutedSenders'],
	words: [...askKeys.all, 'mutedWords'],
} as const;

export function useSenderMutes(): PagedQuery<SenderMute> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: muteKeys.senders,
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/mutes/senders', { params: { query: { cursor } } })),
	});
}

export function useDeleteSenderMute(): UseMutationResult<unknown, Error, string> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (id) => api.DELETE('/mutes/senders/{id}', { params: { path: { id } } }),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: muteKeys.senders }),
	});
}

export function useMutedWords(): UseQueryResult<MutedWordList> {
	const api = useApi();
	return useQuery({ queryKey: muteKeys.words, queryFn: () => readData(api.GET('/mutes/words')) });
}

export function useAddMutedWord(): UseMutationResult<MutedWordList, Error, string> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (word) => readData(api.POST('/mutes/words', { body: { word } })),
		onSuccess(wordList) {
			queryClient.setQueryData(muteKeys.words, wordList);
			// Invalidating would show the stored answers with that word until the refetch ends.
			void queryClient.resetQueries({ queryKey: askKeys.answerLists });
			void queryClient.invalidateQueries({ queryKey: askKeys.all }, { cancelRefetch: false });
		},
	});
}

export function useDeleteMutedWord(): UseMutationResult<unknown, Error, string> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (id) => api.DELETE('/mutes/words/{id}', { params: { path: { id } } }),
		onSuccess: () => queryClient.invalidateQueries({ queryKey: askKeys.all }),
	});
}
