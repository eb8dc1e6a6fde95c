import { fireEvent, screen } from '@testing-library/react-native';
import { buildHints, buildReceivedVote } from '../../../test/factories/inbox';
import { buildPoll } from '../../../test/factories/votes';
import { createErrorResponse, failConnection, FakeApi } from '../../../test/fakeApi';
import { installFakeTimers } from '../../../test/fakeTimers';
import { renderApp } from '../../../test/renderApp';

const classButton = { name: 'Reveal the class for 30 coins' };
const letterButton = { name: 'Reveal one letter for 100 coins' };

function buildVote(hints = {}) {
	return buildReceivedVote({ id: 'vote-1', hints: buildHints(hints) });
}

function buildVoteWithLetters(letters, status = 'locked') {
	return buildVote({ nickname: { status, price: 100, letters } });
}

function renderVote(reply = buildVote()) {
	return renderApp({
		api: new FakeApi().setReply('GET /votes/{id}', reply).setReply('GET /votes/next', buildPoll()),
		route: { name: 'ReceivedVote', params: { voteId: 'vote-1' } },
	});
}

test('the grade shows without a purchase', async () => {
	await renderVote();

	expect(await screen.findByText('Grade 2')).toBeOnTheScreen();
});

test('a withheld grade is marked as unavailable', async () => {
	await renderVote(buildVote({ grade: null }));

	expect(await screen.findByText('Not available for this vote')).toBeOnTheScreen();
});

test('buying the class hint shows the class and the new balance', async () => {
	const { api, user } = await renderVote();
	const vote = buildVote({ class: { status: 'open', price: 30, classNo: 7 } });
	api.setReply('POST /votes/{id}/hints/class', { vote, coins: 15 });

	await user.press(await screen.findByRole('button', classButton));

	expect(await screen.findByText('Class 7')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: '15 coins' })).toBeOnTheScreen();
});

test('a retried letter purchase names the same index', async () => {
	const { api, user } = await renderVote(buildVoteWithLetters(['M']));
	const route = 'POST /votes/{id}/hints/letter';
	api.setReply(route, failConnection);
	await user.press(await screen.findByRole('button', letterButton));
	await screen.findByText(/can’t reach Hallnote/);
	api.setReply(route, { vote: buildVoteWithLetters(['M', 'i']), coins: 0 });

	await user.press(screen.getByRole('button', letterButton));

	await screen.findByLabelText('Letters so far: M, i');
	expect(api.getRequests(route).map(({ body }) => body.letterIndex)).toEqual([1, 1]);
});

test('a double tap cannot buy a second letter', async () => {
	const { api } = await renderVote();
	api.setReply('POST /votes/{id}/hints/letter', { vote: buildVoteWithLetters(['M']), coins: 100 });
	const button = await screen.findByRole('button', letterButton);
	installFakeTimers();

	fireEvent.press(button);
	await screen.findByLabelText('Letters so far: M');

	expect(await screen.findByRole('button', { ...letterButton, busy: false })).toBeDisabled();
});

test('no letter is offered after the last one', async () => {
	await renderVote(buildVoteWithLetters(['J', 'o'], 'open'));

	expect(await screen.findByText('That’s the whole nickname')).toBeOnTheScreen();
	expect(screen.queryByRole('button', letterButton)).not.toBeOnTheScreen();
});

test('an unavailable hint is not offered', async () => {
	await renderVote(buildVote({ class: { status: 'unavailable', price: 30, classNo: null } }));

	await screen.findByText('Not available for this vote');
	expect(screen.queryByRole('button', classButton)).not.toBeOnTheScreen();
});

test('with too few coins, "Vote to earn" leads to the poll', async () => {
	const { api, user } = await renderVote();
	api.setReply('POST /votes/{id}/hints/class', createErrorResponse(402, 'not_enough_coins'));
	await user.press(await screen.findByRole('button', classButton));

	await user.press(await screen.findByRole('button', { name: 'Vote to earn' }));

	expect(await screen.findByRole('button', { name: 'Shuffle' })).toBeOnTheScreen();
});

test('a removed vote says so and cannot be shared', async () => {
	await renderVote(createErrorResponse(404, 'not_found'));

	expect(await screen.findByText('This vote is no longer here')).toBeOnTheScreen();
	expect(screen.queryByText('Share this compliment')).not.toBeOnTheScreen();
});
