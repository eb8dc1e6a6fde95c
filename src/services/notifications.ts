import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './subscription';

/** A group of notifications that Android lets the user silence separately. */
export type NotificationChannel = 'messages' | 'activity' | 'reminders';

export interface LocalNotification {
	/** A notification replaces an earlier one that has the same ID. */
	id: string;
	channel: NotificationChannel;
	title: string;
	body?: string;
	/** Returned unchanged when the notification is tapped. */
	link: string;
}

export interface NotificationService {
	getPermission(): Promise<PermissionStatus>;
	requestPermission(): Promise<PermissionStatus>;
	openSettings(): Promise<void>;
	/** Does nothing without the permission. */
	displayNotification(notification: LocalNotification): Promise<void>;
	/** Does nothing without the permission, or when `deliverAt` is in the past. */
	scheduleNotification(notification: LocalNotification, deliverAt: Date): Promise<void>;
	/** Removes a displayed or scheduled notification. */
	cancelNotification(id: string): Promise<void>;
	cancelAllNotifications(): Promise<void>;
	/**
	 * Reports the `link` of each tapped notification. A tap that occurred while there was no
	 * listener, such as the one that launched the app, goes to the next listener.
	 */
	onTap(listener: (link: string) => void): Unsubscribe;
}
