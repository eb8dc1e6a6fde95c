import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '../database';

export function openDatabase(): Database {
	const connection = openDatabaseSync('hallnote.db');
	return {
		executeScript: (sql) => connection.execAsync(sql),
		async runStatement(sql, parameters = []) {
			await connection.runAsync(sql, parameters);
		},
		selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
	};
}
