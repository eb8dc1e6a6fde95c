import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { buildModerator, buildSuspendedMe } from '../../../test/factories/account';
import { buildPost, createBoardApi } from '../../../test/factories/board';
import { buildPage } from '../../../test/factories/pagination';
import { createErrorResponse, neverRespond } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';
import { formatLocalDate } from '../../utils/calendar';

const post = buildPost({ likeCount: 3 });

function buildUpcomingDate(title: string, dayOffset: number) {
	const eventDate = formatLocalDate(addDays(new Date(), dayOffset));
	return { postId: title, category: 'exam' as const, title, eventDate };
}

test('a category filter shows the posts of that category', async () => {
	const api = createBoardApi().setReply('GET /posts', ({ query }) =>
		buildPage([buildPost({ title: `About ${query.category}` })]),
	);
	const { user } = await renderApp({ api, tab: 'BoardTab' });

	await user.press(await screen.findByRole('radio', { name: 'Exam' }));

	expect(await screen.findByText('About exam')).toBeOnTheScreen();
});

test('My posts shows the posts of the student', async () => {
	const api = createBoardApi().setReply(
		'GET /posts/mine',
		buildPage([buildPost({ title: 'My notes' })]),
	);
	const { user } = await renderApp({ api, tab: 'BoardTab' });

	await user.press(await screen.findByRole('radio', { name: 'My posts' }));

	expect(await screen.findByText('My notes')).toBeOnTheScreen();
});

test('only dates that have not passed show above the feed', async () => {
	const items = [buildUpcomingDate('Spelling quiz', -1), buildUpcomingDate('Math midterm', 3)];
	await renderApp({
		api: createBoardApi().setReply('GET /posts/upcoming', { items }),
		tab: 'BoardTab',
	});

	expect(await screen.findByText('In 3 days')).toBeOnTheScreen();
	expect(screen.queryByText('Spelling quiz')).toBeNull();
});

test('a feed that failed to load can be retried', async () => {
	const api = createBoardApi().setReply(
		'GET /posts',
		createErrorResponse(503, 'service_unavailable'),
	);
	const { user } = await renderApp({ api, tab: 'BoardTab' });
	const retryButton = await screen.findByRole('button', { name: 'Try again' });

	api.setReply('GET /posts', buildPage([post]));
	await user.press(retryButton);

	expect(await screen.findByText(post.title)).toBeOnTheScreen();
});

test('pressing the Board tab loads new posts', async () => {
	const { api, user } = await renderApp({ api: createBoardApi(post), tab: 'BoardTab' });
	await screen.findByText(post.title);
	api.setReply('GET /posts', buildPage([buildPost({ title: 'Fire drill at noon' }), post]));

	await user.press(screen.getByLabelText(/^Board/));

	expect(await screen.findByText('Fire drill at noon')).toBeOnTheScreen();
});

test('a listed post opens offline', async () => {
	const { user, setOnline } = await renderApp({ api: createBoardApi(post), tab: 'BoardTab' });
	const card = await screen.findByText(post.title);

	await setOnline(false);
	await user.press(card);

	expect(await screen.findByRole('heading', { name: post.title })).toBeOnTheScreen();
});

test('a post that turns out to be gone leaves the feed', async () => {
	const api = createBoardApi(post).setReply(
		'GET /posts/{id}',
		createErrorResponse(404, 'not_found'),
	);
	const { user } = await renderApp({ api, tab: 'BoardTab' });
	await user.press(await screen.findByText(post.title));
	await screen.findByText('This post isn’t available');

	await user.press(screen.getByRole('button', { name: 'Close' }));

	expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('a like shows before the server responds', async () => {
	const api = createBoardApi(post).setReply('PUT /posts/{id}/like', neverRespond);
	const { user } = await renderApp({ api, tab: 'BoardTab' });

	await user.press(await screen.findByRole('checkbox', { name: 'Like, 3 likes' }));

	expect(await screen.findByRole('checkbox', { name: 'Like, 4 likes' })).toBeChecked();
});

test('a confirmed like shows the count of the server', async () => {
	const api = createBoardApi(post).setReply('PUT /posts/{id}/like', {
		isLiked: true,
		likeCount: 9,
	});
	const { user } = await renderApp({ api, tab: 'BoardTab' });

	await user.press(await screen.findByRole('checkbox', { name: 'Like, 3 likes' }));

	expect(await screen.findByRole('checkbox', { name: 'Like, 9 likes' })).toBeChecked();
});

test('a refused like is reverted and explained', async () => {
	const api = createBoardApi(post).setReply(
		'PUT /posts/{id}/like',
		createErrorResponse(503, 'service_unavailable'),
	);
	const { user } = await renderApp({ api, tab: 'BoardTab' });

	await user.press(await screen.findByRole('checkbox', { name: 'Like, 3 likes' }));

	expect(await screen.findByText(/Hallnote is busy/)).toBeOnTheScreen();
	expect(screen.getByRole('checkbox', { name: 'Like, 3 likes' })).not.toBeChecked();
});

test.each([
	['moderator', buildModerator()],
	['suspended student', buildSuspendedMe()],
])('the feed is read-only for a %s', async (_, me) => {
	await renderApp({ api: createBoardApi(post), me, tab: 'BoardTab' });

	expect(await screen.findByRole('checkbox', { name: 'Like, 3 likes' })).toBeDisabled();
	expect(screen.queryByRole('button', { name: 'Write' })).toBeNull();
});

test('search shows the results for the typed words', async () => {
	const api = createBoardApi().setReply('GET /posts/search', ({ query }) =>
		buildPage([buildPost({ title: `Result for ${query.q}` })]),
	);
	const { user } = await renderApp({ api, tab: 'BoardTab' });
	await user.press(await screen.findByRole('button', { name: 'Search posts' }));

	await user.paste(await screen.findByPlaceholderText('Search posts'), ' math ');

	expect(await screen.findByText('Result for math')).toBeOnTheScreen();
});

test('search text of 61 characters is explained and not sent', async () => {
	const { api, user } = await renderApp({ api: createBoardApi(), route: { name: 'BoardSearch' } });

	await user.paste(await screen.findByPlaceholderText('Search posts'), '한'.repeat(61));

	expect(await screen.findByText('Search with up to 60 characters.')).toBeOnTheScreen();
	expect(api.getRequests('GET /posts/search')).toEqual([]);
});
