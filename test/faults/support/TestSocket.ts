import { WebSocket } from 'ws';
import type { Schemas } from '../../../src/api/types';
import type {
	ClientEvent,
	EventPayload,
	ServerEvent,
	ServerEventName,
} from '../../../src/realtime/events';
import type { SignedInStudent } from './students';

const REPLY_TIMEOUT_MS = 15_000;

/** One connection, which records every event that it receives. */
export class TestSocket {
	/** Resolves with the close code. */
	readonly closed: Promise<number>;
	private readonly events: ServerEvent[] = [];
	private readonly socket: WebSocket;
	private handleReply?: (reply?: ServerEvent) => void;

	/** If the connection fails, the returned socket is closed. */
	static async connect(serverUrl: string, student: SignedInStudent): Promise<TestSocket> {
		const socket = new TestSocket(serverUrl, student);
		await socket.waitForReply();
		return socket;
	}

	private constructor(serverUrl: string, { accessToken }: SignedInStudent) {
		this.socket = new WebSocket(`${serverUrl}/socket`, ['hallnote.v1', `bearer.${accessToken}`]);
		this.closed = new Promise((resolve) => this.socket.on('close', resolve));
		// A close event follows every error.
		this.socket.on('error', () => {});
		this.socket.on('close', () => this.handleReply?.());
		this.socket.on('message', (frame) => {
			const event: ServerEvent = JSON.parse(frame.toString());
			this.events.push(event);
			if (event.event === 'connection:ready' || event.event === 'message:ack') {
				this.handleReply?.(event);
			}
		});
	}

	get isOpen(): boolean {
		return this.socket.readyState === WebSocket.OPEN;
	}

	listPayloads<Name extends ServerEventName>(name: Name): EventPayload<Name>[] {
		return this.events
			.filter(({ event }) => event === name)
			.map((event) => (event as { data: unknown }).data as EventPayload<Name>);
	}

	/** Returns the ack, or undefined if the socket closes first. */
	async sendMessage(
		data: Schemas['SendMessageRequest'],
	): Promise<Schemas['MessageAck'] | undefined> {
		if (!this.isOpen) {
			return undefined;
		}
		this.socket.send(JSON.stringify({ event: 'message:send', data } satisfies ClientEvent));
		const reply = await this.waitForReply();
		return reply?.event === 'message:ack' ? reply.data : undefined;
	}

	private async waitForReply(): Promise<ServerEvent | undefined> {
		const timer = setTimeout(() => this.socket.terminate(), REPLY_TIMEOUT_MS);
		const reply = await new Promise<ServerEvent | undefined>((resolve) => {
			this.handleReply = resolve;
		});
		clearTimeout(timer);
		return reply;
	}
}
