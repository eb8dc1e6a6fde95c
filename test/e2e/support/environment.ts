export interface TestEnvironment {
	previewUrl: string;
	databaseUrl: string;
	uploadDirectory: string;
}

/** Playwright's workers inherit the environment variables that the global setup sets. */
export function publishTestEnvironment(environment: TestEnvironment): void {
	process.env.HALLNOTE_TEST_ENVIRONMENT = JSON.stringify(environment);
}

export function getTestEnvironment(): TestEnvironment {
	return JSON.parse(process.env.HALLNOTE_TEST_ENVIRONMENT!);
}
