import type { Schemas } from './types';

export type Message = Schemas['Message'];

/** The cached part of a thread. */
export interface MessageHistory {
	/** Newest first. An event can leave a gap, which the next catch-up fills. */
	messages: Message[];
	/** The device time after which a catch-up replaces the messages instead of extending them. */
	expiresAt: number;
}

export const EMPTY_HISTORY: MessageHistory = { messages: [], expiresAt: 0 };

const MAX_STORED_MESSAGE_COUNT = 200;

function truncateHistory(data: unknown): MessageHistory {
	const history = data as MessageHistory;
	return { ...history, messages: history.messages.slice(0, MAX_STORED_MESSAGE_COUNT) };
}

/** Defaults of the query client, because events also write histories that no screen observes. */
export const HISTORY_QUERY_DEFAULTS = {
	// It compares by index, so a prepended message would give every row a new object.
	structuralSharing: false,
	meta: { truncateData: truncateHistory },
};

/** Keeps the object of a known message, so that its row does not render again. */
export function mergeMessages(knownMessages: Message[], incomingMessages: Message[]): Message[] {
	const knownNumbers = new Set(knownMessages.map((message) => message.sequenceNumber));
	return incomingMessages
		.filter((message) => !knownNumbers.has(message.sequenceNumber))
		.concat(knownMessages)
		.sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** The sequence number up to which `messages` has no gap, counted from its oldest; 0 if empty. */
export function getLastContiguousNumber(messages: Message[]): number {
	let index = messages.length - 1;
	while (index > 0 && messages[index - 1].sequenceNumber === messages[index].sequenceNumber + 1) {
		index--;
	}
	return messages[index]?.sequenceNumber ?? 0;
}

/** The `before` of the next older page, or undefined at the start of the thread. */
export function getOlderPageBound(messages: Message[]): number | undefined {
	const oldestNumber = messages.at(-1)?.sequenceNumber ?? 1;
	return oldestNumber > 1 ? oldestNumber : undefined;
}
