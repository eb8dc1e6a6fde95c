import {
	type QueryClient,
	type QueryKey,
	useMutation,
	type UseMutationResult,
	useQueryClient,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { askKeys } from './asks';
import { boardKeys } from './boardCache';
import { readData } from './client';
import { hasErrorCode } from './errors';
import { clearCachedContent } from './hiddenMessages';
import { removeCachedItemNotifications } from './notifications';
import { updateCachedItems } from './pagination';
import type { Schemas } from './types';

export type ReportReason = Schemas['ReportReason'];
export type ReportTargetType = Schemas['ReportTargetType'];
type ReportRequest = Schemas['CreateReportRequest'];

/** `unavailable`: the item was hidden or deleted first. `kept`: a moderator dismissed this report. */
export type ReportOutcome = 'received' | 'takedown' | 'unavailable' | 'kept';

/** Whether the reason says that someone may be in physical danger. */
export function isEmergencyReason(reason: ReportReason | undefined): boolean {
	return reason === 'threat' || reason === 'self_harm';
}

export function useCreateReport(): UseMutationResult<ReportOutcome, Error, ReportRequest> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		async mutationFn(body): Promise<ReportOutcome> {
			try {
				const { isTakedown } = await readData(api.POST('/reports', { body }));
				return isTakedown ? 'takedown' : 'received';
			} catch (error) {
				if (hasErrorCode(error, 'not_found')) {
					return 'unavailable';
				}
				if (hasErrorCode(error, 'already_reported')) {
					return 'kept';
				}
				throw error;
			}
		},
		onSuccess(outcome, request) {
			if (outcome !== 'kept') {
				removeCachedTarget(queryClient, request);
			}
		},
	});
}

/** Invalidation alone would leave the item readable offline. */
function removeCachedTarget(
	queryClient: QueryClient,
	{ targetType, targetId }: ReportRequest,
): void {
	function removeFromLists(queryKey: QueryKey): void {
		updateCachedItems<{ id: string }>(queryClient, queryKey, (items) =>
			items.filter(({ id }) => id !== targetId),
		);
	}

	switch (targetType) {
		case 'post':
			removeFromLists(boardKeys.postLists);
			void queryClient.invalidateQueries({ queryKey: boardKeys.postLists });
			void queryClient.resetQueries({ queryKey: boardKeys.post(targetId) });
			void queryClient.resetQueries({ queryKey: boardKeys.comments(targetId) });
			void queryClient.resetQueries({ queryKey: boardKeys.upcomingDates });
			break;
		case 'comment':
			removeFromLists(boardKeys.commentLists);
			void queryClient.invalidateQueries({ queryKey: boardKeys.commentLists });
			break;
		case 'ask':
			removeFromLists(askKeys.feed);
			removeCachedItemNotifications(queryClient, targetId);
			void queryClient.invalidateQueries({ queryKey: askKeys.feed });
			void queryClient.resetQueries({ queryKey: askKeys.detail(targetId) });
			break;
		case 'answer':
			removeFromLists(askKeys.answerLists);
			void queryClient.invalidateQueries({ queryKey: askKeys.all });
			break;
		case 'message':
			clearCachedContent(queryClient, new Set([targetId]));
			break;
		case 'user':
			break;
	}
}
