export type SqlValue = string | number | null;

/** The app's SQLite database. Calls run in order, and parameters bind to `?` placeholders. */
export interface Database {
	/** Runs one or more statements that take no parameters. */
	executeScript(sql: string): Promise<void>;
	runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
	selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
