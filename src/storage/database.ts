import type { Database } from '../services/database';
import { MIGRATIONS } from './migrations';

/** By default SQLite leaves the content of a deleted row readable in the file's free pages. */
export async function enableSecureDelete(database: Database): Promise<void> {
	await database.executeScript('PRAGMA secure_delete = ON');
}

/** Runs the scripts that the database has not run yet, each in its own transaction. */
export async function migrateDatabase(
	database: Database,
	migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
	const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
	for (let index = row.user_version; index < migrations.length; index++) {
		await database.executeScript('BEGIN');
		try {
			await database.executeScript(`${migrations[index]}; PRAGMA user_version = ${index + 1}`);
			await database.executeScript('COMMIT');
		} catch (error) {
			await database.executeScript('ROLLBACK');
			throw error;
		}
	}
}

/** Empties every table except `preferences`, so that a new table cannot outlive its account. */
export async function eraseAccountTables(database: Database): Promise<void> {
	const tables = await database.selectRows<{ name: string }>(
		`SELECT name FROM sqlite_schema
		WHERE type = 'table' AND name <> 'preferences' AND name NOT LIKE 'sqlite%'`,
	);
	await database.executeScript(tables.map(({ name }) => `DELETE FROM "${name}";`).join('\n'));
}
