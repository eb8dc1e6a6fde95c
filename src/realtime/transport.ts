import { ApiError } from '../api/errors';
import type { OpenSocket } from '../services/socket';
import type { ClientEvent, ServerEvent } from './events';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const REPLY_TIMEOUT_MS = 15_000;

const PROTOCOL = 'hallnote.v1';
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** The server answers the handshake and each client event with exactly one of these. */
const REPLY_EVENTS: Array<ServerEvent['event']> = [
	'connection:ready',
	'connection:pong',
	'message:ack',
];

interface TransportOptions {
	openSocket: OpenSocket;
	apiUrl: string;
	accessToken: string;
	onEvent(event: ServerEvent): void;
}

export interface Transport {
	/** Call only after `connection:ready`. */
	sendEvent(event: ClientEvent): void;
	closeSocket(): void;
	/** Settles when the connection ends. Rejects with an `ApiError` if the token was refused. */
	closed: Promise<void>;
}

/** Opens one connection, and closes it when a reply or a heartbeat times out. */
export function openTransport({
	openSocket,
	apiUrl,
	accessToken,
	onEvent,
}: TransportOptions): Transport {
	let isClosed = false;
	let settleClosed: (code?: number) => void;
	const closed = new Promise<void>((resolve, reject) => {
		settleClosed = (code): void =>
			code === UNAUTHENTICATED_CLOSE_CODE
				? reject(new ApiError(401, { code: 'unauthenticated', message: `close code ${code}` }))
				: resolve();
	});

	const socket = openSocket({
		url: `${apiUrl.replace(/^http/, 'ws')}/socket`,
		protocols: [PROTOCOL, `bearer.${accessToken}`],
		onMessage: handleFrame,
		onClose: handleClose,
	});
	const replyTimers = [setTimeout(closeSocket, REPLY_TIMEOUT_MS)];
	let heartbeatTimer: ReturnType<typeof setInterval> | undefined;

	function handleFrame(frame: string): void {
		if (isClosed) {
			return;
		}
		const event: ServerEvent = JSON.parse(frame);
		if (REPLY_EVENTS.includes(event.event)) {
			clearTimeout(replyTimers.shift());
		}
		if (event.event === 'connection:ready') {
			heartbeatTimer = setInterval(
				() => sendEvent({ event: 'connection:ping' }),
				HEARTBEAT_INTERVAL_MS,
			);
		}
		onEvent(event);
	}

	function handleClose(code?: number): void {
		isClosed = true;
		clearInterval(heartbeatTimer);
		replyTimers.forEach((timer) => clearTimeout(timer));
		settleClosed(code);
	}

	function sendEvent(event: ClientEvent): void {
		if (!isClosed) {
			replyTimers.push(setTimeout(closeSocket, REPLY_TIMEOUT_MS));
			socket.send(JSON.stringify(event));
		}
	}

	function closeSocket(): void {
		// On a dead network the socket's own close event can take minutes.
		handleClose();
		socket.close();
	}

	return { sendEvent, closeSocket, closed };
}
