import { setImmediate as flushPromises } from 'node:timers/promises';

import { openDatabaseSync } from 'expo-sqlite';

import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

test('finishes a slow write before a later script starts', async () => {
	const executedSql = [];
	openDatabaseSync.mockReturnValue({
		runAsync: (sql) => flushPromises().then(() => executedSql.push(sql)),
		execAsync: async (sql) => executedSql.push(sql),
	});
	const database = openDatabase();

	await Promise.all([database.runStatement('INSERT'), database.executeScript('DELETE')]);

	expect(executedSql).toEqual(['INSERT', 'DELETE']);
});

test('keeps working after a statement fails', async () => {
	openDatabaseSync.mockReturnValue({
		runAsync: jest.fn().mockRejectedValue(new Error('disk full')),
		getAllAsync: jest.fn().mockResolvedValue([{ id: 1 }]),
	});
	const database = openDatabase();

	await expect(database.runStatement('INSERT')).rejects.toThrow('disk full');

	expect(await database.selectRows('SELECT')).toEqual([{ id: 1 }]);
});
