import type { Database } from '../services/database';

export async function loadAccountFlags(database: Database): Promise<string[]> {
	const rows = await database.selectRows<{ name: string }>('SELECT name FROM account_flags');
	return rows.map(({ name }) => name);
}

export async function saveAccountFlag(database: Database, name: string): Promise<void> {
	await database.runStatement('REPLACE INTO account_flags (name) VALUES (?)', [name]);
}
