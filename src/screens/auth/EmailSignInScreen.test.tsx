import { screen } from '@testing-library/react-native';
import { failConnection, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

async function submitEmail(api: FakeApi, email: string) {
	const { user } = await renderApp({ api, me: null });
	await user.press(screen.getByRole('button', { name: 'Continue with email' }));
	await user.paste(screen.getByLabelText('Email address'), email);
	await user.press(screen.getByRole('button', { name: 'Send my code' }));
	return user;
}

test('a code is requested for the trimmed address, in the language of the app', async () => {
	const api = new FakeApi().setReply('POST /auth/email/start', { resendAfterSeconds: 0 });

	await submitEmail(api, ' mina@example.com ');

	expect(await screen.findByText('Check your email')).toBeOnTheScreen();
	expect(api.getRequests('POST /auth/email/start')).toMatchObject([
		{ body: { email: 'mina@example.com', language: 'en' } },
	]);
});

test('a malformed address is refused without a request', async () => {
	const api = new FakeApi();

	await submitEmail(api, 'mina.example.com');

	expect(await screen.findByRole('alert')).toHaveTextContent(/doesn’t look like an email/);
	expect(api.getRequests('POST /auth/email/start')).toEqual([]);
});

test('an unreachable server offers a retry with the same address', async () => {
	const api = new FakeApi().setReply('POST /auth/email/start', failConnection);
	const user = await submitEmail(api, 'mina@example.com');
	const retryButton = await screen.findByRole('button', { name: 'Try again' });

	api.setReply('POST /auth/email/start', { resendAfterSeconds: 0 });
	await user.press(retryButton);

	expect(await screen.findByText(/we sent to\smina@example.com/)).toBeOnTheScreen();
});
