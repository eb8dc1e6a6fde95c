import { screen } from '@testing-library/react-native';
import { buildNewAccount } from '../../../test/factories/account';
import { createErrorResponse, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const EXPIRY_MESSAGE = 'You’ve been signed out. Sign in again to continue.';

test('a refused token refresh is explained', async () => {
	const refusal = createErrorResponse(401, 'unauthenticated');
	const api = new FakeApi()
		.setReply('GET /badges', refusal)
		.setReply('POST /auth/refresh', refusal);

	await renderApp({ api });

	expect(await screen.findByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
});

test('a sign-out by the user needs no explanation', async () => {
	const { user } = await renderApp({ me: buildNewAccount() });

	await user.press(screen.getByRole('button', { name: 'More options' }));
	await user.press(screen.getByText('Sign out'));
	await screen.findByText('Continue with email');

	expect(screen.queryByText(EXPIRY_MESSAGE)).toBeNull();
});
