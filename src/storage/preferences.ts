import type { Language } from '../i18n';
import type { Database } from '../services/database';

export type NotificationToggle =
	| 'votes'
	| 'reminder'
	| 'messages'
	| 'messagePreviews'
	| 'asks'
	| 'comments'
	| 'friends'
	| 'interests'
	| 'moderation';

/** A toggle that the student never changed is absent. */
type NotificationPreferences = Partial<Record<`notifications.${NotificationToggle}`, 'on' | 'off'>>;

/** Settings of the device, which remain after sign-out. */
export interface Preferences extends NotificationPreferences {
	language: 'system' | Language;
	appearance: 'system' | 'light' | 'dark';
}

export const DEFAULT_PREFERENCES: Preferences = { language: 'system', appearance: 'system' };

export async function loadPreferences(database: Database): Promise<Preferences> {
	const rows = await database.selectRows<{ name: string; value: string }>(
		'SELECT name, value FROM preferences',
	);
	return {
		...DEFAULT_PREFERENCES,
		...Object.fromEntries(rows.map(({ name, value }) => [name, value])),
	};
}

export async function savePreferences(
	database: Database,
	changes: Partial<Preferences>,
): Promise<void> {
	for (const [name, value] of Object.entries(changes)) {
		await database.runStatement('REPLACE INTO preferences (name, value) VALUES (?, ?)', [
			name,
			value,
		]);
	}
}
