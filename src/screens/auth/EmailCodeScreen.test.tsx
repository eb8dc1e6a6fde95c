import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildNewAccount, buildSessionTokens } from '../../../test/factories/account';
import { createErrorResponse, failConnection, FakeApi, neverRespond } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const email = 'mina@example.com';

function renderCodeScreen(api: FakeApi) {
	api.setReply('GET /me', buildNewAccount());
	return renderApp({
		api,
		me: null,
		route: { name: 'EmailCode', params: { email, resendAvailableAt: 0 } },
	});
}

function getCodeInput() {
	return screen.getByLabelText('6-digit code');
}

test('the sixth digit signs in without a button press', async () => {
	const api = new FakeApi().setReply('POST /auth/email/verify', buildSessionTokens());
	const { user } = await renderCodeScreen(api);

	await user.type(getCodeInput(), '04821');
	// `user.type` would go on sending events to the input after the sign-in has unmounted it.
	fireEvent.changeText(getCodeInput(), '048213');

	expect(await screen.findByText('Keep Hallnote kind')).toBeOnTheScreen();
});

test('a pasted code may contain spaces', async () => {
	const api = new FakeApi().setReply('POST /auth/email/verify', neverRespond);
	const { user } = await renderCodeScreen(api);

	await user.paste(getCodeInput(), ' 048 213\n');

	await waitFor(() =>
		expect(api.getRequests('POST /auth/email/verify')).toMatchObject([
			{ body: { email, code: '048213' } },
		]),
	);
});

test('an incorrect code is cleared for the next attempt', async () => {
	const refusal = createErrorResponse(422, 'incorrect_code');
	const { user } = await renderCodeScreen(
		new FakeApi().setReply('POST /auth/email/verify', refusal),
	);

	await user.paste(getCodeInput(), '111111');

	expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn’t right/);
	expect(getCodeInput()).toHaveDisplayValue('');
});

test('a connection failure keeps the code for a retry', async () => {
	const api = new FakeApi().setReply('POST /auth/email/verify', failConnection);
	const { user } = await renderCodeScreen(api);

	await user.paste(getCodeInput(), '048213');

	expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
	expect(getCodeInput()).toHaveDisplayValue('048213');
});

test('resending replaces its button with the delay that the server names', async () => {
	const api = new FakeApi().setReply('POST /auth/email/start', { resendAfterSeconds: 599 });
	const { user } = await renderCodeScreen(api);

	await user.press(screen.getByRole('button', { name: 'Send a new code' }));

	expect(await screen.findByText(/New code available in 0?9:/)).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});
