import { getCodeInput, requestEmailCode } from '../e2e/support/onboardingSteps';
import { captureScreen, test } from './support/fixtures';

test('sign-in', async ({ openApp, seed }) => {
	const phone = await openApp(null);
	await captureScreen(phone, 'welcome');

	await phone.tapButton(phone.t('auth:welcome.continueWithEmail'));
	await captureScreen(phone, 'email');

	await requestEmailCode(phone, 'yuna.hanbit.example');
	await captureScreen(phone, 'invalid email');

	await phone.updateSettings({ isOnline: false });
	await requestEmailCode(phone, seed.students.yuna.email);
	await captureScreen(phone, 'offline');

	await phone.updateSettings({ isOnline: true });
	await phone.tapButton(phone.t('retry'));
	await getCodeInput(phone).fill('482');
	await captureScreen(phone, 'code');

	await getCodeInput(phone).fill('482000');
	await phone.getByText(phone.t('errors:codes.incorrect_code')).waitFor();
	await captureScreen(phone, 'incorrect code');
});

test('expired session', async ({ openApp, seed, database }) => {
	const phone = await openApp(seed.students.sora);
	await database.query('delete from sessions');
	await phone.restartApp();
	await phone.getByText(phone.t('errors:codes.unauthenticated')).waitFor();
	await captureScreen(phone);
});

for (const state of ['loading', 'error'] as const) {
	test(`account ${state}`, async ({ openApp, seed }) => {
		await captureScreen(await openApp(seed.students.sora, { forcedStates: { '/me': state } }));
	});
}
