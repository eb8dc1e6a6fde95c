import { usePreferences } from '../providers/PreferencesProvider';
import { useServices } from '../providers/ServicesProvider';
import type { NotificationToggle } from '../storage/preferences';

/** Constant, so that a second cooldown reminder replaces the first. */
export const REMINDER_ID = 'vote-round';

interface NotificationToggles {
	isEnabled(toggle: NotificationToggle): boolean;
	/** Applies at once, and rejects if the value cannot be stored. */
	setEnabled(toggle: NotificationToggle, isEnabled: boolean): Promise<void>;
}

export function useNotificationToggles(): NotificationToggles {
	const { updatePreferences, ...preferences } = usePreferences();
	const { notifications } = useServices();

	return {
		isEnabled(toggle) {
			const defaultValue = toggle === 'reminder' ? 'off' : 'on';
			return (preferences[`notifications.${toggle}`] ?? defaultValue) === 'on';
		},
		async setEnabled(toggle, isEnabled) {
			await updatePreferences({ [`notifications.${toggle}`]: isEnabled ? 'on' : 'off' });
			if (toggle === 'reminder' && !isEnabled) {
				await notifications.cancelNotification(REMINDER_ID);
			}
		},
	};
}
