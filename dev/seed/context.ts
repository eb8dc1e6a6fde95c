import type { SeededSchools } from './schools';
import type { Queryable } from './sql';

/** The argument of each feature's seed module. */
export interface SeedContext extends SeededSchools {
	/** One connection, so queries run one at a time. */
	database: Queryable;
	/** The directory behind the server's UPLOAD_STORE_URL. */
	uploadDirectory: string;
}
