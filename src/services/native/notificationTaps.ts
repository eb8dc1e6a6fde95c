import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationService } from '../notifications';

/**
 * Starts collecting notification taps and returns the `onTap` of `NotificationService`.
 * It must run while the bundle loads: Android delivers background events without mounting the app.
 */
export function listenForNotificationTaps(): NotificationService['onTap'] {
	const listeners = new Set<(link: string) => void>();
	let pendingLink: string | null = null;
	let hasReceivedTap = false;

	function deliverPendingLink(): void {
		const link = pendingLink;
		if (link !== null && listeners.size > 0) {
			pendingLink = null;
			listeners.forEach((listener) => listener(link));
		}
	}

	function handleTap(notification: Notification | undefined): void {
		const link = notification?.data?.link;
		if (typeof link === 'string') {
			hasReceivedTap = true;
			pendingLink = link;
			deliverPendingLink();
		}
	}

	async function handleEvent({ type, detail }: Event): Promise<void> {
		if (type === EventType.PRESS) {
			handleTap(detail.notification);
		}
	}

	/** Android may report the launching tap both as an event and as the initial notification. */
	async function handleLaunchTap(): Promise<void> {
		const initialNotification = await notifee.getInitialNotification();
		if (!hasReceivedTap) {
			handleTap(initialNotification?.notification);
		}
	}

	notifee.onForegroundEvent(handleEvent);
	notifee.onBackgroundEvent(handleEvent);

	return (listener) => {
		listeners.add(listener);
		deliverPendingLink();
		// iOS always reports the launching tap as an event.
		if (Platform.OS === 'android') {
			void handleLaunchTap();
		}
		return () => {
			listeners.delete(listener);
		};
	};
}
