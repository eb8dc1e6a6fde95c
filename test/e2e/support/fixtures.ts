import { test as base, expect, type BrowserContext } from '@playwright/test';
import createClient, { type Client } from 'openapi-fetch';
import { Pool } from 'pg';
import * as builders from '../../../dev/seed/builders';
import {
	API_PATH,
	createToolsClient,
	TOOLS_PATH,
	type ToolsClient,
} from '../../../dev/toolsClient';
import type { paths } from '../../../src/api/schema.generated';
import { collectConsoleErrors } from './consoleErrors';
import { getTestEnvironment } from './environment';
import { launchApp, type LaunchOptions, type Phone } from './phone';

interface TestStudentOptions extends builders.StudentOptions {
	/** Defaults to the test's `school`. */
	school?: builders.School;
	friends?: builders.Student[];
	/** Number of new students to create as additional friends. */
	friendCount?: number;
}

interface Fixtures {
	/** The test fails unless this is empty at its end. */
	consoleErrors: string[];
	tools: ToolsClient;
	/** A new school for this test alone. */
	school: builders.School;
	createStudent(
		options?: TestStudentOptions,
	): Promise<builders.Student & { friends: builders.Student[] }>;
	createModerator(): Promise<builders.Account>;
	/** Launches the app on a new phone, signed in as `account`, or signed out for `null`. */
	openApp(account: { email: string } | null, options?: LaunchOptions): Promise<Phone>;
	/** Returns a client that calls the API as `account` and throws on a refusal. */
	createApiClient(account: { email: string }): Promise<Client<paths>>;
}

export const test = base.extend<Fixtures, { database: Pool }>({
	database: [
		async ({}, provide) => {
			const pool = new Pool({ connectionString: getTestEnvironment().databaseUrl, max: 2 });
			await provide(pool);
			await pool.end();
		},
		{ scope: 'worker' },
	],

	consoleErrors: async ({}, provide) => {
		const messages: string[] = [];
		await provide(messages);
		expect(messages, 'errors and warnings in the browser console').toEqual([]);
	},

	tools: ({}, provide) => provide(createToolsClient(getTestEnvironment().previewUrl + TOOLS_PATH)),

	school: async ({ database }, provide) => provide(await builders.createSchool(database)),

	createStudent: ({ database, school: defaultSchool }, provide) =>
		provide(async ({ school = defaultSchool, friendCount = 0, ...options } = {}) => {
			const student = await builders.createStudent(database, school, options);
			const newFriends = await Promise.all(
				Array.from({ length: friendCount }, () => builders.createStudent(database, school)),
			);
			const friends = [...(options.friends ?? []), ...newFriends];
			await builders.createFriendships(database, student, friends);
			return { ...student, friends };
		}),

	createModerator: ({ database, school }, provide) =>
		provide(() => builders.createModerator(database, school)),

	openApp: async ({ browser, consoleErrors, locale, tools }, provide) => {
		const contexts: BrowserContext[] = [];
		await provide(async (account, options = {}) => {
			const tokens = account && (await tools.signIn({ email: account.email }));
			const context = await browser.newContext();
			contexts.push(context);
			collectConsoleErrors(context, consoleErrors);
			return launchApp(await context.newPage(), locale === 'ko-KR' ? 'ko' : 'en', tokens, options);
		});
		await Promise.all(contexts.map((context) => context.close()));
	},

	createApiClient: ({ tools }, provide) =>
		provide(async ({ email }) => {
			const { accessToken } = await tools.signIn({ email });
			const client = createClient<paths>({
				baseUrl: getTestEnvironment().previewUrl + API_PATH,
				headers: { Authorization: `Bearer ${accessToken}` },
			});
			client.use({
				async onResponse({ request, response }) {
					if (!response.ok) {
						throw new Error(
							`${request.method} ${request.url} failed with status ${response.status}: ${await response.text()}`,
						);
					}
				},
			});
			return client;
		}),
});

export { expect };
