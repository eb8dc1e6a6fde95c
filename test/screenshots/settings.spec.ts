import { createUniqueEmail } from '../../dev/seed/builders';
import { enterNickname } from '../e2e/support/onboardingSteps';
import type { Phone } from '../e2e/support/phone';
import { captureScreen, test } from './support/fixtures';

const PREVIEW_PATH = '/deletion-requests/preview';

async function openSettings(phone: Phone) {
	await phone.tapButton(phone.t('header.settings'));
	return phone;
}

test('student', async ({ openApp, seed }) => {
	const phone = await openSettings(await openApp(seed.students.yuna));
	const { t, tapButton } = phone;
	await captureScreen(phone);
	await phone.getByText(t('settings:deleteAccount.title')).scrollIntoViewIfNeeded();
	await captureScreen(phone, 'student account');

	await tapButton(t('settings:export.title'));
	await captureScreen(phone, 'export');
	await tapButton(t('cancel'));
	await tapButton(t('signOut'));
	await captureScreen(phone, 'sign out');
	await tapButton(t('cancel'));

	await phone.updateSettings({ isOnline: false });
	await phone.getByText(t('settings:preferences.language')).click();
	await captureScreen(phone, 'language offline');
});

test('longest nickname', async ({ openApp, seed }) => {
	const phone = await openSettings(await openApp(seed.students.woojin));
	const { t, tapButton } = phone;
	await captureScreen(phone);

	await tapButton(t('settings:editProfile.title'));
	await captureScreen(phone, 'edit profile');
	await enterNickname(phone, seed.students.yuna.nickname);
	await phone.getByText(t('errors:codes.nickname_taken')).waitFor();
	await captureScreen(phone, 'edit profile taken');
});

test('change school', async ({ openApp, seed }) => {
	const phone = await openSettings(await openApp(seed.students.yuna));
	await phone.tapButton(phone.t('settings:changeSchool.title'));
	await captureScreen(phone);
	await phone.tapButton(phone.t('continue'));
	await captureScreen(phone, 'change school warning');
});

test('suspended', async ({ openApp, seed }) => {
	const phone = await openSettings(await openApp(seed.students.taeho));
	const { t, tapButton } = phone;
	await tapButton(t('settings:communityRules'));
	await captureScreen(phone, 'community rules');
	await phone.page.keyboard.press('Escape');
	await tapButton(t('settings:editProfile.title'));
	await captureScreen(phone, 'edit profile suspended');
	await tapButton(t('close'));
	await tapButton(t('settings:changeSchool.title'));
	await captureScreen(phone, 'change school suspended');
});

test('delete', async ({ openApp, seed }) => {
	const phone = await openSettings(await openApp(seed.students.minseo));
	const { t, tapButton } = phone;
	await captureScreen(phone, 'prime');

	await phone.forceState(PREVIEW_PATH, { hasAnonymousText: true, erasureDelayDays: 7 });
	await tapButton(t('settings:deleteAccount.title'));
	await captureScreen(phone);
	await tapButton(t('settings:deleteAccount.submit'));
	await phone.getByText(t('settings:anonymousText.keep.title')).click();
	await captureScreen(phone, 'delete choice');
	await tapButton(t('continue'));
	await captureScreen(phone, 'delete confirmation');
});

for (const state of ['loading', 'error'] as const) {
	test(`delete ${state}`, async ({ openApp, seed }) => {
		const forcedStates = { [PREVIEW_PATH]: state };
		const phone = await openSettings(await openApp(seed.students.sora, { forcedStates }));
		await phone.tapButton(phone.t('settings:deleteAccount.title'));
		await captureScreen(phone);
	});
}

test('unverified', async ({ openApp }) => {
	const phone = await openApp({ email: createUniqueEmail() });
	await phone.tapButton(phone.t('moreOptions'));
	await captureScreen(await openSettings(phone));
	await phone.tapButton(phone.t('settings:deleteAccount.title'));
	await captureScreen(phone, 'unverified delete');
});

test('moderator', async ({ openApp, seed }) => {
	await captureScreen(await openSettings(await openApp(seed.moderator)));
});

test('passkeys', async ({ openApp, seed }) => {
	const phone = await openSettings(await openApp(seed.students.yuna));
	await phone.addVirtualAuthenticator();
	await phone.tapButton(phone.t('passkeys:title'));
	await captureScreen(phone, 'passkeys empty');
	await phone.tapButton(phone.t('passkeys:add'));
	await phone.getByText(phone.t('passkeys:added')).waitFor();
	await captureScreen(phone);
});
