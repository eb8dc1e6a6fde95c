import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { sub } from 'date-fns/sub';
import { escapeIdentifier, type Pool } from 'pg';

/** A pool, or one client inside a transaction. */
export type Queryable = Pick<Pool, 'query'>;

/** Inserts `row`, whose keys are column names, and returns the stored row with its defaults. */
export async function insertRow<Row = { id: string }>(
	database: Queryable,
	table: string,
	row: Record<string, unknown>,
): Promise<Row> {
	const columns = Object.keys(row).map(escapeIdentifier);
	const placeholders = columns.map((_, index) => `$${index + 1}`);
	const { rows } = await database.query(
		`insert into ${escapeIdentifier(table)} (${columns}) values (${placeholders}) returning *`,
		Object.values(row),
	);
	return rows[0];
}

export function getPastTime(duration: Duration): Date {
	return sub(new Date(), duration);
}

export function getFutureTime(duration: Duration): Date {
	return add(new Date(), duration);
}
