export interface SocketOptions {
	url: string;
	protocols: string[];
	onMessage(frame: string): void;
	/** Also called when the connection attempt fails. */
	onClose(code?: number): void;
}

export interface Socket {
	send(frame: string): void;
	close(): void;
}

export type OpenSocket = (options: SocketOptions) => Socket;

export const openWebSocket: OpenSocket = ({ url, protocols, onMessage, onClose }) => {
	const socket = new WebSocket(url, protocols);
	socket.onmessage = (event): void => onMessage(event.data);
	socket.onclose = (event): void => onClose(event.code);
	return socket;
};
