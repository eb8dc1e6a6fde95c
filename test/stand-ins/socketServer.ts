import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import type { ErrorCode } from '../../src/api/errors';
import type { Thread } from '../../src/api/threads';
import type { Schemas } from '../../src/api/types';
import type { ClientEvent, ServerEvent } from '../../src/realtime/events';
import type { OpenSocket } from '../../src/services/socket';
import { buildUploadedPhoto } from '../factories/photos';
import { registerTeardown } from '../teardown';
import type { ChatStore } from './chatStore';

/** The one text that the stand-in's filter refuses. */
export const BLOCKED_TEXT = 'something unkind';

/** What goes wrong with one `message:send`. */
export type SendFault = 'loseRequest' | 'loseAck' | ErrorCode;

interface Connection {
	send(frame: string): void;
	close(code: number): void;
}

const ABNORMAL_CLOSE_CODE = 1006;
const LATENCY_MS = 1;

/**
 * Stands in for `GET /socket`: it stores, deduplicates and acks each message, and echoes it to every
 * connection. Clients reach it over loopback (`listen`) or in memory (`openSocket`).
 */
export class SocketServer {
	isReachable = true;
	/** While false, connections stay open but receive nothing. */
	isResponsive = true;
	readonly refusedTokens = new Set<string>();
	/** The access token of each connection attempt. */
	readonly offeredTokens: string[] = [];
	/** Applied to the next sends, one each. */
	readonly sendFaults: SendFault[] = [];
	readonly connections = new Set<Connection>();
	private readonly store: ChatStore;
	private readonly userId: string;

	constructor(store: ChatStore, userId: string) {
		this.store = store;
		this.userId = userId;
	}

	/** Serves real WebSockets until the test ends, and resolves to the API URL. */
	async listen() {
		const server = new WebSocketServer({ host: '127.0.0.1', port: 0, path: '/socket' });
		server.on('connection', (socket, request) => {
			socket.on('message', (frame) => this.handleFrame(socket, String(frame)));
			socket.on('close', () => this.connections.delete(socket));
			this.acceptConnection(socket, request.headers['sec-websocket-protocol'] ?? '');
		});
		registerTeardown(async () => {
			server.clients.forEach((socket) => socket.terminate());
			server.close();
			await once(server, 'close');
		});
		await once(server, 'listening');
		return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
	}

	readonly openSocket: OpenSocket = ({ protocols, onMessage, onClose }) => {
		const connection: Connection = {
			send: (frame) => setTimeout(() => onMessage(frame), LATENCY_MS),
			close: (code) => setTimeout(() => onClose(code), LATENCY_MS),
		};
		this.acceptConnection(connection, protocols.join());
		return {
			send: (frame) => setTimeout(() => this.handleFrame(connection, frame), LATENCY_MS),
			close: () => this.connections.delete(connection),
		};
	};

	publishEvent(event: ServerEvent) {
		this.connections.forEach((connection) => this.sendEvent(connection, event));
	}

	/** Stores a message from the thread's peer and publishes its events. */
	deliverPeerMessage(thread: Thread, text: string) {
		const message = this.store.addMessage(thread, { text });
		this.publishEvent({ event: 'message:new', data: message });
		this.publishUnreadCount(thread);
	}

	publishUnreadCount({ id, unreadCount, lastMessage }: Thread) {
		const lastSequenceNumber = lastMessage?.sequenceNumber ?? 0;
		this.publishEvent({
			event: 'thread:unread',
			data: { threadId: id, unreadCount, lastSequenceNumber },
		});
	}

	closeConnections(code = ABNORMAL_CLOSE_CODE) {
		this.connections.forEach((connection) => connection.close(code));
		this.connections.clear();
	}

	private acceptConnection(connection: Connection, protocols: string) {
		const [, accessToken] = protocols.split('bearer.');
		this.offeredTokens.push(accessToken);
		if (!this.isReachable) {
			connection.close(4503);
		} else if (this.refusedTokens.has(accessToken)) {
			connection.close(4401);
		} else {
			this.connections.add(connection);
			this.sendEvent(connection, { event: 'connection:ready' });
		}
	}

	private sendEvent(connection: Connection, event: ServerEvent) {
		if (this.isResponsive && this.connections.has(connection)) {
			connection.send(JSON.stringify(event));
		}
	}

	private handleFrame(connection: Connection, frame: string) {
		const event: ClientEvent = JSON.parse(frame);
		if (event.event === 'connection:ping') {
			this.sendEvent(connection, { event: 'connection:pong' });
		} else {
			this.handleSend(connection, event.data);
		}
	}

	private handleSend(connection: Connection, request: Schemas['SendMessageRequest']) {
		const { threadId, clientId, text = null, photoUrl } = request;
		const fault = text === BLOCKED_TEXT ? 'text_blocked' : this.sendFaults.shift();
		if (fault === 'loseRequest') {
			return;
		}
		if (fault && fault !== 'loseAck') {
			const error = { code: fault, message: fault };
			return this.sendEvent(connection, { event: 'message:ack', data: { clientId, error } });
		}

		const photo = photoUrl ? buildUploadedPhoto({ path: photoUrl }) : null;
		const message =
			this.store.messages.find((stored) => stored.clientId === clientId) ??
			this.store.addMessage(this.store.getThread(threadId), {
				senderId: this.userId,
				clientId,
				text,
				photo,
			});
		if (fault !== 'loseAck') {
			this.sendEvent(connection, { event: 'message:ack', data: message });
			this.publishEvent({ event: 'message:new', data: message });
		}
	}
}
