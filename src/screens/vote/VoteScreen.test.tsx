import { screen, waitFor } from '@testing-library/react-native';
import { buildMe, buildSuspendedMe } from '../../../test/factories/account';
import { buildFriendShortage, buildPoll, buildQuestion } from '../../../test/factories/votes';
import { createErrorResponse, failConnection, FakeApi, neverRespond } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const poll = buildPoll();
const nextPoll = buildPoll({ question: buildQuestion({ id: 2, textEn: 'Who is next?' }) });

function createApi(state = poll) {
	return new FakeApi()
		.setReply('GET /votes/next', state)
		.setReply('POST /votes', { coins: 5, next: nextPoll });
}

function findButton(name) {
	return screen.findByRole('button', { name });
}

describe('a vote', () => {
	test('names the poll and the chosen friend', async () => {
		const { api, user } = await renderApp({ api: createApi() });

		await user.press(await findButton('Jun'));
		await screen.findByText('Who is next?');

		expect(api.getRequests('POST /votes')).toMatchObject([
			{ body: { pollId: poll.id, targetId: 'id-Jun' } },
		]);
	});

	test('shows the next poll and the balance from its own response', async () => {
		const { api, user } = await renderApp({ api: createApi() });

		await user.press(await findButton('Jun'));

		expect(await screen.findByText('Who is next?')).toBeOnTheScreen();
		expect(await findButton('5 coins')).toBeOnTheScreen();
		expect(api.getRequests('GET /votes/next')).toHaveLength(1);
	});

	test('plays a light haptic before the server responds', async () => {
		const api = createApi().setReply('POST /votes', neverRespond);
		const { services, user } = await renderApp({ api });

		await user.press(await findButton('Jun'));

		expect(services.haptics.playHaptic).toHaveBeenCalledWith('light');
	});

	test('in flight blocks the other options', async () => {
		const api = createApi().setReply('POST /votes', neverRespond);
		const { user } = await renderApp({ api });

		await user.press(await findButton('Jun'));

		await waitFor(() => expect(screen.getByRole('button', { name: 'Haneul' })).toBeDisabled());
	});

	test('that was recorded before its response was lost counts on the retry', async () => {
		const api = createApi().setReply('POST /votes', failConnection);
		const { user } = await renderApp({ api });
		await user.press(await findButton('Jun'));
		await screen.findByText(/can’t reach Hallnote/);
		api.setReply('POST /votes', createErrorResponse(409, 'duplicate_vote'));
		api.setReply('GET /votes/next', nextPoll).setReply('GET /me', buildMe({ coins: 5 }));

		await user.press(await findButton('Jun'));

		expect(await screen.findByText('Your vote was already counted.')).toBeOnTheScreen();
		expect(await screen.findByText('Who is next?')).toBeOnTheScreen();
		expect(await findButton('5 coins')).toBeOnTheScreen();
	});

	test('that was stored before the server failed moves on without a retry', async () => {
		const error = createErrorResponse(503, 'service_unavailable');
		const { api, user } = await renderApp({ api: createApi().setReply('POST /votes', error) });
		const option = await findButton('Jun');
		api.setReply('GET /votes/next', nextPoll);

		await user.press(option);

		expect(await screen.findByText('Who is next?')).toBeOnTheScreen();
	});

	test('for a former friend reloads the options', async () => {
		const api = createApi().setReply('POST /votes', createErrorResponse(403, 'not_friends'));
		const { user } = await renderApp({ api });
		const option = await findButton('Jun');
		api.setReply('GET /votes/next', buildFriendShortage(['Minseo', 'Haneul', 'Dohyun']));

		await user.press(option);

		expect(await screen.findByText('One more friend to go')).toBeOnTheScreen();
	});
});

test.each([
	['Shuffle', 'POST /votes/shuffle'],
	['Skip', 'POST /votes/skip'],
])('%s shows the poll that the server returns', async (label, route) => {
	const { api, user } = await renderApp({ api: createApi().setReply(route, nextPoll) });

	await user.press(await findButton(label));

	expect(await screen.findByText('Who is next?')).toBeOnTheScreen();
	expect(api.getRequests(route)).toMatchObject([{ body: { pollId: poll.id } }]);
});

test('the question is in the language of the interface', async () => {
	await renderApp({
		api: createApi(),
		configureServices: ({ locale }) => locale.getLanguageTags.mockReturnValue(['ko-KR']),
	});

	expect(await screen.findByText(poll.question.textKo)).toBeOnTheScreen();
});

describe('the disclosure', () => {
	const nicknameWarning = 'Even your whole nickname';

	async function chooseFirstFriend() {
		const app = await renderApp({ api: createApi(buildPoll({ hasVotedBefore: false })) });
		await app.user.press(await findButton('Jun'));
		await screen.findByText(nicknameWarning);
		return app;
	}

	test('opens by itself before the first vote, with every way to be identified', async () => {
		const { api } = await chooseFirstFriend();

		expect(screen.getByText(/few friends.*blocks the other/)).toBeOnTheScreen();
		expect(api.getRequests('POST /votes')).toEqual([]);
	});

	test('sends the first vote once it is confirmed', async () => {
		const { api, user } = await chooseFirstFriend();

		await user.press(await findButton('Send my vote'));

		await screen.findByText('Who is next?');
		expect(api.getRequests('POST /votes')).toMatchObject([{ body: { targetId: 'id-Jun' } }]);
	});

	test('drops the first vote when it is closed', async () => {
		const { api, user } = await chooseFirstFriend();

		await user.press(await findButton('Close'));

		expect(await findButton('Jun')).toBeEnabled();
		expect(api.getRequests('POST /votes')).toEqual([]);
	});

	test('opens from the link under the poll', async () => {
		const { user } = await renderApp({ api: createApi() });

		await user.press(await findButton('What will they see about me?'));

		expect(await screen.findByText(nicknameWarning)).toBeOnTheScreen();
	});
});

test('offline, the poll stays visible and takes no vote', async () => {
	const { setOnline } = await renderApp({ api: createApi() });
	await findButton('Jun');

	await setOnline(false);

	expect(screen.getByText(/Voting needs a connection/)).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Jun' })).toBeDisabled();
});

test('a suspended student gets no poll', async () => {
	const { api } = await renderApp({ api: createApi(), me: buildSuspendedMe() });

	expect(await screen.findByText('Voting is paused')).toBeOnTheScreen();
	expect(api.getRequests('GET /votes/next')).toEqual([]);
});

test('a failed load can be retried', async () => {
	const { api, user } = await renderApp({ api: createApi(createErrorResponse(500, 'internal')) });
	const retryButton = await findButton('Try again');
	api.setReply('GET /votes/next', poll);

	await user.press(retryButton);

	expect(await findButton('Jun')).toBeOnTheScreen();
});

test.each([
	[[], 'Start with 4 friends'],
	[['Minseo', 'Jun'], '2 more friends to go'],
])('a student with the friends %j reads "%s"', async (nicknames, expectedTitle) => {
	await renderApp({ api: createApi(buildFriendShortage(nicknames)) });

	expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
