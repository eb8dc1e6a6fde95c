import type { Locator, Page } from '@playwright/test';
import type { FlatNamespace, TFunction } from 'i18next';
import { getLaunchUrl } from '../../../dev/preview/links';
import { getSamplePhotoPath } from '../../../dev/seed/photos';
import {
	defaultDeviceSettings,
	deviceState,
	type DeviceSettings,
} from '../../../dev/stand-ins/browser/deviceState';
import type { StoredValue } from '../../../dev/stand-ins/browser/storedValue';
import { createI18n, type Language } from '../../../src/i18n';
import type { common } from '../../../src/i18n/en/common';
import type { Tokens } from '../../../src/services/tokenStorage';
import { getTestEnvironment } from './environment';
import { forceState, trackPendingRequests, type ForcedState } from './forcedStates';

export interface LaunchOptions extends Partial<DeviceSettings> {
	/** The deep link that launches the app. */
	link?: string;
	/** States by API path, in force from the first request on. */
	forcedStates?: Record<string, ForcedState>;
}

export type Phone = ReturnType<typeof createPhone>;

/** Takes a key of the common namespace, or `namespace:key`. */
type Translate = TFunction<['common', ...FlatNamespace[]]>;

const LAUNCH_TIMEOUT_MS = 120_000;

async function readStoredList<Item>(page: Page, { key }: StoredValue<Item[]>): Promise<Item[]> {
	return JSON.parse(await page.evaluate((name) => sessionStorage.getItem(name) ?? '[]', key));
}

function createPhone(page: Page, language: Language) {
	/** Launches the app again with `link`: a shared URL, a hallnote:// URL or a path. */
	async function openLink(link: string) {
		const crash = new Promise((_, reject) => page.once('pageerror', reject));
		const launch = page
			.goto(getLaunchUrl(getTestEnvironment().previewUrl, link))
			.then(() =>
				page.locator('#splash').waitFor({ state: 'detached', timeout: LAUNCH_TIMEOUT_MS }),
			);
		await Promise.race([launch, crash]);
	}

	const t = createI18n(language).t as Translate;

	return {
		page,
		t,
		/** Unlike `page.getByText`, skips the screens that are mounted beneath the current one. */
		getByText: (text: string | RegExp) =>
			page
				.getByText(text, { exact: true })
				.and(page.locator(':visible:not([aria-hidden="true"] *)')),
		tapButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click(),
		openTab: (tab: keyof typeof common.tabs) =>
			page
				.getByRole('tablist')
				.last()
				.getByRole('tab', { name: t(`tabs.${tab}`) })
				.click(),
		openLink,
		/** Keeps the tokens, the SQLite database and the device settings, as a phone does. */
		restartApp: () => openLink('/'),
		/** Displayed and scheduled notifications, oldest first. */
		listNotifications: () => readStoredList(page, deviceState.notifications),
		listSharedItems: () => readStoredList(page, deviceState.sharedItems),
		countPendingRequests: trackPendingRequests(page),
		forceState: (apiPath: string, state: ForcedState) => forceState(page, apiPath, state),
		clearForcedStates: () => page.unrouteAll(),

		async updateSettings(changes: Partial<DeviceSettings>) {
			await page.evaluate(
				([key, values]) => {
					const settings = { ...JSON.parse(sessionStorage[key]), ...values };
					sessionStorage.setItem(key, JSON.stringify(settings));
					window.dispatchEvent(new StorageEvent('storage', { key }));
				},
				[deviceState.settings.key, changes] as const,
			);
		},

		/** Waits for a notification, then taps the newest one even if its banner has left the screen. */
		async tapNotification() {
			await page.locator('.notification-banner').last().dispatchEvent('click');
		},

		/** Taps `trigger`, which opens the photo picker or the camera, and picks `filePaths`. */
		async pickPhotos(trigger: Locator, filePaths = [getSamplePhotoPath('festival')]) {
			const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
			await fileChooser.setFiles(filePaths);
		},

		/** Adds an authenticator that stores passkeys and approves every prompt. */
		async addVirtualAuthenticator() {
			const session = await page.context().newCDPSession(page);
			await session.send('WebAuthn.enable');
			await session.send('WebAuthn.addVirtualAuthenticator', {
				options: {
					protocol: 'ctap2',
					transport: 'internal',
					hasResidentKey: true,
					hasUserVerification: true,
					isUserVerified: true,
				},
			});
		},
	};
}

/** Launches the app in `page`, signed in if there are `tokens`. */
export async function launchApp(
	page: Page,
	language: Language,
	tokens: Tokens | null,
	{ link = '/', forcedStates = {}, ...settings }: LaunchOptions,
) {
	await page.addInitScript(
		(initialValues) => {
			for (const [key, value] of Object.entries(initialValues)) {
				sessionStorage[key] ??= JSON.stringify(value);
			}
		},
		{
			[deviceState.settings.key]: { ...defaultDeviceSettings, ...settings },
			[deviceState.tokens.key]: tokens,
		},
	);
	const phone = createPhone(page, language);
	for (const [apiPath, state] of Object.entries(forcedStates)) {
		await phone.forceState(apiPath, state);
	}
	await phone.openLink(link);
	return phone;
}
