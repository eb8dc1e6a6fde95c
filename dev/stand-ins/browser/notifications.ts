import type { LocalNotification, NotificationService } from '../../../src/services/notifications';
import type { PermissionStatus } from '../../../src/services/permission';
import { deviceState, updateDeviceSettings } from './deviceState';

const tapListeners = new Set<(link: string) => void>();
const banners = new Map<string, HTMLElement>();
const timeoutIds = new Map<string, number>();

function getPermission(): PermissionStatus {
	return deviceState.settings.read().notificationPermission;
}

function cancelNotification(id: string): void {
	banners.get(id)?.remove();
	window.clearTimeout(timeoutIds.get(id));
	deviceState.notifications.write(
		deviceState.notifications.read().filter((entry) => entry.id !== id),
	);
}

function recordNotification(notification: LocalNotification, scheduledAt: string | null): void {
	cancelNotification(notification.id);
	deviceState.notifications.write([
		...deviceState.notifications.read(),
		{ ...notification, scheduledAt },
	]);
}

/** The banner slides out of view after a few seconds (see app.css), but stays in the document. */
function displayBanner(notification: LocalNotification): void {
	recordNotification(notification, null);
	const banner = document.createElement('button');
	banner.className = 'notification-banner';
	// CSS draws these attributes, so a search for text in the app never matches the banner.
	banner.dataset.title = notification.title;
	banner.dataset.body = notification.body ?? '';
	banner.ariaLabel = 'System banner';
	banner.addEventListener('click', () => {
		cancelNotification(notification.id);
		tapListeners.forEach((listener) => listener(notification.link));
	});
	banners.set(notification.id, banner);
	document.body.append(banner);
}

export const notifications: NotificationService = {
	getPermission: async () => getPermission(),
	requestPermission: async () => {
		if (getPermission() === 'denied') {
			updateDeviceSettings({ notificationPermission: 'granted' });
		}
		return getPermission();
	},
	// Acts as a user who grants the permission in the system settings.
	openSettings: async () => updateDeviceSettings({ notificationPermission: 'granted' }),
	displayNotification: async (notification) => {
		if (getPermission() === 'granted') {
			displayBanner(notification);
		}
	},
	scheduleNotification: async (notification, deliverAt) => {
		const delayMs = deliverAt.getTime() - Date.now();
		if (getPermission() === 'granted' && delayMs > 0) {
			recordNotification(notification, deliverAt.toISOString());
			timeoutIds.set(notification.id, window.setTimeout(displayBanner, delayMs, notification));
		}
	},
	cancelNotification: async (id) => cancelNotification(id),
	cancelAllNotifications: async () => {
		deviceState.notifications.read().forEach(({ id }) => cancelNotification(id));
	},
	onTap: (listener) => {
		tapListeners.add(listener);
		return () => tapListeners.delete(listener);
	},
};
