import { setImmediate as flushPromises } from 'node:timers/promises';

import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { listenForNotificationTaps } from './notificationTaps';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const LINK = 'hallnote://threads/1';
const notification = { data: { link: LINK } };
const listener = jest.fn();
let onTap;

function emitEvent(registerHandler, type = EventType.PRESS) {
	const [handleEvent] = registerHandler.mock.lastCall;
	return handleEvent({ type, detail: { notification } });
}

beforeEach(() => {
	jest.clearAllMocks();
	jest.replaceProperty(Platform, 'OS', 'android');
	notifee.getInitialNotification.mockResolvedValue(null);
	onTap = listenForNotificationTaps();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap from %s', async (method) => {
	onTap(listener);

	await emitEvent(notifee[method]);

	expect(listener.mock.calls).toEqual([[LINK]]);
});

test('ignores a dismissed notification', async () => {
	onTap(listener);

	await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

	expect(listener).not.toHaveBeenCalled();
});

test('stops reporting to a removed listener', async () => {
	const unsubscribe = onTap(listener);

	unsubscribe();
	await emitEvent(notifee.onForegroundEvent);

	expect(listener).not.toHaveBeenCalled();
});

describe('a tap that launches the killed app', () => {
	beforeEach(() => {
		notifee.getInitialNotification.mockResolvedValue({ notification });
	});

	test('is read from the initial notification on Android', async () => {
		onTap(listener);
		await flushPromises();

		expect(listener.mock.calls).toEqual([[LINK]]);
	});

	test('is reported once when Android also sends a background event', async () => {
		await emitEvent(notifee.onBackgroundEvent);

		onTap(listener);
		await flushPromises();

		expect(listener.mock.calls).toEqual([[LINK]]);
	});

	test('is reported once when iOS sends its event after the app has mounted', async () => {
		jest.replaceProperty(Platform, 'OS', 'ios');
		onTap(listener);
		await flushPromises();

		await emitEvent(notifee.onForegroundEvent);

		expect(listener.mock.calls).toEqual([[LINK]]);
	});

	test('is not repeated for a later listener', async () => {
		onTap(jest.fn());
		await flushPromises();

		onTap(listener);
		await flushPromises();

		expect(listener).not.toHaveBeenCalled();
	});
});
