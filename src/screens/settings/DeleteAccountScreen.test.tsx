import { screen } from '@testing-library/react-native';
import { buildMe, buildNewAccount } from '../../../test/factories/account';
import { failConnection, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const SUCCESS_MESSAGE = 'Account closed. Your data will be erased in 7 days.';

async function startDeletion({ me = buildMe(), hasAnonymousText = false } = {}) {
	const api = new FakeApi()
		.setReply('GET /deletion-requests/preview', { hasAnonymousText, erasureDelayDays: 7 })
		.setReply('POST /deletion-requests', undefined);
	const { user } = await renderApp({ api, me, route: { name: 'DeleteAccount' } });
	const pressButton = async (name: string) =>
		user.press(await screen.findByRole('button', { name }));
	await pressButton('Delete my account');
	return { api, user, pressButton };
}

test.each([
	['a student', buildMe()],
	['an unverified account', buildNewAccount()],
])('a confirmed deletion signs out %s', async (_, me) => {
	const { pressButton } = await startDeletion({ me });

	await pressButton('Delete for good');

	await screen.findByText(SUCCESS_MESSAGE);
	expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

test('declining the confirmation sends nothing', async () => {
	const { api, pressButton } = await startDeletion();

	await pressButton('Keep my account');

	expect(api.getRequests('POST /deletion-requests')).toEqual([]);
});

test('an author of anonymous text must choose before continuing', async () => {
	await startDeletion({ hasAnonymousText: true });

	expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test.each([
	['Leave them', false],
	['Erase them too', true],
])('the choice "%s" is sent with the request', async (choice, erasesAnonymousText) => {
	const { api, user, pressButton } = await startDeletion({ hasAnonymousText: true });

	await user.press(screen.getByText(choice));
	await pressButton('Continue');
	await pressButton('Delete for good');

	await screen.findByText(SUCCESS_MESSAGE);
	expect(api.getRequests('POST /deletion-requests')).toMatchObject([
		{ body: { erasesAnonymousText } },
	]);
});

test('a failed request keeps the student signed in', async () => {
	const { api, pressButton } = await startDeletion();
	api.setReply('POST /deletion-requests', failConnection);

	await pressButton('Delete for good');

	await screen.findByText(/can’t reach Hallnote/);
	expect(screen.getByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
});

test('a Prime member is told that the subscription continues', async () => {
	const { pressButton } = await startDeletion({ me: buildMe({ isPrime: true }) });
	await pressButton('Keep my account');

	expect(screen.getByText(/doesn’t cancel Prime/)).toBeOnTheScreen();
});
