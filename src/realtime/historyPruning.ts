import { matchQuery, type QueryClient } from '@tanstack/react-query';
import { chatKeys } from '../api/chatKeys';
import type { MessageHistory } from '../api/messageHistory';
import { findListedThread } from '../api/threads';
import type { Unsubscribe } from '../services/subscription';

/**
 * Deletes the messages of each thread that a fetched thread list lacks. No event names the thread
 * when its peer blocks the student, changes school or requests deletion.
 */
export function startHistoryPruning(queryClient: QueryClient): Unsubscribe {
	return queryClient.getQueryCache().subscribe((event) => {
		const isFetched =
			event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
		if (isFetched && matchQuery({ queryKey: chatKeys.threadList }, event.query)) {
			removeUnlistedHistories(queryClient);
		}
	});
}

function removeUnlistedHistories(queryClient: QueryClient): void {
	queryClient.removeQueries({
		queryKey: chatKeys.histories,
		// An open thread refetches its own history, and a 404 clears it.
		type: 'inactive',
		predicate: ({ state }) => {
			const threadId = (state.data as MessageHistory | undefined)?.messages.at(0)?.threadId;
			return threadId !== undefined && !findListedThread(queryClient, { threadId });
		},
	});
}
