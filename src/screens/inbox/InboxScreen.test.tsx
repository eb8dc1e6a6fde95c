import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { buildBadges } from '../../../test/factories/account';
import { buildReceivedVote } from '../../../test/factories/inbox';
import { buildPage } from '../../../test/factories/pagination';
import { buildQuestion } from '../../../test/factories/votes';
import { FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const rowName = /^Who has the best playlists\? A girl · \d+ min ago$/;

function createApi(votes, summary = { voteCount: votes.length, topQuestion: null }) {
	return new FakeApi()
		.setReply('GET /inbox', buildPage(votes))
		.setReply('GET /inbox/summary', summary);
}

function renderInbox(api) {
	return renderApp({ api, tab: 'InboxTab' });
}

test('a row shows the question, the gender and the time', async () => {
	await renderInbox(createApi([buildReceivedVote()]));

	expect(await screen.findByRole('button', { name: rowName })).toBeOnTheScreen();
});

test('a vote older than a day is listed under Earlier', async () => {
	await renderInbox(
		createApi([buildReceivedVote({ visibleAt: subDays(Date.now(), 2).toISOString() })]),
	);

	expect(await screen.findByRole('heading', { name: 'Earlier' })).toBeOnTheScreen();
	expect(screen.queryByRole('heading', { name: 'New' })).not.toBeOnTheScreen();
});

test('the summary shows the count and the top question of the week', async () => {
	const topQuestion = buildQuestion({ textEn: 'Who makes any class fun?' });

	await renderInbox(createApi([buildReceivedVote()], { voteCount: 14, topQuestion }));

	expect(await screen.findByText('14 votes for you')).toBeOnTheScreen();
	expect(screen.getByText('Most of all: Who makes any class fun?')).toBeOnTheScreen();
});

test('an empty Inbox suggests adding friends', async () => {
	await renderInbox(createApi([]));

	expect(await screen.findByRole('button', { name: 'Add friends' })).toBeOnTheScreen();
});

test('an opened vote is no longer unread in the list', async () => {
	const vote = buildReceivedVote({ isRead: false });
	const { user } = await renderInbox(
		createApi([vote]).setReply('POST /votes/{id}/read', undefined),
	);

	await user.press(await screen.findByRole('button', { name: /^Unread/ }));
	await user.press(await screen.findByRole('button', { name: 'Back' }));

	expect(await screen.findByRole('button', { name: rowName })).toBeOnTheScreen();
});

test('many unread votes can be marked read at once', async () => {
	const vote = buildReceivedVote({ isRead: false });
	const api = createApi([vote])
		.setReply('GET /badges', buildBadges({ unreadVoteCount: 9 }))
		.setReply('POST /inbox/read', () => {
			api.setReply('GET /inbox', buildPage([{ ...vote, isRead: true }]));
			api.setReply('GET /badges', buildBadges());
		});
	const { user } = await renderInbox(api);

	await user.press(await screen.findByRole('button', { name: 'Mark all 9 as read' }));

	expect(await screen.findByRole('button', { name: rowName })).toBeOnTheScreen();
	await waitFor(() => expect(screen.queryByText(/Mark all/)).not.toBeOnTheScreen());
});

test('a listed vote opens offline, with its purchases disabled', async () => {
	const { user, setOnline } = await renderInbox(createApi([buildReceivedVote()]));
	const row = await screen.findByRole('button', { name: rowName });
	await setOnline(false);

	await user.press(row);

	expect(await screen.findByRole('button', { name: /Reveal the class/ })).toBeDisabled();
});
