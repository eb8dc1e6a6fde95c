import notifee, { type Notification, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, openSettings, requestNotifications } from 'react-native-permissions';

import { lightColors } from '../../theme/colors';
import type { LocalNotification, NotificationService } from '../notifications';
import type { PermissionStatus } from '../permission';
import { listenForNotificationTaps } from './notificationTaps';
import { convertPermissionStatus } from './permissions';

/** On Android, notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
	return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function convertNotification({ id, channel, title, body, link }: LocalNotification): Notification {
	return {
		id,
		title: escapeText(title),
		body: escapeText(body ?? ''),
		data: { link },
		// iOS delivers a notification silently unless it names a sound.
		ios: { sound: 'default' },
		android: {
			// NotificationChannels.kt creates the channels.
			channelId: channel,
			smallIcon: 'ic_notification',
			color: lightColors.primary,
			// Without a press action, a tap does not open the app.
			pressAction: { id: 'default' },
		},
	};
}

async function getPermission(): Promise<PermissionStatus> {
	const { status } = await checkNotifications();
	return convertPermissionStatus(status);
}

export function createNotificationService(): NotificationService {
	return {
		getPermission,

		async requestPermission() {
			const { status } = await requestNotifications(['alert', 'sound']);
			return convertPermissionStatus(status);
		},

		openSettings: () => openSettings('notifications'),

		async displayNotification(notification) {
			if ((await getPermission()) === 'granted') {
				await notifee.displayNotification(convertNotification(notification));
			}
		},

		async scheduleNotification(notification, deliverAt) {
			const timestamp = deliverAt.getTime();
			if ((await getPermission()) === 'granted' && timestamp > Date.now()) {
				await notifee.createTriggerNotification(convertNotification(notification), {
					type: TriggerType.TIMESTAMP,
					timestamp,
				});
			}
		},

		cancelNotification: (id) => notifee.cancelNotification(id),
		cancelAllNotifications: () => notifee.cancelAllNotifications(),
		onTap: listenForNotificationTaps(),
	};
}
