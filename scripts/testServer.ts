import { runCargo } from '../dev/backend/cargo';
import { createDatabaseIfMissing, getDatabaseUrl } from '../dev/backend/database';
import { runScript } from '../dev/backend/processes';

/** Runs `cargo test` with this script's arguments. */
async function main(): Promise<void> {
	// #[sqlx::test] creates one database per test and records them in the one at DATABASE_URL.
	const databaseUrl = getDatabaseUrl('_test');
	await createDatabaseIfMissing(databaseUrl);
	await runCargo(['test', '--locked', ...process.argv.slice(2)], {
		env: { ...process.env, DATABASE_URL: databaseUrl },
	});
}

runScript(main);
