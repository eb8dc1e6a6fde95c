import { randomUUID } from 'node:crypto';
import type { Message } from '../../src/api/messageHistory';
import type { Thread } from '../../src/api/threads';
import { buildMessage, buildThread } from '../factories/chat';
import { buildPage } from '../factories/pagination';
import { createErrorResponse, type FakeApi } from '../fakeApi';

const PAGE_SIZE = 50;

/** One student's threads and messages, served through the HTTP routes of `api`. */
export class ChatStore {
	threads: Thread[] = [];
	/** Oldest first. */
	readonly messages: Message[] = [];

	constructor(api: FakeApi) {
		const findThread = (matches: (thread: Thread) => boolean) =>
			this.threads.find(matches) ?? createErrorResponse(404, 'not_found');

		api
			.setReply('GET /threads', () =>
				buildPage(this.threads.filter((thread) => thread.lastMessage)),
			)
			.setReply('GET /threads/{id}', ({ params }) => findThread(({ id }) => id === params.id))
			.setReply('POST /threads', ({ body }) => findThread(({ peer }) => peer.id === body.friendId))
			.setReply('GET /threads/{id}/messages', ({ params, query }) => this.getPage(params.id, query))
			.setReply('POST /threads/{id}/read', ({ params, body }) => {
				this.getThread(params.id).unreadCount = 0;
				return { threadId: params.id, unreadCount: 0, lastSequenceNumber: body.sequenceNumber };
			})
			.setReply('GET /messages/hidden', () => ({
				messageIds: this.messages.filter((message) => message.isHidden).map(({ id }) => id),
			}));
	}

	addThread(nickname: string) {
		const thread = buildThread({ peer: { id: randomUUID(), nickname, avatarUrl: null } });
		this.threads.push(thread);
		return thread;
	}

	getThread(threadId: string) {
		return this.threads.find(({ id }) => id === threadId)!;
	}

	/** The message is from the peer unless `overrides` names a sender. */
	addMessage(thread: Thread, overrides: Partial<Message>) {
		const message = buildMessage({
			threadId: thread.id,
			senderId: thread.peer.id,
			sequenceNumber: (thread.lastMessage?.sequenceNumber ?? 0) + 1,
			...overrides,
		});
		this.messages.push(message);
		this.threads = [thread, ...this.threads.filter(({ id }) => id !== thread.id)];
		thread.lastMessage = message;
		thread.unreadCount += message.senderId === thread.peer.id ? 1 : 0;
		return message;
	}

	/** Adds peer messages with the text `message N`, where N is the sequence number. */
	addNumberedMessages(thread: Thread, messageCount: number) {
		for (let index = 0; index < messageCount; index++) {
			const message = this.addMessage(thread, {});
			message.text = `message ${message.sequenceNumber}`;
		}
	}

	hideMessage(message: Message) {
		Object.assign(message, { text: null, photo: null, isHidden: true });
	}

	private getPage(threadId: string, { after = '0', before = 'Infinity' }: Record<string, string>) {
		if (!this.threads.some(({ id }) => id === threadId)) {
			return createErrorResponse(404, 'not_found');
		}
		const messages = this.messages
			.filter((message) => message.threadId === threadId)
			.filter(
				({ sequenceNumber }) => sequenceNumber > Number(after) && sequenceNumber < Number(before),
			);
		return { items: messages.slice(-PAGE_SIZE).reverse(), hasMore: messages.length > PAGE_SIZE };
	}
}
