import { defineConfig } from '@playwright/test';
import e2eConfig from '../e2e/playwright.config';

const LOCAL_HOUR = 21;

/** Seeded times are relative to now, and must be plausible beside the status bar's 9:41. */
function findEveningTimezone(): string {
	const hoursBehindUtc = ((new Date().getUTCHours() - LOCAL_HOUR + 36) % 24) - 12;
	return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export default defineConfig(e2eConfig, {
	globalSetup: [
		require.resolve('../e2e/support/globalSetup'),
		require.resolve('./support/contactSheets'),
	],
	// Each scene replaces the contents of the shared database.
	workers: 1,
	use: {
		deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
		timezoneId: findEveningTimezone(),
		contextOptions: { reducedMotion: 'reduce' },
	},
	projects: [
		{ name: 'en', use: { locale: 'en-US' } },
		{ name: 'ko', use: { locale: 'ko-KR' } },
	],
});
