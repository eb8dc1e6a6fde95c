import { Mutex } from 'async-mutex';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '../database';

export function openDatabase(): Database {
	const connection = openDatabaseSync('hallnote.db');
	// expo-sqlite prepares and executes in separate asynchronous steps, so calls could reorder.
	const mutex = new Mutex();
	return {
		executeScript: (sql) => mutex.runExclusive(() => connection.execAsync(sql)),
		async runStatement(sql, parameters = []) {
			await mutex.runExclusive(() => connection.runAsync(sql, parameters));
		},
		selectRows: (sql, parameters = []) =>
			mutex.runExclusive(() => connection.getAllAsync(sql, parameters)),
	};
}
