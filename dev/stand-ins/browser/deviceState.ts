import type { PermissionStatus } from '../../../src/services/permission';
import type { LocalNotification } from '../../../src/services/notifications';
import type { Tokens } from '../../../src/services/tokenStorage';
import type { PurchaseResult, Subscriptions } from '../billing';
import { createStoredValue } from './storedValue';

export type LocationSetting =
	'atSchool' | 'far' | 'inaccurate' | 'mocked' | 'unavailable' | 'denied' | 'blocked';

export interface DeviceSettings {
	isOnline: boolean;
	location: LocationSetting;
	purchaseResult: PurchaseResult;
	/** A request changes `denied` to `granted`. */
	notificationPermission: PermissionStatus;
}

export interface SharedItem {
	destination: 'shareSheet' | 'clipboard';
	message?: string;
	imageUri?: string;
}

export interface RecordedNotification extends LocalNotification {
	/** ISO 8601 time, or `null` once the notification is displayed. */
	scheduledAt: string | null;
}

export const defaultDeviceSettings: DeviceSettings = {
	isOnline: true,
	location: 'atSchool',
	purchaseResult: 'active',
	notificationPermission: 'denied',
};

/** What the simulated phone stores. The stand-ins, the panel and the Playwright fixtures share it. */
export const deviceState = {
	settings: createStoredValue('settings', defaultDeviceSettings),
	tokens: createStoredValue<Tokens | null>('tokens', null),
	/** The SQLite file in base64. */
	databaseFile: createStoredValue('databaseFile', ''),
	subscriptions: createStoredValue<Subscriptions>('subscriptions', {}),
	notifications: createStoredValue<RecordedNotification[]>('notifications', []),
	sharedItems: createStoredValue<SharedItem[]>('sharedItems', []),
};

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
	deviceState.settings.write({ ...deviceState.settings.read(), ...changes });
}
