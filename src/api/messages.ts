import {
	type QueryClient,
	useMutation,
	type UseMutationResult,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { chatKeys } from './chatKeys';
import { type ApiClient, readData } from './client';
import {
	EMPTY_HISTORY,
	getLastContiguousNumber,
	mergeMessages,
	type Message,
	type MessageHistory,
} from './messageHistory';
import type { Schemas } from './types';

/** Well under the 7 days after which the signed photo URLs of a history stop working. */
const HISTORY_LIFETIME_MS = 3 * 24 * 60 * 60_000;

function fetchMessagePage(
	api: ApiClient,
	id: string,
	query: { after?: number; before?: number },
): Promise<Schemas['MessagePage']> {
	return readData(api.GET('/threads/{id}/messages', { params: { path: { id }, query } }));
}

function getCachedHistory(queryClient: QueryClient, threadId: string): MessageHistory {
	return queryClient.getQueryData<MessageHistory>(chatKeys.history(threadId)) ?? EMPTY_HISTORY;
}

/** Extends the cached history by the missed messages, or restarts it from the newest page. */
async function fetchHistory(
	api: ApiClient,
	queryClient: QueryClient,
	threadId: string,
): Promise<MessageHistory> {
	const { messages, expiresAt } = getCachedHistory(queryClient, threadId);
	const after = Date.now() < expiresAt ? getLastContiguousNumber(messages) : undefined;
	const page = await fetchMessagePage(api, threadId, { after });

	// Events may have added messages during the request.
	const currentMessages = getCachedHistory(queryClient, threadId).messages;
	if (after !== undefined && !page.hasMore) {
		return { messages: mergeMessages(currentMessages, page.items), expiresAt };
	}
	const newestNumber = page.items[0]?.sequenceNumber ?? 0;
	const newerMessages = currentMessages.filter((message) => message.sequenceNumber > newestNumber);
	return {
		messages: [...newerMessages, ...page.items],
		expiresAt: Date.now() + HISTORY_LIFETIME_MS,
	};
}

export function useMessageHistory(threadId: string): UseQueryResult<MessageHistory> {
	const api = useApi();
	return useQuery({
		queryKey: chatKeys.history(threadId),
		queryFn: ({ client }) => fetchHistory(api, client, threadId),
		// An event marks the query as fresh even if earlier messages are missing.
		staleTime: 0,
	});
}

/** Takes the `before` bound. An infinite query would drop the messages that arrive while it loads. */
export function useLoadOlderMessages(
	threadId: string,
): UseMutationResult<Schemas['MessagePage'], Error, number> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (before) => fetchMessagePage(api, threadId, { before }),
		onSuccess(page, before) {
			// A catch-up may have restarted the history, which this page would no longer adjoin.
			if (getCachedHistory(queryClient, threadId).messages.at(-1)?.sequenceNumber === before) {
				addCachedMessages(queryClient, threadId, page.items);
			}
		},
	});
}

export function addCachedMessages(
	queryClient: QueryClient,
	threadId: string,
	messages: Message[],
): void {
	queryClient.setQueryData<MessageHistory>(
		chatKeys.history(threadId),
		(history = EMPTY_HISTORY) => ({
			...history,
			messages: mergeMessages(history.messages, messages),
		}),
	);
}

/** Makes the next catch-up fetch the thread's messages again. */
export function expireCachedHistory(queryClient: QueryClient, threadId: string): void {
	queryClient.setQueryData<MessageHistory>(
		chatKeys.history(threadId),
		(history) => history && { ...history, expiresAt: 0 },
	);
}
