import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';

export default defineConfig({
	globalSetup: require.resolve('./support/globalSetup'),
	outputDir: '../../test-results',
	reporter: 'list',
	forbidOnly: Boolean(process.env.CI),
	// Every test has its own school, so a larger machine can pass --workers.
	workers: 1,
	// These limits only detect a hang. They allow for a heavily loaded two-core machine.
	timeout: 240_000,
	expect: { timeout: 30_000 },
	use: {
		actionTimeout: 30_000,
		navigationTimeout: 120_000,
		launchOptions: getLaunchOptions(),
		viewport: { width: 390, height: 844 },
		locale: 'en-US',
		timezoneId: 'Asia/Seoul',
		screenshot: 'only-on-failure',
	},
});
