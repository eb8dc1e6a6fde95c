import notifee from '@notifee/react-native';
import { addHours, subMinutes } from 'date-fns';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import { createNotificationService } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const NOTIFICATION = {
	id: 'thread-1',
	channel: 'messages',
	title: 'Minseo',
	body: 'Q&A at <b>3</b>',
	link: 'hallnote://threads/1',
};

const notifications = createNotificationService();

beforeEach(() => {
	jest.clearAllMocks();
});

test.each(['granted', 'denied', 'blocked'])('reports a %s permission', async (status) => {
	requestNotifications.mockResolvedValueOnce({ status });

	expect(await notifications.requestPermission()).toBe(status);
});

test('displays a notification that opens the app with its link', async () => {
	await notifications.displayNotification(NOTIFICATION);

	expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
		data: { link: NOTIFICATION.link },
		android: { channelId: 'messages', pressAction: { id: 'default' } },
	});
});

test.each([
	['android', 'Q&amp;A at &lt;b>3&lt;/b>'],
	['ios', 'Q&A at <b>3</b>'],
])('keeps markup in the body as text on %s', async (platform, expectedBody) => {
	jest.replaceProperty(Platform, 'OS', platform);

	await notifications.displayNotification(NOTIFICATION);

	expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

test('a notification has the default sound on iOS', async () => {
	await notifications.displayNotification(NOTIFICATION);

	expect(notifee.displayNotification.mock.lastCall[0].ios).toEqual({ sound: 'default' });
});

test('displays nothing without the permission', async () => {
	checkNotifications.mockResolvedValueOnce({ status: 'blocked' });

	await notifications.displayNotification(NOTIFICATION);

	expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('schedules a notification for a future time', async () => {
	const deliverAt = addHours(new Date(), 1);

	await notifications.scheduleNotification(NOTIFICATION, deliverAt);

	expect(notifee.createTriggerNotification.mock.lastCall[1].timestamp).toBe(deliverAt.getTime());
});

test('schedules nothing for a past time', async () => {
	await notifications.scheduleNotification(NOTIFICATION, subMinutes(new Date(), 1));

	expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});
