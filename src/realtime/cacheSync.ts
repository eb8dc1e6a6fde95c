import type { QueryClient } from '@tanstack/react-query';
import { refreshBadges } from '../api/account';
import { chatKeys } from '../api/chatKeys';
import { clearCachedContent } from '../api/hiddenMessages';
import { getLastContiguousNumber, type Message, type MessageHistory } from '../api/messageHistory';
import { addCachedMessages, expireCachedHistory } from '../api/messages';
import { findListedThread, setCachedLastMessage, setCachedUnreadCount } from '../api/threads';
import type { AppRuntime } from '../runtime';
import type { Unsubscribe } from '../services/subscription';
import { catchUp, refreshQueries } from './catchUp';
import type { EventPayload } from './events';

/** A burst of messages and their read marks cause one `GET /badges`. */
const BADGE_REFRESH_DELAY_MS = 300;

/** Applies the socket's events to the query cache. */
export function startCacheSync({ api, queryClient, realtime }: AppRuntime): Unsubscribe {
	let badgeTimer: ReturnType<typeof setTimeout> | undefined;

	const subscriptions = [
		realtime.subscribeToEvent('connection:ready', () => catchUp(api, queryClient)),
		realtime.subscribeToEvent('account:changed', () => catchUp(api, queryClient)),
		realtime.subscribeToEvent('message:new', (message) => applyMessage(queryClient, message)),
		realtime.subscribeToEvent(
			'message:ack',
			(ack) => 'id' in ack && applyMessage(queryClient, ack),
		),
		realtime.subscribeToEvent('message:hidden', (change) => applyVisibility(queryClient, change)),
		realtime.subscribeToEvent('thread:unread', (unread) => {
			setCachedUnreadCount(queryClient, unread);
			fetchMissingMessages(queryClient, unread.threadId, unread.lastSequenceNumber);
			clearTimeout(badgeTimer);
			badgeTimer = setTimeout(() => refreshBadges(queryClient), BADGE_REFRESH_DELAY_MS);
		}),
	];

	return () => {
		clearTimeout(badgeTimer);
		subscriptions.forEach((unsubscribe) => unsubscribe());
	};
}

function applyMessage(queryClient: QueryClient, message: Message): void {
	addCachedMessages(queryClient, message.threadId, [message]);
	setCachedLastMessage(queryClient, message);
	fetchMissingMessages(queryClient, message.threadId, message.sequenceNumber);
}

function applyVisibility(
	queryClient: QueryClient,
	{ id, threadId, isHidden }: EventPayload<'message:hidden'>,
): void {
	if (isHidden) {
		clearCachedContent(queryClient, new Set([id]));
	} else {
		expireCachedHistory(queryClient, threadId);
	}
	void refreshQueries(queryClient, chatKeys.all);
}

/** Refetches the history and the thread list unless they reach `sequenceNumber`. */
function fetchMissingMessages(
	queryClient: QueryClient,
	threadId: string,
	sequenceNumber: number,
): void {
	const history = queryClient.getQueryData<MessageHistory>(chatKeys.history(threadId));
	if (getLastContiguousNumber(history?.messages ?? []) < sequenceNumber) {
		void refreshQueries(queryClient, chatKeys.history(threadId));
	}

	const listedNumber =
		findListedThread(queryClient, { threadId })?.lastMessage?.sequenceNumber ?? 0;
	// A response in flight would overwrite this event's change with an older list.
	const isListFetching = queryClient.isFetching({ queryKey: chatKeys.threadList }) > 0;
	if (listedNumber < sequenceNumber || isListFetching) {
		void refreshQueries(queryClient, chatKeys.threadList);
	}
}
