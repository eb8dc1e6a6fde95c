import { screen } from '@testing-library/react-native';
import { buildMe } from '../../../test/factories/account';
import { buildPasskey, PASSKEY_CHALLENGE } from '../../../test/factories/passkeys';
import { FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const OFFER_TITLE = 'Skip the code next time';

async function completeOnboarding(options = {}) {
	const student = buildMe();
	const api = new FakeApi()
		.setReply('GET /nicknames/availability', { isAvailable: true })
		.setReply('POST /me/profile', student)
		.setReply('POST /auth/passkey/register/start', PASSKEY_CHALLENGE)
		.setReply('POST /auth/passkey/register/finish', buildPasskey());
	const app = await renderApp({
		api,
		me: { ...student, nickname: null, gender: null },
		...options,
	});
	const pressButton = async (name) =>
		app.user.press(await screen.findByRole('button', { name, disabled: false }));
	await app.user.paste(await screen.findByLabelText('Nickname'), 'Mina');
	await app.user.press(screen.getByRole('radio', { name: 'Girl' }));
	api.setReply('GET /me', student);
	await pressButton('Enter Hallnote');
	return { ...app, pressButton };
}

async function expectHomeWithoutOffer() {
	expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
	expect(screen.queryByText(OFFER_TITLE)).toBeNull();
}

test('accepting the offer registers a passkey and leads to Home', async () => {
	const { api, pressButton } = await completeOnboarding();

	await pressButton('Add a passkey');

	await expectHomeWithoutOffer();
	expect(api.getRequests('POST /auth/passkey/register/finish')).toHaveLength(1);
});

test('a declined offer does not return after a restart', async () => {
	const { pressButton, restartApp } = await completeOnboarding();
	await pressButton('Not now');

	await restartApp();

	await expectHomeWithoutOffer();
});

test('a phone without passkey support gets no offer', async () => {
	await completeOnboarding({
		configureServices: ({ passkeys }) => passkeys.isSupported.mockReturnValue(false),
	});

	await expectHomeWithoutOffer();
});
