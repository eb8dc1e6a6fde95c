import type { QueryClient } from '@tanstack/react-query';
import { chatKeys } from './chatKeys';
import { type ApiClient, readData } from './client';
import type { Message, MessageHistory } from './messageHistory';
import { expireCachedHistory } from './messages';
import { updateCachedItems } from './pagination';
import type { Thread } from './threads';

/** Removes the text and photo of `messageIds` from every cached history and preview. */
export function clearCachedContent(queryClient: QueryClient, messageIds: Set<string>): void {
	const needsClearing = (message: Message): boolean =>
		!message.isHidden && messageIds.has(message.id);
	const clearMessage = (message: Message): Message =>
		needsClearing(message) ? { ...message, text: null, photo: null, isHidden: true } : message;

	// Returning undefined leaves an unaffected history, and its stored row, untouched.
	queryClient.setQueriesData<MessageHistory>({ queryKey: chatKeys.histories }, (history) =>
		history?.messages.some(needsClearing)
			? { ...history, messages: history.messages.map(clearMessage) }
			: undefined,
	);
	updateCachedItems<Thread>(queryClient, chatKeys.threadList, (threads) =>
		threads.map((thread) => ({
			...thread,
			lastMessage: thread.lastMessage && clearMessage(thread.lastMessage),
		})),
	);
}

/** Applies the reports and moderator decisions for which this device received no event. */
export async function syncHiddenMessages(api: ApiClient, queryClient: QueryClient): Promise<void> {
	if (queryClient.getQueriesData({ queryKey: chatKeys.all }).length === 0) {
		return;
	}
	// The next catch-up repeats a failed request.
	const response = await readData(api.GET('/messages/hidden')).catch(() => undefined);
	if (!response) {
		return;
	}
	const hiddenIds = new Set(response.messageIds);
	clearCachedContent(queryClient, hiddenIds);

	for (const [queryKey, history] of queryClient.getQueriesData<MessageHistory>({
		queryKey: chatKeys.histories,
	})) {
		const restoredMessage = history?.messages.find(
			({ id, isHidden }) => isHidden && !hiddenIds.has(id),
		);
		if (restoredMessage) {
			expireCachedHistory(queryClient, restoredMessage.threadId);
			void queryClient.invalidateQueries({ queryKey });
		}
	}
}
