import { clearProfile, completeProfileSetup } from '../e2e/support/passkeySteps';
import { captureScreen, test } from './support/fixtures';

test('offer', async ({ openApp, createStudent, database }) => {
	const student = await createStudent();
	await clearProfile(database, student);
	const phone = await openApp(student);
	await completeProfileSetup(phone);
	await captureScreen(phone);
});

test('sign-in-offline', async ({ openApp }) => {
	const phone = await openApp(null, { isOnline: false });
	await phone.tapButton(phone.t('passkeys:signIn.action'));
	await captureScreen(phone);
});
