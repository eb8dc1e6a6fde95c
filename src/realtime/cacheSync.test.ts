import { startRealtimeDevice } from '../../test/chatBackend';
import { chatKeys } from '../api/chatKeys';

test('a thread that was never opened stores only its newest 200 messages', async () => {
	const device = await startRealtimeDevice();
	for (let index = 0; index < 201; index++) {
		device.server.deliverPeerMessage(device.thread, 'hello');
	}
	await jest.advanceTimersByTimeAsync(10);

	await device.restartApp();

	const history = device.runtime.queryClient.getQueryData(chatKeys.history(device.thread.id));
	expect(history.messages).toHaveLength(200);
});
