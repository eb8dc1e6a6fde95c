import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildAnswer, buildOwnAsk } from '../../../test/factories/asks';
import { buildPage } from '../../../test/factories/pagination';
import { createErrorResponse, failConnection, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const hintButton = { name: 'Reveal the grade for 20 coins' };

async function renderAnswer({ audience = 'all', ...overrides } = {}) {
	const answer = buildAnswer(overrides);
	const ask = buildOwnAsk({ audience, answerCount: 1 });
	const api = new FakeApi()
		.setReply('GET /asks/{id}', { viewer: 'owner', ask })
		.setReply('GET /asks/{id}/answers', buildPage([answer]))
		.setReply('POST /asks/{id}/answers/read', undefined);
	const app = await renderApp({ api, route: { name: 'AskAnswers', params: { askId: ask.id } } });
	await screen.findByText(answer.text);
	return { ...app, ask, answer };
}

async function confirmAnswerAction(user, actionLabel, confirmLabel) {
	await user.press(screen.getByRole('button', { name: 'Answer options' }));
	await user.press(screen.getByText(actionLabel));
	await user.press(await screen.findByRole('button', { name: confirmLabel }));
}

test('buying a hint shows the grade and the new balance', async () => {
	const { api, user, answer } = await renderAnswer();
	const openedAnswer = { ...answer, hint: { status: 'open', grade: 3 } };
	api.setReply('POST /answers/{id}/hint', { answer: openedAnswer, coins: 7 });

	await user.press(screen.getByRole('button', hintButton));

	expect(await screen.findByText('A friend in grade 3')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: '7 coins' })).toBeOnTheScreen();
});

test('a balance below the price opens the Not enough coins sheet', async () => {
	const { api, user } = await renderAnswer();
	api.setReply('POST /answers/{id}/hint', createErrorResponse(402, 'not_enough_coins'));

	await user.press(screen.getByRole('button', hintButton));

	expect(await screen.findByText('Not enough coins')).toBeOnTheScreen();
});

test('an unavailable hint is not for sale', async () => {
	await renderAnswer({ hint: { status: 'unavailable' } });

	expect(screen.getByText('No hint for this answer')).toBeOnTheScreen();
	expect(screen.queryByRole('button', hintButton)).toBeNull();
});

test('a hint cannot be bought offline', async () => {
	const { setOnline } = await renderAnswer();

	await setOnline(false);

	expect(screen.getByRole('button', hintButton)).toBeDisabled();
});

test('shown answers are marked read', async () => {
	const { api, answer } = await renderAnswer({ isRead: false });

	await waitFor(() =>
		expect(api.getRequests('POST /asks/{id}/answers/read')).toMatchObject([
			{ body: { lastVisibleAt: answer.visibleAt } },
		]),
	);
});

test('the menu of an answer offers Report and never Block', async () => {
	const { user } = await renderAnswer();

	await user.press(screen.getByRole('button', { name: 'Answer options' }));

	expect(screen.getByText('Report')).toBeOnTheScreen();
	expect(screen.queryByText(/block/i)).toBeNull();
});

test.each([
	['all', 'Mute this sender', 'Mute', 'POST /answers/{id}/mute'],
	['selected', 'Remove this answer', 'Remove', 'DELETE /answers/{id}'],
])(
	'for the audience %s, "%s" removes the answer',
	async (audience, action, confirmLabel, route) => {
		const { api, user, answer } = await renderAnswer({ audience });
		api.setReply(route, undefined).setReply('GET /asks/{id}/answers', buildPage([]));

		await confirmAnswerAction(user, action, confirmLabel);

		expect(await screen.findByText('No answers yet')).toBeOnTheScreen();
		expect(api.getRequests(route)).toMatchObject([{ params: { id: answer.id } }]);
	},
);

test('a failed mute shows an error and keeps the answer', async () => {
	const { api, user, answer } = await renderAnswer();
	api.setReply('POST /answers/{id}/mute', failConnection);

	await confirmAnswerAction(user, 'Mute this sender', 'Mute');

	expect(await screen.findByRole('alert')).toBeOnTheScreen();
	expect(screen.getByText(answer.text)).toBeOnTheScreen();
});

test('a pull to refresh updates the answer count', async () => {
	const { api, ask } = await renderAnswer();
	api.setReply('GET /asks/{id}', { viewer: 'owner', ask: { ...ask, answerCount: 2 } });

	fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

	expect(await screen.findByText('2 answers')).toBeOnTheScreen();
});
