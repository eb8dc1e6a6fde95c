import {
	type QueryClient,
	useMutation,
	type UseMutationResult,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { accountKeys, setCachedBalances } from './account';
import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';

export type VotingState = Schemas['VotingState'];
export type Poll = Schemas['Poll'];
export type PollQuestion = Schemas['PollQuestion'];
export type PollReplacement = 'shuffle' | 'skip';

export const voteKeys = {
	votingState: ['votes', 'next'],
} as const;

export function useVotingState(): UseQueryResult<VotingState> {
	const api = useApi();
	return useQuery({
		queryKey: voteKeys.votingState,
		queryFn: () => readData(api.GET('/votes/next')),
		meta: { persistence: 'pinned' },
	});
}

async function setCachedVotingState(queryClient: QueryClient, state: VotingState): Promise<void> {
	// A request in flight could overwrite this with the previous poll.
	await queryClient.cancelQueries({ queryKey: voteKeys.votingState });
	queryClient.setQueryData(voteKeys.votingState, state);
}

/** The next poll replaces the cached one no sooner than `minDurationMs` after the call. */
export function useCastVote(
	minDurationMs: number,
): UseMutationResult<Schemas['CastVoteResponse'], Error, Schemas['CastVoteRequest']> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		async mutationFn(body) {
			const minDuration = new Promise<void>((resolve) => setTimeout(resolve, minDurationMs));
			const response = await readData(api.POST('/votes', { body }));
			await minDuration;
			return response;
		},
		async onSuccess({ coins, next }) {
			setCachedBalances(queryClient, { coins });
			await setCachedVotingState(queryClient, next);
		},
		// The poll may be outdated, or the vote may have been stored before the request failed.
		onError() {
			void queryClient.invalidateQueries({ queryKey: voteKeys.votingState });
			void queryClient.invalidateQueries({ queryKey: accountKeys.me });
		},
	});
}

export function useReplacePoll(): UseMutationResult<
	VotingState,
	Error,
	{ replacement: PollReplacement; pollId: string }
> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: ({ replacement, pollId }) =>
			readData(api.POST(`/votes/${replacement}`, { body: { pollId } })),
		onSuccess: (state) => setCachedVotingState(queryClient, state),
	});
}
