import {
	type QueryClient,
	useInfiniteQuery,
	useMutation,
	type UseMutationResult,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { chatKeys, type ThreadTarget } from './chatKeys';
import { type ApiClient, readData } from './client';
import { hasErrorCode } from './errors';
import type { Message } from './messageHistory';
import {
	getItems,
	KEYSET_PAGINATION,
	type PagedData,
	type PagedQuery,
	updateCachedItems,
} from './pagination';
import type { Schemas } from './types';

export type Thread = Schemas['Thread'];

/** A thread without the parts that every message changes. */
export type ThreadDetails = Pick<Thread, 'id' | 'peer' | 'isReadOnly'>;

export function useThreads(
	select?: (data: PagedData<Thread>) => PagedData<Thread>,
): PagedQuery<Thread> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: chatKeys.threadList,
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/threads', { params: { query: { cursor } } })),
		select,
		// An event marks the query as fresh even if other threads have changed.
		staleTime: 0,
		meta: { persistence: 'pinned' },
	});
}

function getThreadDetails({ id, peer, isReadOnly }: Thread): ThreadDetails {
	return { id, peer, isReadOnly };
}

function fetchThread(api: ApiClient, target: ThreadTarget): Promise<Thread> {
	return 'threadId' in target
		? readData(api.GET('/threads/{id}', { params: { path: { id: target.threadId } } }))
		: readData(api.POST('/threads', { body: target }));
}

export function useThread(target: ThreadTarget): UseQueryResult<ThreadDetails> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useQuery({
		queryKey: chatKeys.thread(target),
		queryFn: () =>
			fetchThread(api, target).then(getThreadDetails, (error: unknown) => {
				if (hasErrorCode(error, 'not_found')) {
					removeCachedCopies(queryClient, target);
				}
				throw error;
			}),
		initialData: () => findCachedThread(queryClient, target),
		staleTime: 0,
	});
}

/** Takes the sequence number of the newest message that the student has seen. */
export function useMarkThreadRead(
	id: string,
): UseMutationResult<Schemas['ThreadUnread'], Error, number> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (sequenceNumber) =>
			readData(
				api.POST('/threads/{id}/read', { params: { path: { id } }, body: { sequenceNumber } }),
			),
		onSuccess: (unread) => setCachedUnreadCount(queryClient, unread),
	});
}

function matchesTarget(thread: ThreadDetails, target: ThreadTarget): boolean {
	return 'threadId' in target ? thread.id === target.threadId : thread.peer.id === target.friendId;
}

/** Without this, `initialData` would bring an unavailable thread back from another query. */
function removeCachedCopies(queryClient: QueryClient, target: ThreadTarget): void {
	updateCachedItems<Thread>(queryClient, chatKeys.threadList, (threads) =>
		threads.filter((thread) => !matchesTarget(thread, target)),
	);
	queryClient.removeQueries({
		queryKey: chatKeys.threads,
		type: 'inactive',
		predicate: ({ state }) => !!state.data && matchesTarget(state.data as ThreadDetails, target),
	});
}

export function findListedThread(
	queryClient: QueryClient,
	target: ThreadTarget,
): Thread | undefined {
	const threads = getItems(queryClient.getQueryData<PagedData<Thread>>(chatKeys.threadList));
	return threads.find((thread) => matchesTarget(thread, target));
}

/** Looks in the list, and among the threads that were opened before their first message. */
export function findCachedThread(
	queryClient: QueryClient,
	target: ThreadTarget,
): ThreadDetails | undefined {
	const listedThread = findListedThread(queryClient, target);
	if (listedThread) {
		return getThreadDetails(listedThread);
	}
	return queryClient
		.getQueriesData<ThreadDetails>({ queryKey: chatKeys.threads })
		.map(([, thread]) => thread)
		.find((thread) => thread && matchesTarget(thread, target));
}

/** Moves the thread of `message` to the top of the list, unless it shows a newer message. */
export function setCachedLastMessage(queryClient: QueryClient, message: Message): void {
	const thread = findListedThread(queryClient, { threadId: message.threadId });
	if (!thread || message.sequenceNumber <= (thread.lastMessage?.sequenceNumber ?? 0)) {
		return;
	}
	updateCachedItems<Thread>(queryClient, chatKeys.threadList, (threads, pageIndex) => {
		const otherThreads = threads.filter(({ id }) => id !== thread.id);
		return pageIndex === 0 ? [{ ...thread, lastMessage: message }, ...otherThreads] : otherThreads;
	});
}

/** Ignores a count that predates the thread's last message. */
export function setCachedUnreadCount(
	queryClient: QueryClient,
	{ threadId, unreadCount, lastSequenceNumber }: Schemas['ThreadUnread'],
): void {
	updateCachedItems<Thread>(queryClient, chatKeys.threadList, (threads) =>
		threads.map((thread) =>
			thread.id === threadId && lastSequenceNumber >= (thread.lastMessage?.sequenceNumber ?? 0)
				? { ...thread, unreadCount }
				: thread,
		),
	);
}
