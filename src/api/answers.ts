import {
	type QueryClient,
	useInfiniteQuery,
	useMutation,
	type UseMutationResult,
	useQueryClient,
} from '@tanstack/react-query';
import { refreshBadges, setCachedBalances } from './account';
import { useApi } from './ApiContext';
import { type AskDetail, askKeys, type FriendAsk } from './asks';
import { readData } from './client';
import { hasErrorCode } from './errors';
import { KEYSET_PAGINATION, type PagedQuery, updateCachedItems } from './pagination';
import type { Schemas } from './types';

export type Answer = Schemas['Answer'];

export function useAnswers(askId: string): PagedQuery<Answer> {
	const api = useApi();
	const path = { id: askId };
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: askKeys.answerList(askId),
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/asks/{id}/answers', { params: { path, query: { cursor } } })),
		// Hint prices change with Prime, and the count in My Asks may be newer than this list.
		staleTime: 0,
	});
}

export function useSendAnswer(
	askId: string,
): UseMutationResult<unknown, Error, Schemas['SendAnswerRequest']> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (body) => api.POST('/asks/{id}/answers', { params: { path: { id: askId } }, body }),
		onSuccess(_, { text }) {
			updateCachedItems<FriendAsk>(queryClient, askKeys.feed, (asks) =>
				asks.map((ask) => (ask.id === askId ? { ...ask, ownAnswerText: text } : ask)),
			);
			queryClient.setQueryData<AskDetail>(askKeys.detail(askId), (detail) =>
				detail?.viewer === 'recipient'
					? { ...detail, ask: { ...detail.ask, ownAnswerText: text } }
					: detail,
			);
		},
		onError(error) {
			if (hasErrorCode(error, 'not_found', 'already_answered')) {
				void queryClient.invalidateQueries({ queryKey: askKeys.feed });
			}
		},
	});
}

/** Takes the `visibleAt` of the newest shown answer. The shown answers keep their "New" tags. */
export function useMarkAnswersRead(askId: string): UseMutationResult<unknown, Error, string> {
	const api = useApi();
	const queryClient = useQueryClient();
	const params = { path: { id: askId } };
	return useMutation({
		mutationFn: (lastVisibleAt) =>
			api.POST('/asks/{id}/answers/read', { params, body: { lastVisibleAt } }),
		onSuccess() {
			refreshBadges(queryClient);
			void queryClient.invalidateQueries({ queryKey: askKeys.own });
		},
	});
}

export function useBuyAnswerHint(): UseMutationResult<
	Schemas['AnswerHintPurchase'],
	Error,
	string
> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (id) => readData(api.POST('/answers/{id}/hint', { params: { path: { id } } })),
		async onSuccess({ answer: { id, hint }, coins }) {
			setCachedBalances(queryClient, { coins });
			await updateCachedAnswers(queryClient, (answers) =>
				answers.map((answer) => (answer.id === id ? { ...answer, hint } : answer)),
			);
		},
	});
}

/** Takes an answer ID. Muting removes the answer too. */
export function useRemoveAnswer(
	action: 'remove' | 'mute',
): UseMutationResult<unknown, Error, string> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (id) => {
			const options = { params: { path: { id } } };
			return action === 'mute'
				? api.POST('/answers/{id}/mute', options)
				: api.DELETE('/answers/{id}', options);
		},
		async onSuccess(_, answerId) {
			await updateCachedAnswers(queryClient, (answers) =>
				answers.filter(({ id }) => id !== answerId),
			);
			void queryClient.invalidateQueries({ queryKey: askKeys.all });
		},
	});
}

async function updateCachedAnswers(
	queryClient: QueryClient,
	updateAnswers: (answers: Answer[]) => Answer[],
): Promise<void> {
	// A request in flight could overwrite the update with an older state.
	await queryClient.cancelQueries({ queryKey: askKeys.answerLists });
	updateCachedItems(queryClient, askKeys.answerLists, updateAnswers);
}
