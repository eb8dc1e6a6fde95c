import { screen } from '@testing-library/react-native';
import { buildPasskey, PASSKEY_CHALLENGE } from '../../../test/factories/passkeys';
import { failConnection, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const FINISH_ROUTE = 'POST /auth/passkey/register/finish';
const passkey = buildPasskey();

async function renderPasskeys(items, options = {}) {
	const api = new FakeApi()
		.setReply('GET /passkeys', { items })
		.setReply('POST /auth/passkey/register/start', PASSKEY_CHALLENGE)
		.setReply(FINISH_ROUTE, passkey);
	const app = await renderApp({ api, route: { name: 'Passkeys' }, ...options });
	await screen.findByText(/A passkey signs you in/);
	return { ...app, pressButton: (name) => app.user.press(screen.getByRole('button', { name })) };
}

test('a new passkey is listed', async () => {
	const { api, pressButton } = await renderPasskeys([]);
	api.setReply('GET /passkeys', { items: [passkey] });

	await pressButton('Add a passkey');

	expect(await screen.findByText('iPhone passkey')).toBeOnTheScreen();
});

test('a new passkey is sent with its ceremony', async () => {
	const { api, services, pressButton } = await renderPasskeys([]);

	await pressButton('Add a passkey');

	await screen.findByRole('alert');
	expect(services.passkeys.createPasskey).toHaveBeenCalledWith(PASSKEY_CHALLENGE.options);
	expect(api.getRequests(FINISH_ROUTE)).toMatchObject([
		{ body: { ceremonyId: 'ceremony-1', credential: { id: 'credential-1' }, platform: 'ios' } },
	]);
});

test('a phone that already has the passkey registers nothing', async () => {
	const { api, services, pressButton } = await renderPasskeys([passkey]);
	services.passkeys.createPasskey.mockResolvedValue({ status: 'alreadyRegistered' });

	await pressButton('Add a passkey');

	expect(await screen.findByText('This phone already has your passkey.')).toBeOnTheScreen();
	expect(api.getRequests(FINISH_ROUTE)).toEqual([]);
});

test('a passkey is removed after confirmation', async () => {
	const { api, pressButton } = await renderPasskeys([passkey]);
	api.setReply('DELETE /passkeys/{id}', undefined).setReply('GET /passkeys', { items: [] });

	await pressButton(/^Remove iPhone passkey/);
	await pressButton('Remove');

	expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
	expect(api.getRequests('DELETE /passkeys/{id}')).toMatchObject([{ params: { id: passkey.id } }]);
});

test('a failed removal is shown and keeps the passkey', async () => {
	const { api, pressButton } = await renderPasskeys([passkey]);
	api.setReply('DELETE /passkeys/{id}', failConnection);

	await pressButton(/^Remove iPhone passkey/);
	await pressButton('Remove');

	expect(await screen.findByText(/We can’t reach Hallnote/)).toBeOnTheScreen();
	expect(screen.getByText('iPhone passkey')).toBeOnTheScreen();
});

test('a phone without passkey support has no Add button', async () => {
	await renderPasskeys([], {
		configureServices: ({ passkeys }) => passkeys.isSupported.mockReturnValue(false),
	});

	expect(screen.getByText(/This phone can’t create passkeys/)).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Add a passkey' })).toBeNull();
});
