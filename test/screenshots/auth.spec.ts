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
