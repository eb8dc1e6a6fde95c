import { Client } from 'pg';
import { seedAsks } from './asks';
import { seedBoard } from './board';
import { seedChat } from './chat';
import { seedModeration } from './moderation';
import { seedNotifications } from './notifications';
import { seedPrime } from './prime';
import { seedSchools, type SeededSchools } from './schools';
import { testLogins } from './testLogins';
import { seedVotes } from './votes';

/** Moderation and notifications come last, because they refer to the other modules' rows. */
const featureSeeders = [
	seedVotes,
	seedAsks,
	seedBoard,
	seedChat,
	seedPrime,
	seedModeration,
	seedNotifications,
];

async function runTransaction<Result>(
	databaseUrl: string,
	runQueries: (client: Client) => Promise<Result>,
): Promise<Result> {
	const client = new Client(databaseUrl);
	await client.connect();
	try {
		await client.query('begin');
		const result = await runQueries(client);
		await client.query('commit');
		return result;
	} finally {
		await client.end();
	}
}

export async function isDatabaseSeeded(databaseUrl: string): Promise<boolean> {
	const emails = Object.values(testLogins).map(({ email }) => email);
	const { rowCount } = await runTransaction(databaseUrl, (database) =>
		database.query('select from users where email = any($1)', [emails]),
	);
	return rowCount !== 0;
}

/** Writes the invented schools and their content, or nothing if a module fails. */
export function seedDatabase(databaseUrl: string, uploadDirectory: string): Promise<SeededSchools> {
	return runTransaction(databaseUrl, async (database) => {
		const schools = await seedSchools(database);
		for (const seedFeature of featureSeeders) {
			await seedFeature({ ...schools, database, uploadDirectory });
		}
		return schools;
	});
}
