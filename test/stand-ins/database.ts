import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/stand-ins/sqlJsDatabase';

/** An empty in-memory SQLite database. */
export async function createTestDatabase() {
	const { Database } = await initSqlJs();
	return createSqlJsDatabase(new Database());
}
