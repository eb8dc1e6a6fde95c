import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSuspendedMe } from '../../../test/factories/account';
import { buildAnswer, buildFriendAsk, buildOwnAsk } from '../../../test/factories/asks';
import { buildPage } from '../../../test/factories/pagination';
import { createErrorResponse, FakeApi, neverRespond } from '../../../test/fakeApi';
import { installFakeTimers } from '../../../test/fakeTimers';
import { renderApp } from '../../../test/renderApp';
import { REQUEST_TIMEOUT_MS } from '../../api/transport';

const SEND_ROUTE = 'POST /asks/{id}/answers';
const sendButton = { name: 'Send without my name' };

function buildDetail(anonymityLevel = 'blends_in') {
	return { viewer: 'recipient', ask: buildFriendAsk({ id: 'ask-1' }), anonymityLevel };
}

function renderAsk(reply = buildDetail(), options = {}) {
	const api = new FakeApi().setReply('GET /asks/{id}', reply).setReply(SEND_ROUTE, undefined);
	return renderApp({ api, route: { name: 'AnswerAsk', params: { askId: 'ask-1' } }, ...options });
}

async function renderDraft(draft, anonymityLevel) {
	const app = await renderAsk(buildDetail(anonymityLevel));
	await app.user.paste(await screen.findByLabelText('Your answer'), draft);
	return { ...app, pressSend: () => app.user.press(screen.getByRole('button', sendButton)) };
}

test.each([
	['could_tell', 'Haneul could tell it’s you'],
	['might_guess', 'Haneul might guess it’s you'],
	['blends_in', 'You blend in'],
])('the level %s shows before sending', async (level, expectedTitle) => {
	await renderAsk(buildDetail(level));

	expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('at the level could_tell, the answer is sent only after a confirmation', async () => {
	const { api, user, pressSend } = await renderDraft('Kind', 'could_tell');

	await pressSend();
	const confirmButton = await screen.findByRole('button', { name: 'Send anyway' });
	expect(api.getRequests(SEND_ROUTE)).toEqual([]);
	await user.press(confirmButton);

	expect(await screen.findByText('Sent without your name')).toBeOnTheScreen();
});

test.each([
	[1, '한'],
	[300, '👩🏽‍🚀'],
])('an answer of %i times %s is sent', async (length, grapheme) => {
	const text = grapheme.repeat(length);
	const { api, pressSend } = await renderDraft(text);

	await pressSend();

	await screen.findByText('Sent without your name');
	expect(api.getRequests(SEND_ROUTE)).toMatchObject([{ body: { text } }]);
});

test.each([
	['blank', ' \n'],
	['too long', '한'.repeat(301)],
])('an answer that is %s shows the length limits', async (_, text) => {
	const { pressSend } = await renderDraft(text);

	await pressSend();

	expect(await screen.findByText('Write 1 to 300 characters.')).toBeOnTheScreen();
});

test('a refusal keeps the draft', async () => {
	const { api, pressSend } = await renderDraft('Unkind');
	api.setReply(SEND_ROUTE, createErrorResponse(422, 'text_blocked', 'text'));

	await pressSend();

	expect(await screen.findByText(/words we don’t allow/)).toBeOnTheScreen();
	expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Unkind');
});

test('a retry after a timeout sends the same draft and clientId', async () => {
	const { api, pressSend } = await renderDraft('Kind');
	api.setReply(SEND_ROUTE, neverRespond);
	installFakeTimers();
	fireEvent.press(screen.getByRole('button', sendButton));
	await waitFor(() => expect(api.getRequests(SEND_ROUTE)).toHaveLength(1));
	await act(async () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));
	await screen.findByText(/took too long/);
	jest.useRealTimers();
	api.setReply(SEND_ROUTE, undefined);

	await pressSend();

	await screen.findByText('Sent without your name');
	const [firstRequest, secondRequest] = api.getRequests(SEND_ROUTE);
	expect(secondRequest.body).toEqual(firstRequest.body);
});

test('closing with a draft asks first', async () => {
	const { user } = await renderDraft('Kind');

	await user.press(screen.getByRole('button', { name: 'Close' }));

	expect(await screen.findByText('Discard your draft?')).toBeOnTheScreen();
});

test('a suspended student cannot send', async () => {
	await renderAsk(buildDetail(), { me: buildSuspendedMe() });

	expect(await screen.findByRole('button', sendButton)).toBeDisabled();
});

test('a link for another audience is explained', async () => {
	await renderAsk(createErrorResponse(404, 'not_found'));

	expect(await screen.findByText('You can’t open this Ask')).toBeOnTheScreen();
});

test('a link to an own Ask leads to its answers', async () => {
	const answer = buildAnswer();
	const { api, user } = await renderAsk({ viewer: 'owner', ask: buildOwnAsk({ id: 'ask-1' }) });
	api.setReply('GET /asks/{id}/answers', buildPage([answer]));

	await user.press(await screen.findByRole('button', { name: 'See the answers' }));

	expect(await screen.findByText(answer.text)).toBeOnTheScreen();
});
