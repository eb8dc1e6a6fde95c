import type { Database } from '../services/database';
import type { NotificationChannel } from '../services/notifications';

/** Per channel, so that a long chat cannot evict a notification that is still unread. */
export const MAX_ANNOUNCED_ID_COUNT = 1000;

/** Records the IDs of notifications or messages, and returns those that were not recorded before. */
export async function claimUnannouncedIds(
	database: Database,
	channel: NotificationChannel,
	ids: string[],
): Promise<string[]> {
	const rows = await database.selectRows<{ id: string }>(
		'INSERT OR IGNORE INTO announced_items (channel, id) SELECT ?, value FROM json_each(?) RETURNING id',
		[channel, JSON.stringify(ids)],
	);
	if (rows.length > 0) {
		await database.runStatement(
			`DELETE FROM announced_items
			WHERE id NOT IN (SELECT value FROM json_each(?)) AND rowid IN (
				SELECT rowid FROM announced_items WHERE channel = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?
			)`,
			[JSON.stringify(ids), channel, MAX_ANNOUNCED_ID_COUNT],
		);
	}
	return rows.map(({ id }) => id);
}
