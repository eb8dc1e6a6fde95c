import type { ErrorCode } from '../api/errors';
import type { Database } from '../services/database';
import type { Photo } from '../services/photos';

export type OutboxFailure = ErrorCode | 'upload_failed';

/** A message that the server has not stored yet. It has either `text` or `photo`. */
export interface OutboxEntry {
	clientId: string;
	threadId: string;
	createdAt: string;
	text?: string;
	photo?: Photo;
	/** The upload path, once `photo` is uploaded. */
	photoPath?: string;
	/** Set when the entry is no longer sent automatically. */
	failure?: OutboxFailure;
}

/** Resolves to the entries in the order in which they were first saved. */
export async function loadOutbox(database: Database): Promise<OutboxEntry[]> {
	const rows = await database.selectRows<{ entry: string }>('SELECT entry FROM outbox ORDER BY id');
	return rows.map((row) => JSON.parse(row.entry));
}

export async function insertOutboxRow(database: Database, entry: OutboxEntry): Promise<void> {
	await database.runStatement('INSERT INTO outbox (client_id, entry) VALUES (?, ?)', [
		entry.clientId,
		JSON.stringify(entry),
	]);
}

export async function updateOutboxRow(database: Database, entry: OutboxEntry): Promise<void> {
	await database.runStatement('UPDATE outbox SET entry = ? WHERE client_id = ?', [
		JSON.stringify(entry),
		entry.clientId,
	]);
}

export async function deleteOutboxRow(database: Database, clientId: string): Promise<void> {
	await database.runStatement('DELETE FROM outbox WHERE client_id = ?', [clientId]);
}
