import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/stand-ins/sqlJsDatabase';
import { createTestDatabase } from '../../test/stand-ins/database';
import { enableSecureDelete, eraseAccountTables, migrateDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { loadPreferences, savePreferences } from './preferences';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first');";

test('a new database migrates to the latest version', async () => {
	const database = await createTestDatabase();

	await migrateDatabase(database);

	expect(await database.selectRows('PRAGMA user_version')).toEqual([
		{ user_version: MIGRATIONS.length },
	]);
});

test('an upgrade runs only the new scripts and keeps the rows', async () => {
	const database = await createTestDatabase();
	await migrateDatabase(database, [CREATE_NOTES]);

	await migrateDatabase(database, [CREATE_NOTES, "ALTER TABLE notes ADD color DEFAULT 'blue'"]);

	expect(await database.selectRows('SELECT * FROM notes')).toEqual([
		{ text: 'first', color: 'blue' },
	]);
});

test('a failing script leaves the previous version intact', async () => {
	const database = await createTestDatabase();

	await expect(
		migrateDatabase(database, [CREATE_NOTES, 'DELETE FROM notes; DROP TABLE missing']),
	).rejects.toThrow('no such table');

	expect(await database.selectRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
	expect(await database.selectRows('SELECT * FROM notes')).toHaveLength(1);
});

test('eraseAccountTables empties a table that a later migration added', async () => {
	const database = await createTestDatabase();
	await migrateDatabase(database, [...MIGRATIONS, CREATE_NOTES]);

	await eraseAccountTables(database);

	expect(await database.selectRows('SELECT * FROM notes')).toEqual([]);
});

test('eraseAccountTables keeps the preferences', async () => {
	const database = await createTestDatabase();
	await migrateDatabase(database);
	await savePreferences(database, { language: 'ko' });

	await eraseAccountTables(database);

	expect(await loadPreferences(database)).toEqual({ language: 'ko', appearance: 'system' });
});

test('with secure delete, an erased row leaves no text in the database file', async () => {
	const connection = new (await initSqlJs()).Database();
	const database = createSqlJsDatabase(connection);
	await enableSecureDelete(database);
	await migrateDatabase(database, [CREATE_NOTES]);

	await eraseAccountTables(database);

	expect(Buffer.from(connection.export()).includes('first')).toBe(false);
});
