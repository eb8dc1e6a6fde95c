import { defineConfig } from '@playwright/test';
import e2eConfig from '../e2e/playwright.config';

export default defineConfig(e2eConfig, {
	globalSetup: [
		require.resolve('../e2e/support/globalSetup'),
		require.resolve('./support/contactSheets'),
	],
	// Each scene replaces the contents of the shared database.
	workers: 1,
	use: {
		deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
		contextOptions: { reducedMotion: 'reduce' },
	},
	projects: [
		{ name: 'en', use: { locale: 'en-US' } },
		{ name: 'ko', use: { locale: 'ko-KR' } },
	],
});
