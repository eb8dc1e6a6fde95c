import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';
import type { Message } from '../../api/messageHistory';
import type { OutboxEntry } from '../../storage/outbox';

/** What a bubble shows: a stored message, or one that is still in the outbox. */
export type TimelineItem = Message | OutboxEntry;

export interface RowPosition {
	startsDay: boolean;
	startsGroup: boolean;
	endsGroup: boolean;
}

const GROUP_INTERVAL_MINUTES = 5;

export function isStored(item: TimelineItem): item is Message {
	return 'sequenceNumber' in item;
}

export function isOwnItem(item: TimelineItem, peerId: string): boolean {
	return !isStored(item) || item.senderId !== peerId;
}

/** The text of `item`, or the words that stand for a photo or for hidden content. */
export function describeItem(item: TimelineItem, t: TFunction<'chat'>): string {
	return item.text ?? t(item.photo ? 'photo' : 'hiddenMessage');
}

/** Newest first. An entry whose ack was lost can already be in `messages`, and shows only there. */
export function buildTimeline(messages: Message[], entries: OutboxEntry[]): TimelineItem[] {
	const unsentEntries = entries.filter(
		(entry) => !messages.some((message) => message.clientId === entry.clientId),
	);
	return [...unsentEntries.reverse(), ...messages];
}

/** Neighbors with equal keys can share a group. A failed entry stands alone, above its error. */
function getGroupKey(item: TimelineItem): string {
	if (isStored(item)) {
		return item.senderId;
	}
	return item.failure ? item.clientId : 'waiting';
}

function isSameGroup(older?: TimelineItem, newer?: TimelineItem): boolean {
	return (
		older !== undefined &&
		newer !== undefined &&
		getGroupKey(older) === getGroupKey(newer) &&
		isSameDay(older.createdAt, newer.createdAt) &&
		differenceInMinutes(newer.createdAt, older.createdAt) < GROUP_INTERVAL_MINUTES
	);
}

export function getRowPosition(timeline: TimelineItem[], index: number): RowPosition {
	const [newer, item, older] = [timeline[index - 1], timeline[index], timeline[index + 1]];
	return {
		// An entry that has waited since yesterday follows today's messages without a separator.
		startsDay: !older || differenceInCalendarDays(item.createdAt, older.createdAt) > 0,
		startsGroup: !isSameGroup(older, item),
		endsGroup: !isSameGroup(item, newer),
	};
}
