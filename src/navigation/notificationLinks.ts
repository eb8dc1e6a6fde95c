import type { Notification, NotificationKind } from '../api/notifications';
import type { AppParamList } from './types';

export type Destination = {
	[Name in keyof AppParamList]: { name: Name; params?: AppParamList[Name] };
}[keyof AppParamList];

export interface NotificationLink {
	destination: Destination;
	/** The stored notification that the tap marks as read. */
	notificationId?: string;
}

const SCHEME = 'hallnote://';

export const VOTE_LINK = `${SCHEME}vote`;
export const THREAD_LIST_LINK = `${SCHEME}threads`;
export const NOTIFICATION_LIST_LINK = `${SCHEME}notifications`;

export function buildThreadLink(threadId: string): string {
	return `${SCHEME}thread/${threadId}`;
}

/** Holds the whole destination, since a tap can launch the app before any list has loaded. */
export function buildNotificationLink({ id, kind, itemId }: Notification): string {
	return `${SCHEME}notification/${id}/${kind}/${itemId ?? ''}`;
}

/** A link that this release does not know opens the notification list. */
export function parseNotificationLink(link: string): NotificationLink {
	const [linkType, id, kind, itemId] = link.slice(SCHEME.length).split('/');
	switch (linkType) {
		case 'vote':
			return { destination: { name: 'Home', params: { screen: 'VoteTab' } } };
		case 'threads':
			return { destination: { name: 'Home', params: { screen: 'ChatTab' } } };
		case 'thread':
			return { destination: { name: 'Thread', params: { threadId: id } } };
		default:
			return {
				destination: findDestination(kind as NotificationKind, itemId) ?? { name: 'Notifications' },
				notificationId: id,
			};
	}
}

/** Undefined for a moderator's decision, which has no screen of its own. */
export function findDestination(kind: NotificationKind, itemId: string): Destination | undefined {
	switch (kind) {
		case 'vote':
			return { name: 'ReceivedVote', params: { voteId: itemId } };
		case 'ask':
			return { name: 'AnswerAsk', params: { askId: itemId } };
		case 'answer':
			return { name: 'AskAnswers', params: { askId: itemId } };
		case 'comment':
			return { name: 'Post', params: { postId: itemId } };
		case 'interest':
			return { name: 'Interests' };
		case 'friend_request':
			return { name: 'Friends', params: { section: 'requests' } };
		case 'friend_accepted':
			return { name: 'Friends', params: { section: 'friends' } };
		default:
			return undefined;
	}
}
