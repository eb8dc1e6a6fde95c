import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getItems, type PagedData, type PagedQuery } from '../../api/pagination';
import { findCachedThread, type Thread, useThreads } from '../../api/threads';
import { useAppSelector } from '../../store/hooks';
import { selectOutboxEntries } from '../../store/outboxSlice';

/** The server's thread list, preceded by the threads whose first message is still in the outbox. */
export function useThreadList(): PagedQuery<Thread> {
	const queryClient = useQueryClient();
	const entries = useAppSelector(selectOutboxEntries);

	const addUnlistedThreads = useCallback(
		(data: PagedData<Thread>): PagedData<Thread> => {
			const unlistedIds = new Set(entries.map((entry) => entry.threadId));
			getItems(data).forEach((thread) => unlistedIds.delete(thread.id));
			const unlistedThreads = [...unlistedIds]
				.flatMap((threadId) => findCachedThread(queryClient, { threadId }) ?? [])
				.map((thread) => ({ ...thread, lastMessage: null, unreadCount: 0 }));

			const [firstPage, ...otherPages] = data.pages;
			return {
				...data,
				pages: [{ ...firstPage, items: [...unlistedThreads, ...firstPage.items] }, ...otherPages],
			};
		},
		[entries, queryClient],
	);
	return useThreads(addUnlistedThreads);
}
