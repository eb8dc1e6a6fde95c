import { seedDatabase } from '../../../dev/seed';
import type { SeededSchools } from '../../../dev/seed/schools';
import { getTestEnvironment } from '../../e2e/support/environment';
import { test as base, expect } from '../../e2e/support/fixtures';

interface Fixtures {
	/** The development seed, written anew so that no scene sees another's changes. */
	seed: SeededSchools;
}

export const test = base.extend<Fixtures>({
	seed: async ({ database }, provide) => {
		const { databaseUrl, uploadDirectory } = getTestEnvironment();
		// Retried, because the table locks can deadlock with a background job of the server.
		await expect(() =>
			database.query('truncate schools, users, email_codes, rate_limits cascade'),
		).toPass({ timeout: 60_000 });
		await provide(await seedDatabase(databaseUrl, uploadDirectory));
	},
});

export { captureScreen } from './captureScreen';
export { expect };
