import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../../dev/backend/paths';
import { getLaunchOptions } from '../../e2e/support/chromium';

export const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

const COLUMN_COUNT = 5;
const SCREENSHOTS_PER_SHEET = 2 * COLUMN_COUNT;

/** Returns the screenshots saved after `startTime` by directory, in the order of their capture. */
function listScreenshots(startTime: number) {
	const filePaths = readdirSync(SCREENSHOT_DIRECTORY, { recursive: true, encoding: 'utf8' })
		.map((relativePath) => path.join(SCREENSHOT_DIRECTORY, relativePath))
		.filter((filePath) => filePath.endsWith('.png') && statSync(filePath).mtimeMs > startTime)
		.sort((first, second) => statSync(first).mtimeMs - statSync(second).mtimeMs);

	const filePathsByDirectory = new Map<string, string[]>();
	for (const filePath of filePaths) {
		const directory = path.dirname(filePath);
		filePathsByDirectory.set(directory, [...(filePathsByDirectory.get(directory) ?? []), filePath]);
	}
	return filePathsByDirectory;
}

async function saveContactSheet(page: Page, filePaths: string[], sheetPath: string) {
	const figures = filePaths.map(
		(filePath) => `<figure>
			<figcaption>${path.basename(filePath, '.png')}</figcaption>
			<img src="data:image/png;base64,${readFileSync(filePath, 'base64')}">
		</figure>`,
	);
	await page.setContent(`<style>
		main { display: inline-grid; grid-template-columns: repeat(${Math.min(COLUMN_COUNT, filePaths.length)}, min-content); }
		main { gap: 8px 16px; padding: 8px 16px 16px; background: #cfd5e0; font: 18px/30px sans-serif; }
		figure { margin: 0; align-self: end; }
		img { display: block; border-radius: 16px; }
	</style><main>${figures.join('')}</main>`);
	await page.locator('main').screenshot({ path: sheetPath });
}

/** A global setup. Its teardown saves screenshots/<flow>/<variant>-<number>.png from this run's captures. */
export default function setUpContactSheets() {
	const startTime = Date.now();
	mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });

	return async () => {
		const browser = await chromium.launch(getLaunchOptions());
		const page = await browser.newPage();
		page.setDefaultTimeout(120_000);
		for (const [directory, filePaths] of listScreenshots(startTime)) {
			for (let sheetNumber = 1; filePaths.length > 0; sheetNumber++) {
				const sheetPath = `${directory}-${sheetNumber}.png`;
				await saveContactSheet(page, filePaths.splice(0, SCREENSHOTS_PER_SHEET), sheetPath);
				console.log(path.relative(PROJECT_DIRECTORY, sheetPath));
			}
		}
		await browser.close();
	};
}
