import { startRealtime } from '../src/realtime/lifecycle';
import { buildMe } from './factories/account';
import { buildUploadedPhoto } from './factories/photos';
import { FakeApi } from './fakeApi';
import { installFakeTimers } from './fakeTimers';
import { ChatStore } from './stand-ins/chatStore';
import type { TestServices } from './stand-ins/services';
import { SocketServer } from './stand-ins/socketServer';
import { registerTeardown } from './teardown';
import { createTestDevice } from './testDevice';

/** The chat routes and the socket of `me`, who has one empty thread with Minseo. */
export function createChatBackend(me = buildMe()) {
	const api = new FakeApi().setReply('POST /uploads', () => buildUploadedPhoto());
	const store = new ChatStore(api);
	const server = new SocketServer(store, me.id);
	const thread = store.addThread('Minseo');
	const configureServices = (services: TestServices) =>
		services.openSocket.mockImplementation(server.openSocket);
	const deviceOptions = { me, api, configureServices };

	return {
		me,
		api,
		store,
		server,
		thread,
		/** Options for `renderApp` or `createTestDevice`. */
		deviceOptions,
		/** Options for `renderApp` that open the thread. */
		threadOptions: {
			...deviceOptions,
			route: { name: 'Thread', params: { threadId: thread.id } } as const,
		},
	};
}

/** Runs the socket and the outbox on fake timers, without a user interface, and waits until it connects. */
export async function startRealtimeDevice() {
	const backend = createChatBackend();
	const { services, runtime, restartRuntime } = await createTestDevice(backend.deviceOptions);
	installFakeTimers();
	let stopRealtime = startRealtime(runtime);

	const device = {
		...backend,
		services,
		runtime,
		/** A cold start: only the database and the token storage remain. */
		async restartApp() {
			stopRealtime();
			device.runtime = await restartRuntime();
			stopRealtime = startRealtime(device.runtime);
		},
		stopApp() {
			stopRealtime();
			jest.useRealTimers();
		},
	};
	registerTeardown(device.stopApp);
	await jest.advanceTimersByTimeAsync(10);
	return device;
}
