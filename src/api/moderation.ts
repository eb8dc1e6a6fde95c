import {
	type QueryKey,
	useInfiniteQuery,
	useMutation,
	type UseMutationResult,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { boardKeys } from './boardCache';
import { readData } from './client';
import { hasErrorCode } from './errors';
import { KEYSET_PAGINATION, type PagedQuery, updateCachedItems } from './pagination';
import { MEMORY_ONLY } from './queryClient';
import type { Schemas } from './types';

export type ReportCase = Schemas['ReportCase'];
export type ReportSnapshot = Schemas['ReportSnapshot'];
export type PendingVerification = Schemas['PendingVerification'];
export type ModerationAction = Schemas['ModerationAction'];
export type SuspensionDuration = Schemas['SuspensionDuration'];
export type HistorySection = 'actions' | 'suspensions';

interface Decision<Body> {
	id: string;
	body: Body;
}

const moderationKeys = {
	all: ['moderation'],
	counts: ['moderation', 'counts'],
	cases: ['moderation', 'cases'],
	verifications: ['moderation', 'verifications'],
	history: (section: HistorySection) => ['moderation', section],
} as const;

/** No socket event announces a new report or a colleague's decision, so the queues poll. */
const QUEUE_OPTIONS = { ...MEMORY_ONLY, staleTime: 0, refetchInterval: 30_000 } as const;

/** Whether a colleague decided the item first, or the student replaced the ID photo. */
export function isDecisionConflict(error: unknown): boolean {
	return hasErrorCode(error, 'already_decided', 'not_found');
}

export function useQueueCounts(): UseQueryResult<Schemas['QueueCounts']> {
	const api = useApi();
	return useQuery({
		...QUEUE_OPTIONS,
		queryKey: moderationKeys.counts,
		queryFn: () => readData(api.GET('/moderation/counts')),
	});
}

export function useReportCases(): PagedQuery<ReportCase> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		...QUEUE_OPTIONS,
		queryKey: moderationKeys.cases,
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/moderation/cases', { params: { query: { cursor } } })),
	});
}

export function usePendingVerifications(): PagedQuery<PendingVerification> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		...QUEUE_OPTIONS,
		queryKey: moderationKeys.verifications,
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/moderation/verifications', { params: { query: { cursor } } })),
	});
}

export function useModerationHistory(section: HistorySection): PagedQuery<ModerationAction> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		...MEMORY_ONLY,
		queryKey: moderationKeys.history(section),
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET(`/moderation/${section}`, { params: { query: { cursor } } })),
	});
}

export function useDecideCase(): UseMutationResult<
	unknown,
	Error,
	Decision<Schemas['CaseDecision']>
> {
	const api = useApi();
	return useDecision(moderationKeys.cases, ({ id, body }) =>
		api.POST('/moderation/cases/{id}/decision', { params: { path: { id } }, body }),
	);
}

export function useDecideVerification(): UseMutationResult<
	unknown,
	Error,
	Decision<Schemas['VerificationDecision']>
> {
	const api = useApi();
	return useDecision(moderationKeys.verifications, ({ id, body }) =>
		api.POST('/moderation/verifications/{id}/decision', { params: { path: { id } }, body }),
	);
}

/** Takes the ID of the case through which the suspension was made. */
export function useLiftSuspension(): UseMutationResult<unknown, Error, string> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (id) =>
			api.DELETE('/moderation/cases/{id}/suspension', { params: { path: { id } } }),
		onSettled() {
			void queryClient.invalidateQueries({ queryKey: moderationKeys.all });
		},
	});
}

function useDecision<Body>(
	queueKey: QueryKey,
	sendDecision: (decision: Decision<Body>) => Promise<unknown>,
): UseMutationResult<unknown, Error, Decision<Body>> {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: sendDecision,
		onSettled(_, error, decision) {
			if (!error || isDecisionConflict(error)) {
				updateCachedItems<{ id: string }>(queryClient, queueKey, (items) =>
					items.filter(({ id }) => id !== decision.id),
				);
			}
			void queryClient.invalidateQueries({ queryKey: moderationKeys.all });
			void queryClient.invalidateQueries({ queryKey: boardKeys.all });
		},
	});
}
