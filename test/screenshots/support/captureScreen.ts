import path from 'node:path';
import { expect, test } from '@playwright/test';
import type { Phone } from '../../e2e/support/phone';
import { SCREENSHOT_DIRECTORY } from './contactSheets';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

/** In this order, each variant changes one property of the one before it. */
const VARIANTS = [
	{ colorScheme: 'light', viewport: REGULAR_VIEWPORT },
	{ colorScheme: 'dark', viewport: REGULAR_VIEWPORT },
	{ colorScheme: 'dark', viewport: SMALL_VIEWPORT },
	{ colorScheme: 'light', viewport: SMALL_VIEWPORT },
] as const;

/** Runs in the page. Resolves after several frames without a DOM change, or at a frame limit. */
async function waitForStableDom() {
	const STABLE_FRAME_COUNT = 10;
	const MAX_FRAME_COUNT = 120;
	await document.fonts.ready;
	let stableFrameCount = 0;
	const observer = new MutationObserver(() => (stableFrameCount = 0));
	observer.observe(document.body, { subtree: true, childList: true, attributes: true });
	for (let frame = 0; frame < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; frame++) {
		await new Promise(requestAnimationFrame);
		stableFrameCount++;
	}
	observer.disconnect();
}

async function applyVariant(phone: Phone, { colorScheme, viewport }: (typeof VARIANTS)[number]) {
	await phone.page.emulateMedia({ colorScheme });
	await phone.page.setViewportSize(viewport);
	do {
		await expect.poll(phone.countPendingRequests, 'pending requests').toBe(0);
		await phone.page.evaluate(waitForStableDom);
	} while (phone.countPendingRequests() > 0);
}

/**
 * Saves the screen in both themes and both sizes, as screenshots/<flow>/<variant>/<name>.png. The
 * flow is the name of the spec file, and `name` defaults to the title of the scene.
 */
export async function captureScreen(phone: Phone, name = test.info().title) {
	const { file, project } = test.info();
	const flow = path.basename(file, '.spec.ts');
	const fileName = `${name.replace(/[^\p{L}\p{N}]+/gu, '-')}.png`;
	await phone.page.evaluate(() => document.documentElement.classList.add('system-bars'));

	for (const variant of VARIANTS) {
		await applyVariant(phone, variant);
		const variantName = `${project.name}-${variant.colorScheme}-${variant.viewport.width}`;
		await phone.page.screenshot({
			path: path.join(SCREENSHOT_DIRECTORY, flow, variantName, fileName),
		});
	}
	await applyVariant(phone, VARIANTS[0]);
}
