import fc from 'fast-check';
import { startRealtimeDevice } from '../../test/chatBackend';
import { buildLocalPhoto } from '../../test/factories/photos';
import { failConnection } from '../../test/fakeApi';
import { BLOCKED_TEXT, type SendFault } from '../../test/stand-ins/socketServer';
import { loadOutbox } from '../storage/outbox';
import { selectOutboxEntries } from '../store/outboxSlice';
import { enqueueMessage, type MessageContent } from '../store/outboxThunks';
import { signOut } from '../store/sessionThunks';

type Device = Awaited<ReturnType<typeof startRealtimeDevice>>;

/** Resolves to the client ID of the new entry. */
async function enqueueContent({ runtime, thread }: Device, content: MessageContent) {
	await runtime.store.dispatch(enqueueMessage(thread.id, content));
	return selectOutboxEntries(runtime.store.getState()).at(-1)!.clientId;
}

function drainOutbox() {
	return jest.advanceTimersByTimeAsync(15 * 60_000);
}

test.each<SendFault>(['loseRequest', 'loseAck', 'rate_limited', 'service_unavailable'])(
	'after %s, the message is stored once and before the next one',
	async (fault) => {
		const device = await startRealtimeDevice();
		device.server.sendFaults.push(fault);

		await enqueueContent(device, { text: 'first' });
		await enqueueContent(device, { text: 'second' });
		await drainOutbox();

		expect(device.store.messages).toMatchObject([{ text: 'first' }, { text: 'second' }]);
	},
);

test('a refused message stays in the outbox and does not hold up the next one', async () => {
	const device = await startRealtimeDevice();

	await enqueueContent(device, { text: BLOCKED_TEXT });
	await enqueueContent(device, { text: 'second' });
	await drainOutbox();

	expect(device.store.messages).toMatchObject([{ text: 'second' }]);
	expect(await loadOutbox(device.services.database)).toMatchObject([
		{ text: BLOCKED_TEXT, failure: 'text_blocked' },
	]);
});

test('a photo that cannot be uploaded does not hold up the next message', async () => {
	const device = await startRealtimeDevice();
	device.api.setReply('POST /uploads', failConnection);

	await enqueueContent(device, { photo: buildLocalPhoto() });
	await enqueueContent(device, { text: 'second' });
	await drainOutbox();

	expect(device.store.messages).toMatchObject([{ text: 'second' }]);
	expect(await loadOutbox(device.services.database)).toMatchObject([{ failure: 'upload_failed' }]);
});

test('a resent photo is not uploaded again', async () => {
	const device = await startRealtimeDevice();
	device.server.sendFaults.push('loseRequest');

	await enqueueContent(device, { photo: buildLocalPhoto() });
	await drainOutbox();

	expect(device.store.messages).toHaveLength(1);
	expect(device.api.getRequests('POST /uploads')).toHaveLength(1);
});

test('signing out erases the waiting messages', async () => {
	const device = await startRealtimeDevice();
	device.services.networkStatus.setOnline(false);
	await enqueueContent(device, { text: 'private' });

	await device.runtime.store.dispatch(signOut());

	expect(selectOutboxEntries(device.runtime.store.getState())).toEqual([]);
	expect(await loadOutbox(device.services.database)).toEqual([]);
});

/** Each step appends the client IDs that the server must store to `expectedIds`. */
const steps: Record<string, (device: Device, expectedIds: string[]) => unknown> = {
	sendText: async (device, expectedIds) =>
		expectedIds.push(await enqueueContent(device, { text: 'hello' })),
	sendPhoto: async (device, expectedIds) =>
		expectedIds.push(await enqueueContent(device, { photo: buildLocalPhoto() })),
	sendBlockedText: (device) => enqueueContent(device, { text: BLOCKED_TEXT }),
	loseNextRequest: ({ server }) => server.sendFaults.push('loseRequest'),
	loseNextAck: ({ server }) => server.sendFaults.push('loseAck'),
	limitNextSend: ({ server }) => server.sendFaults.push('rate_limited'),
	dropConnection: ({ server }) => server.closeConnections(),
	toggleNetwork: ({ services: { networkStatus } }) =>
		networkStatus.setOnline(!networkStatus.isOnline()),
	restartApp: (device) => device.restartApp(),
};

// A frame takes 1 ms, so the short delays put the next step before, inside and after a round trip.
const schedules = fc.array(
	fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.constantFrom(0, 1, 2, 3, 1500, 20_000)),
	{ maxLength: 40, size: 'max' },
);

test('each message is stored exactly once and in order, whatever is lost or restarted', async () => {
	// Fixed jitter makes a failing schedule repeatable.
	const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
	const property = fc.asyncProperty(schedules, async (schedule) => {
		const device = await startRealtimeDevice();
		const expectedIds: string[] = [];

		for (const [stepName, delayMs] of schedule) {
			await steps[stepName](device, expectedIds);
			await jest.advanceTimersByTimeAsync(delayMs);
		}
		device.services.networkStatus.setOnline(true);
		await drainOutbox();
		device.stopApp();

		expect(device.store.messages.map((message) => message.clientId)).toEqual(expectedIds);
		const remainingEntries = await loadOutbox(device.services.database);
		expect(remainingEntries.filter((entry) => entry.failure !== 'text_blocked')).toEqual([]);
	});

	await fc.assert(property, { seed: 20270109, numRuns: 100 }).finally(() => random.mockRestore());
});
