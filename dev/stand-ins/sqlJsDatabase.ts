import type { Database as SqlJsDatabase } from 'sql.js';
import type { Database, SqlValue } from '../../src/services/database';

/** Runs the app's SQL on sql.js. */
export function createSqlJsDatabase(connection: SqlJsDatabase): Database {
	return {
		async executeScript(sql) {
			connection.exec(sql);
		},
		async runStatement(sql, parameters = []) {
			connection.run(sql, parameters);
		},
		async selectRows<Row>(sql: string, parameters: SqlValue[] = []) {
			const statement = connection.prepare(sql, parameters);
			try {
				const rows: Row[] = [];
				while (statement.step()) {
					rows.push(statement.getAsObject() as Row);
				}
				return rows;
			} finally {
				statement.free();
			}
		},
	};
}
