import { focusManager } from '@tanstack/react-query';
import { startRealtimeDevice } from '../../test/chatBackend';
import { createErrorResponse } from '../../test/fakeApi';
import { selectIsSignedIn } from '../store/sessionSlice';
import { HEARTBEAT_INTERVAL_MS, REPLY_TIMEOUT_MS } from './transport';

/** Shorter than any backoff delay. */
const ROUND_TRIP_MS = 20;

async function startDeviceInBackoff() {
	const device = await startRealtimeDevice();
	device.server.isReachable = false;
	device.server.closeConnections();
	await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);
	device.runtime.realtime.connect();
	await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);
	device.server.isReachable = true;
	return device;
}

test('a dropped connection reopens without the disconnected status', async () => {
	const { runtime, server } = await startRealtimeDevice();
	const statuses: string[] = [];
	runtime.realtime.subscribeToStatus(() => statuses.push(runtime.realtime.getStatus()));

	server.closeConnections();
	await jest.advanceTimersByTimeAsync(1000 + ROUND_TRIP_MS);

	expect(statuses).toEqual(['connecting', 'connected']);
});

test('a failed attempt sets the disconnected status', async () => {
	const { runtime } = await startDeviceInBackoff();

	expect(runtime.realtime.getStatus()).toBe('disconnected');
});

test('an unreachable server is retried with growing delays', async () => {
	const { server } = await startRealtimeDevice();
	server.isReachable = false;

	server.closeConnections();
	await jest.advanceTimersByTimeAsync(60_000);

	expect(server.offeredTokens.length).toBeGreaterThan(5);
	expect(server.offeredTokens.length).toBeLessThan(14);
});

test('an unreachable server never signs the account out', async () => {
	const { runtime, server } = await startRealtimeDevice();
	server.isReachable = false;

	server.closeConnections();
	await jest.advanceTimersByTimeAsync(600_000);

	expect(selectIsSignedIn(runtime.store.getState())).toBe(true);
});

test('a change of network skips the backoff', async () => {
	const { runtime, services } = await startDeviceInBackoff();

	services.networkStatus.setOnline(true);
	await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

	expect(runtime.realtime.getStatus()).toBe('connected');
});

test('a return to the foreground skips the backoff', async () => {
	const { runtime } = await startDeviceInBackoff();

	focusManager.setFocused(false);
	focusManager.setFocused(true);
	await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

	expect(runtime.realtime.getStatus()).toBe('connected');
});

test('no connection is attempted while the device is offline', async () => {
	const { server, services } = await startRealtimeDevice();

	services.networkStatus.setOnline(false);
	await jest.advanceTimersByTimeAsync(60_000);

	expect(server.offeredTokens).toHaveLength(1);
	expect(server.connections.size).toBe(0);
});

test('answered heartbeats keep one connection open', async () => {
	const { server } = await startRealtimeDevice();

	await jest.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS);

	expect(server.offeredTokens).toHaveLength(1);
});

test('an unanswered heartbeat ends the connection', async () => {
	const { runtime, server } = await startRealtimeDevice();
	server.isResponsive = false;

	await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS);

	expect(runtime.realtime.getStatus()).toBe('connecting');
});

test('an expired token is refreshed for the next connection', async () => {
	const { server } = await startRealtimeDevice();

	server.closeConnections(4401);
	await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

	expect(server.offeredTokens).toEqual(['access-1', 'access-2']);
});

test('a revoked session signs the account out', async () => {
	const { api, runtime, server } = await startRealtimeDevice();
	api.setReply('POST /auth/refresh', createErrorResponse(401, 'unauthenticated'));

	server.closeConnections(4401);
	await jest.advanceTimersByTimeAsync(ROUND_TRIP_MS);

	expect(selectIsSignedIn(runtime.store.getState())).toBe(false);
});
