import { deviceState } from '../../dev/stand-ins/browser/deviceState';
import { expect, test } from './support/fixtures';
import { clearProfile, completeProfileSetup } from './support/passkeySteps';

test('a passkey from the offer after onboarding signs in without an email', async ({
	createStudent,
	openApp,
	database,
}) => {
	const student = await createStudent({ coins: 35 });
	await clearProfile(database, student);
	const phone = await openApp(student);
	await phone.addVirtualAuthenticator();
	await completeProfileSetup(phone);
	await phone.tapButton('Add a passkey');
	await expect(phone.getByText('Passkey added.')).toBeVisible();
	await phone.page.evaluate((key) => sessionStorage.setItem(key, 'null'), deviceState.tokens.key);
	await phone.restartApp();

	await phone.tapButton('Sign in with a passkey');

	await expect(phone.page.getByRole('button', { name: '35 coins' })).toBeVisible();
});
