import {
	type QueryClient,
	useInfiniteQuery,
	useMutation,
	type UseMutationResult,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { refreshBadges, setCachedBalances } from './account';
import { useApi } from './ApiContext';
import { readData } from './client';
import { hasErrorCode } from './errors';
import {
	getItems,
	KEYSET_PAGINATION,
	type PagedData,
	type PagedQuery,
	updateCachedItems,
} from './pagination';
import type { Schemas } from './types';

export type ReceivedVote = Schemas['ReceivedVote'];
export type InboxSummary = Schemas['InboxSummary'];
export type VoteHintRequest = { kind: 'class' } | { kind: 'nickname'; letterIndex: number };

export const inboxKeys = {
	all: ['inbox'],
	list: ['inbox', 'list'],
	summary: ['inbox', 'summary'],
	detail: (voteId: string) => ['inbox', 'vote', voteId] as const,
} as const;

export function useReceivedVotes(): PagedQuery<ReceivedVote> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: inboxKeys.list,
		queryFn: ({ pageParam }) =>
			readData(api.GET('/inbox', { params: { query: { cursor: pageParam } } })),
		meta: { persistence: 'pinned' },
	});
}

export function useInboxSummary(): UseQueryResult<InboxSummary> {
	const api = useApi();
	return useQuery({
		queryKey: inboxKeys.summary,
		queryFn: () => readData(api.GET('/inbox/summary')),
	});
}

/** Starts from the Inbox's copy of the vote, so that a listed vote opens at once, and offline. */
export function useReceivedVote(voteId: string): UseQueryResult<ReceivedVote> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useQuery({
		queryKey: inboxKeys.detail(voteId),
		queryFn: () => readData(api.GET('/votes/{id}', { params: { path: { id: voteId } } })),
		initialData: () =>
			getItems(queryClient.getQueryData<PagedData<ReceivedVote>>(inboxKeys.list)).find(
				(vote) => vote.id === voteId,
			),
		initialDataUpdatedAt: () => queryClient.getQueryState(inboxKeys.list)?.dataUpdatedAt,
	});
}

async function updateCachedVote(
	queryClient: QueryClient,
	voteId: string,
	changes: Partial<ReceivedVote>,
): Promise<void> {
	const queryKey = inboxKeys.detail(voteId);
	// A request in flight could overwrite `changes` with an older state.
	await queryClient.cancelQueries({ queryKey });
	queryClient.setQueryData<ReceivedVote>(queryKey, (vote) => vote && { ...vote, ...changes });
	updateCachedItems<ReceivedVote>(queryClient, inboxKeys.list, (votes) =>
		votes.map((vote) => (vote.id === voteId ? { ...vote, ...changes } : vote)),
	);
}

function refreshInbox(queryClient: QueryClient): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: inboxKeys.all });
}

function refreshInboxIfOutdated(queryClient: QueryClient, error: Error): void {
	if (hasErrorCode(error, 'not_found', 'hint_unavailable')) {
		void refreshInbox(queryClient);
	}
}

export function useMarkVoteRead(voteId: string): UseMutationResult<unknown, Error, void> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: () => api.POST('/votes/{id}/read', { params: { path: { id: voteId } } }),
		async onSuccess() {
			refreshBadges(queryClient);
			await updateCachedVote(queryClient, voteId, { isRead: true });
		},
		onError: (error) => refreshInboxIfOutdated(queryClient, error),
	});
}

export function useMarkInboxRead(): UseMutationResult<unknown, Error, void> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: () => api.POST('/inbox/read'),
		async onSuccess() {
			refreshBadges(queryClient);
			await refreshInbox(queryClient);
		},
	});
}

export function useBuyVoteHint(
	voteId: string,
): UseMutationResult<Schemas['VoteHintPurchase'], Error, VoteHintRequest> {
	const api = useApi();
	const queryClient = useQueryClient();
	const params = { path: { id: voteId } };
	return useMutation({
		mutationFn: (hint) =>
			readData(
				hint.kind === 'class'
					? api.POST('/votes/{id}/hints/class', { params })
					: api.POST('/votes/{id}/hints/letter', {
							params,
							body: { letterIndex: hint.letterIndex },
						}),
			),
		async onSuccess({ vote, coins }) {
			setCachedBalances(queryClient, { coins });
			await updateCachedVote(queryClient, voteId, { hints: vote.hints });
		},
		onError: (error) => refreshInboxIfOutdated(queryClient, error),
	});
}
