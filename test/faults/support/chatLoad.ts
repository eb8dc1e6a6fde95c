import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Schemas } from '../../../src/api/types';
import { openThread, type SignedInStudent } from './students';
import { TestSocket } from './TestSocket';
import { waitUntil } from './waitUntil';

const SEND_INTERVAL_MS = 20;

export interface ChatLog {
	student: SignedInStudent;
	threadId: string;
	/** In the order of sending. */
	acknowledgedMessages: Schemas['Message'][];
	receivedMessages: Schemas['Message'][];
	errorCodes: Schemas['ErrorCode'][];
}

/** Sends messages until `stopSignal` aborts. Like the app's outbox, it repeats one until its ack. */
export async function runChatLoad(
	serverUrl: string,
	student: SignedInStudent,
	friend: SignedInStudent,
	stopSignal: AbortSignal,
): Promise<ChatLog> {
	const threadId = await waitUntil('the thread is open', () =>
		openThread(serverUrl, student, friend).catch(() => undefined),
	);
	const sockets: TestSocket[] = [];
	const acknowledgedMessages: Schemas['Message'][] = [];
	const errorCodes: Schemas['ErrorCode'][] = [];

	async function attemptSend(request: Schemas['SendMessageRequest']) {
		if (!sockets[0]?.isOpen) {
			sockets.unshift(await TestSocket.connect(serverUrl, student));
		}
		const ack = await sockets[0].sendMessage(request);
		if (ack && 'error' in ack) {
			errorCodes.push(ack.error.code);
			return undefined;
		}
		return ack;
	}

	while (!stopSignal.aborted) {
		const request = { threadId, clientId: randomUUID(), text: 'See you at lunch' };
		acknowledgedMessages.push(await waitUntil('a message is stored', () => attemptSend(request)));
		await setTimeout(SEND_INTERVAL_MS);
	}

	const receivedMessages = sockets.flatMap((socket) => socket.listPayloads('message:new'));
	return { student, threadId, acknowledgedMessages, receivedMessages, errorCodes };
}
