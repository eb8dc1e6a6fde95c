import { screen } from '@testing-library/react-native';
import { buildMe, buildSessionTokens } from '../../../test/factories/account';
import { PASSKEY_CHALLENGE } from '../../../test/factories/passkeys';
import { createErrorResponse } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const FINISH_ROUTE = 'POST /auth/passkey/sign-in/finish';

async function renderWelcome() {
	const { api, services, user } = await renderApp({ me: null });
	api.setReply('POST /auth/passkey/sign-in/start', PASSKEY_CHALLENGE);
	const pressSignIn = () =>
		user.press(screen.getByRole('button', { name: 'Sign in with a passkey' }));
	return { api, services, pressSignIn };
}

test('a passkey signs in without an email address', async () => {
	const { api, pressSignIn } = await renderWelcome();
	api.setReply(FINISH_ROUTE, buildSessionTokens()).setReply('GET /me', buildMe());

	await pressSignIn();

	expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('a phone without a passkey is pointed to email', async () => {
	const { services, pressSignIn } = await renderWelcome();
	services.passkeys.getPasskey.mockResolvedValue({ status: 'notFound' });

	await pressSignIn();

	expect(await screen.findByText(/no Hallnote passkey on this phone/)).toBeOnTheScreen();
});

test('the refusal of a deleting account is shown', async () => {
	const { api, pressSignIn } = await renderWelcome();
	api.setReply(FINISH_ROUTE, createErrorResponse(403, 'account_deleting'));

	await pressSignIn();

	expect(await screen.findByText(/This account is being deleted/)).toBeOnTheScreen();
});
