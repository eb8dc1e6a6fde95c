import { WebSocket } from 'ws';
import { createChatBackend } from '../../test/chatBackend';
import { createDeferred } from '../../test/deferred';
import { openWebSocket } from '../services/socket';
import type { ServerEvent } from './events';
import { openTransport } from './transport';

// These tests use real WebSockets on loopback. Node 20 has no client of its own.
Object.assign(globalThis, { WebSocket });

test('a sent message is acknowledged and echoed', async () => {
	const { server, thread } = createChatBackend();
	const request = { threadId: thread.id, clientId: 'client-1', text: 'hello' };
	const echo = createDeferred();
	const events: ServerEvent[] = [];

	const transport = openTransport({
		openSocket: openWebSocket,
		apiUrl: await server.listen(),
		accessToken: 'access-1',
		onEvent(event) {
			events.push(event);
			if (event.event === 'connection:ready') {
				transport.sendEvent({ event: 'message:send', data: request });
			} else if (event.event === 'message:new') {
				echo.resolve();
			}
		},
	});
	await echo.promise;
	transport.closeSocket();

	expect(events).toMatchObject([
		{ event: 'connection:ready' },
		{ event: 'message:ack', data: request },
		{ event: 'message:new', data: request },
	]);
});

test('close code 4401 is reported as a refused token', async () => {
	const { server } = createChatBackend();
	server.refusedTokens.add('access-1');

	const transport = openTransport({
		openSocket: openWebSocket,
		apiUrl: await server.listen(),
		accessToken: 'access-1',
		onEvent: jest.fn(),
	});

	await expect(transport.closed).rejects.toMatchObject({ code: 'unauthenticated' });
});
