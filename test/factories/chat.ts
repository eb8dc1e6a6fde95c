import { randomUUID } from 'node:crypto';
import type { Message } from '../../src/api/messageHistory';
import type { Thread } from '../../src/api/threads';
import type { OutboxEntry } from '../../src/storage/outbox';

export function buildThread(overrides: Partial<Thread> = {}): Thread {
	return {
		id: randomUUID(),
		peer: { id: randomUUID(), nickname: 'Minseo', avatarUrl: null },
		lastMessage: null,
		unreadCount: 0,
		isReadOnly: false,
		...overrides,
	};
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
	return {
		id: randomUUID(),
		threadId: 'thread-1',
		sequenceNumber: 1,
		senderId: 'sender-1',
		clientId: randomUUID(),
		text: 'hello',
		photo: null,
		isHidden: false,
		createdAt: new Date().toISOString(),
		...overrides,
	};
}

export function buildOutboxEntry(overrides: Partial<OutboxEntry> = {}): OutboxEntry {
	return {
		clientId: randomUUID(),
		threadId: 'thread-1',
		text: 'hello',
		createdAt: new Date().toISOString(),
		...overrides,
	};
}
