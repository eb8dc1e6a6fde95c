import { screen, waitFor } from '@testing-library/react-native';
import { buildOwnAsk } from '../../../test/factories/asks';
import { buildSchoolmate } from '../../../test/factories/friends';
import { buildPage } from '../../../test/factories/pagination';
import { createErrorResponse, failConnection, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const QUESTION = 'Which club suits me?';
const ask = buildOwnAsk();
const friends = ['Jun', 'Minseo'].map((nickname) => buildSchoolmate({ nickname }));

async function renderForm(draft = QUESTION) {
	const api = new FakeApi()
		.setReply('POST /asks', ask)
		.setReply('GET /asks/{id}', { viewer: 'owner', ask })
		.setReply('GET /asks/{id}/answers', buildPage([]))
		.setReply('GET /friends', ({ query }) =>
			buildPage(friends.filter(({ nickname }) => nickname.includes(query.q ?? ''))),
		);
	const { user } = await renderApp({ api, route: { name: 'CreateAsk' } });
	await user.paste(await screen.findByLabelText('Your question'), draft);

	return {
		api,
		user,
		pressButton: (name) => user.press(screen.getByRole('button', { name })),
		selectOption: (name) => user.press(screen.getByRole('radio', { name })),
	};
}

async function findSentBodies(api) {
	await screen.findByText('No answers yet');
	return api.getRequests('POST /asks').map(({ body }) => body);
}

test('a suggested question is sent to all friends in the chosen color', async () => {
	const { api, pressButton, selectOption } = await renderForm('');

	await pressButton('What am I best at?');
	await selectOption('Teal');
	await pressButton('Send to friends');

	expect(await findSentBodies(api)).toMatchObject([
		{ text: 'What am I best at?', color: 'teal', audience: 'all', audienceIds: [] },
	]);
});

test('no suggestion can replace typed text', async () => {
	await renderForm();

	expect(screen.queryByRole('button', { name: 'What am I best at?' })).toBeNull();
});

test('a selected friend stays selected during a search for another', async () => {
	const { api, user, pressButton, selectOption } = await renderForm();
	await selectOption(/Chosen friends/);
	await user.press(await screen.findByRole('checkbox', { name: 'Jun' }));

	await user.paste(screen.getByLabelText('Search your friends'), 'Min');
	await waitFor(() =>
		expect(screen.queryByRole('checkbox', { name: 'Jun' })).not.toBeOnTheScreen(),
	);
	await user.press(screen.getByRole('checkbox', { name: 'Minseo' }));
	await pressButton('Choose 2 friends');
	await pressButton('Send to friends');

	expect(await findSentBodies(api)).toMatchObject([
		{ text: QUESTION, audience: 'selected', audienceIds: friends.map(({ id }) => id) },
	]);
});

test('an audience without friends is not sent', async () => {
	const { api, pressButton, selectOption } = await renderForm();
	await selectOption(/Chosen friends/);
	await screen.findByRole('checkbox', { name: 'Jun' });
	await pressButton('Done');

	await pressButton('Send to friends');

	expect(await screen.findByText('Choose at least one friend.')).toBeOnTheScreen();
	expect(api.getRequests('POST /asks')).toEqual([]);
});

test.each([
	[5, '한'],
	[100, '👩🏽‍🚀'],
])('a question of %i times %s is sent', async (length, grapheme) => {
	const { api, pressButton } = await renderForm(grapheme.repeat(length));

	await pressButton('Send to friends');

	expect(await findSentBodies(api)).toHaveLength(1);
});

test.each([
	[4, '👩🏽‍🚀'],
	[101, '한'],
])('a question of %i times %s shows the length limits', async (length, grapheme) => {
	const { pressButton } = await renderForm(grapheme.repeat(length));

	await pressButton('Send to friends');

	expect(await screen.findByText('Write 5 to 100 characters.')).toBeOnTheScreen();
});

test('pasted line breaks are sent as one space', async () => {
	const { api, pressButton } = await renderForm('Which club\n\nsuits me?');

	await pressButton('Send to friends');

	expect(await findSentBodies(api)).toMatchObject([{ text: QUESTION }]);
});

test('a refusal keeps the draft', async () => {
	const { api, pressButton } = await renderForm();
	api.setReply('POST /asks', createErrorResponse(422, 'text_blocked', 'text'));

	await pressButton('Send to friends');

	await screen.findByRole('alert');
	expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
});

test('a retry after a lost response repeats the request with its clientId', async () => {
	const { api, pressButton } = await renderForm();
	api.setReply('POST /asks', failConnection);
	await pressButton('Send to friends');
	await screen.findByRole('alert');
	api.setReply('POST /asks', ask);

	await pressButton('Send to friends');

	const [firstBody, secondBody] = await findSentBodies(api);
	expect(secondBody).toEqual(firstBody);
});

test('closing with a draft asks first', async () => {
	const { pressButton } = await renderForm();

	await pressButton('Close');

	expect(await screen.findByText('Discard your draft?')).toBeOnTheScreen();
});
