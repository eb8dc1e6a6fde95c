import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/hallnote';
const MAINTENANCE_DATABASE_NAME = 'postgres';

/**
 * Returns DATABASE_URL with `nameSuffix` appended to its database name. A URL without a user gets
 * the one that psql would choose, so that node-postgres and SQLx connect as the same role.
 */
export function getDatabaseUrl(nameSuffix = ''): string {
	const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
	url.username ||= process.env.PGUSER ?? userInfo().username;
	url.pathname += nameSuffix;
	return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
	const name = getDatabaseName(databaseUrl);
	const client = await connectToMaintenanceDatabase(databaseUrl);
	try {
		const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
		if (rowCount === 0) {
			await client.query(
				`create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`,
			);
		}
	} finally {
		await client.end();
	}
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
	const name = getDatabaseName(databaseUrl);
	const client = await connectToMaintenanceDatabase(databaseUrl);
	try {
		await client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`);
	} finally {
		await client.end();
	}
}

function getDatabaseName(databaseUrl: string): string {
	return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function connectToMaintenanceDatabase(databaseUrl: string): Promise<Client> {
	const url = new URL(databaseUrl);
	url.pathname = MAINTENANCE_DATABASE_NAME;
	const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 30_000 });
	try {
		await client.connect();
	} catch (error) {
		// A refused connection to a dual-stack host is an AggregateError with an empty message.
		const { message, code } = error as NodeJS.ErrnoException;
		throw new Error(
			`Cannot connect to PostgreSQL at ${url.host} (${message || code}). Start it, or set DATABASE_URL.`,
		);
	}
	return client;
}
