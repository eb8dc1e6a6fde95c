import { screen } from '@testing-library/react-native';
import { buildSessionTokens } from '../../test/factories/account';
import { createErrorResponse, FakeApi } from '../../test/fakeApi';
import { renderApp } from '../../test/renderApp';

test('lets the user sign out when the account cannot be loaded', async () => {
	const { services, user } = await renderApp({
		me: null,
		api: new FakeApi().setReply('GET /me', createErrorResponse(500, 'internal')),
		configureServices: ({ tokenStorage }) => tokenStorage.saveTokens(buildSessionTokens()),
	});

	await user.press(await screen.findByRole('button', { name: 'Sign out' }));

	expect(services.tokenStorage.clearTokens).toHaveBeenCalled();
});
