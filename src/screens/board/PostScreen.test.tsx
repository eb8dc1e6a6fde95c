import { screen, waitFor, within } from '@testing-library/react-native';
import { createDeferred } from '../../../test/deferred';
import {
	buildMe,
	buildModerator,
	buildSchool,
	buildSuspendedMe,
} from '../../../test/factories/account';
import { buildComment, buildPost, createBoardApi } from '../../../test/factories/board';
import { buildPage } from '../../../test/factories/pagination';
import { buildUploadedPhoto } from '../../../test/factories/photos';
import { createErrorResponse, failConnection, neverRespond } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const CREATE_COMMENT = 'POST /posts/{id}/comments';
const removedPost = buildPost({ isAuthor: true, hidden: true, isRemoved: true });
const nicknameOnlyStudent = buildMe({ school: buildSchool({ allowsAnonymousPosts: false }) });

async function openPost({ post = buildPost(), comments = [], me = buildMe() } = {}) {
	const api = createBoardApi(post, comments).setReply(CREATE_COMMENT, ({ body }) =>
		buildComment({ text: body.text }),
	);
	const app = await renderApp({
		api,
		me,
		tab: 'BoardTab',
		route: { name: 'Post', params: { postId: post.id } },
	});
	await screen.findByText(comments[0]?.text ?? 'No comments yet');
	return app;
}

const getCommentInput = () => screen.getByLabelText('Comment');

async function sendComment(user, text) {
	await user.paste(getCommentInput(), text);
	await user.press(await screen.findByRole('button', { name: 'Send comment' }));
}

async function deleteItem(user, menuLabel) {
	await user.press(screen.getByRole('button', { name: menuLabel }));
	await user.press(screen.getByRole('button', { name: 'Delete' }));
	await screen.findByText(/^Delete this/);
	await user.press(screen.getByRole('button', { name: 'Delete' }));
}

test('an anonymous comment shows its pseudonym', async () => {
	await openPost({ comments: [buildComment({ pseudonymNumber: 2 })] });

	expect(screen.getByText('Anonymous 2')).toBeOnTheScreen();
});

test('only a comment that the server labels shows Author', async () => {
	const comments = [
		buildComment({ text: 'Labelled', isAuthor: true, hasAuthorLabel: true, pseudonymNumber: null }),
		buildComment({ text: 'Unlabelled', isAuthor: true }),
	];
	await openPost({ post: buildPost({ isAuthor: true }), comments });

	expect(screen.getAllByText('Author')).toHaveLength(1);
});

test('a photo opens in the viewer at its own position', async () => {
	const { user } = await openPost({
		post: buildPost({ photos: [buildUploadedPhoto(), buildUploadedPhoto()] }),
	});

	await user.press(screen.getByRole('button', { name: 'Photo 2' }));

	expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

test('comments that failed to load can be retried', async () => {
	const post = buildPost();
	const api = createBoardApi(post).setReply(
		'GET /posts/{id}/comments',
		createErrorResponse(503, 'service_unavailable'),
	);
	const { user } = await renderApp({ api, route: { name: 'Post', params: { postId: post.id } } });
	await screen.findByText('Comments didn’t load');

	api.setReply('GET /posts/{id}/comments', buildPage([buildComment({ text: 'Good luck' })]));
	await user.press(screen.getByRole('button', { name: 'Try again' }));

	expect(await screen.findByText('Good luck')).toBeOnTheScreen();
});

test('a comment is anonymous by default', async () => {
	const { api, user } = await openPost();

	await sendComment(user, 'Good luck');

	await waitFor(() =>
		expect(api.getRequests(CREATE_COMMENT)).toMatchObject([
			{ body: { text: 'Good luck', anonymous: true } },
		]),
	);
});

test('a comment is named once the student selects the nickname', async () => {
	const { api, user } = await openPost();

	await user.press(screen.getByRole('radio', { name: 'Mina' }));
	await sendComment(user, 'Good luck');

	await waitFor(() =>
		expect(api.getRequests(CREATE_COMMENT)).toMatchObject([{ body: { anonymous: false } }]),
	);
});

test('a sent comment moves from the composer to the list without a refetch', async () => {
	const { api, user } = await openPost();
	api.setReply('GET /posts/{id}/comments', neverRespond);

	await sendComment(user, 'Good luck');

	expect(await screen.findByText('Good luck')).toBeOnTheScreen();
	expect(getCommentInput()).toHaveDisplayValue('');
});

test('text typed while a comment is being sent is kept', async () => {
	const { api, user } = await openPost();
	const response = createDeferred();
	api
		.setReply(CREATE_COMMENT, () => response.promise)
		.setReply('GET /posts/{id}/comments', neverRespond);
	await sendComment(user, 'Good luck');

	await user.paste(getCommentInput(), 'One more thing');
	response.resolve(buildComment({ text: 'Good luck' }));

	await screen.findByText('Good luck');
	expect(getCommentInput()).toHaveDisplayValue('One more thing');
});

test('a refused comment keeps its draft', async () => {
	const { api, user } = await openPost();
	api.setReply(CREATE_COMMENT, createErrorResponse(422, 'text_blocked', 'text'));

	await sendComment(user, 'Something unkind');

	expect(await screen.findByText(/words we don’t allow/)).toBeOnTheScreen();
	expect(getCommentInput()).toHaveDisplayValue('Something unkind');
});

test('a draft survives the reload that follows a block', async () => {
	const author = { id: 'student-1', nickname: 'Jun', avatarUrl: null };
	const post = buildPost();
	const comments = [buildComment({ author, pseudonymNumber: null })];
	const { api, user } = await openPost({ post, comments });
	api.setReply('PUT /blocks/{id}', undefined);
	api.setReply('GET /posts/{id}', failConnection);
	await user.paste(getCommentInput(), 'Good luck');

	await user.press(screen.getByRole('button', { name: 'Comment options' }));
	await user.press(screen.getByRole('button', { name: 'Block Jun' }));
	await user.press(await screen.findByRole('button', { name: 'Block' }));
	const retryButton = await screen.findByText('Try again');
	api.setReply('GET /posts/{id}', post);
	await user.press(retryButton);

	expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Good luck');
});

test('a retried comment has the same clientId', async () => {
	const { api, user } = await openPost();
	api.setReply(CREATE_COMMENT, failConnection);
	await sendComment(user, 'Good luck');
	await screen.findByText(/can’t reach Hallnote/);

	await user.press(screen.getByRole('button', { name: 'Send comment' }));

	await waitFor(() => expect(api.getRequests(CREATE_COMMENT)).toHaveLength(2));
	const [firstRequest, secondRequest] = api.getRequests(CREATE_COMMENT);
	expect(secondRequest.body).toEqual(firstRequest.body);
});

test('the next comment has a new clientId', async () => {
	const { api, user } = await openPost();
	await sendComment(user, 'Good luck');
	await waitFor(() => expect(getCommentInput()).toHaveDisplayValue(''));

	await sendComment(user, 'You too');

	await waitFor(() => expect(getCommentInput()).toHaveDisplayValue(''));
	const [firstRequest, secondRequest] = api.getRequests(CREATE_COMMENT);
	expect(secondRequest.body.clientId).not.toBe(firstRequest.body.clientId);
});

test('a comment of 501 characters is explained and not sent', async () => {
	const { api, user } = await openPost();

	await sendComment(user, '👍🏽'.repeat(501));

	expect(await screen.findByText('Write 1 to 500 characters.')).toBeOnTheScreen();
	expect(api.getRequests(CREATE_COMMENT)).toEqual([]);
});

test('a nickname-only school offers no anonymous comment', async () => {
	await openPost({ me: nicknameOnlyStudent });

	expect(screen.getByRole('radio', { name: 'Mina' })).toBeChecked();
	expect(screen.queryByRole('radio', { name: 'Anonymous' })).toBeNull();
});

test('a draft stays anonymous when the school turns anonymity off', async () => {
	const { api, user } = await openPost();
	api.setReply(CREATE_COMMENT, createErrorResponse(403, 'anonymous_posts_disabled'));
	api.setReply('GET /me', { ...nicknameOnlyStudent, nickname: 'Refreshed' });

	await sendComment(user, 'A confession');

	expect(await screen.findByRole('radio', { name: 'Refreshed' })).not.toBeChecked();
	expect(screen.getByRole('radio', { name: 'Anonymous' })).toBeChecked();
});

test('leaving with an unsent comment asks first', async () => {
	const { user } = await openPost();
	await user.paste(getCommentInput(), 'Good luck');

	await user.press(screen.getByRole('button', { name: 'Back' }));

	expect(await screen.findByText('Discard your draft?')).toBeOnTheScreen();
});

test('a deleted comment leaves the list', async () => {
	const post = buildPost();
	const comments = [buildComment({ postId: post.id, isAuthor: true })];
	const { api, user } = await openPost({ post, comments });
	api
		.setReply('DELETE /comments/{id}', undefined)
		.setReply('GET /posts/{id}/comments', buildPage([]));

	await deleteItem(user, 'Comment options');

	expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('deleting a post returns to a feed without it', async () => {
	const { api, user } = await openPost({ post: buildPost({ isAuthor: true }) });
	api.setReply('DELETE /posts/{id}', undefined);

	await deleteItem(user, 'Post options');

	expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('a hidden post tells its author so', async () => {
	await openPost({ post: buildPost({ isAuthor: true, hidden: true }) });

	expect(within(screen.getByRole('status')).getByText('Hidden until reviewed')).toBeOnTheScreen();
});

test('a removed post tells its author that the review is over', async () => {
	await openPost({ post: removedPost });

	expect(within(screen.getByRole('alert')).getByText('Removed by a moderator')).toBeOnTheScreen();
});

test('a removed post has no comment composer', async () => {
	await openPost({ post: removedPost });

	expect(screen.queryByLabelText('Comment')).toBeNull();
});

test('a removed comment is labelled as removed', async () => {
	await openPost({ comments: [buildComment({ isAuthor: true, hidden: true, isRemoved: true })] });

	expect(screen.getByText('Removed by a moderator')).toBeOnTheScreen();
});

test.each([
	['moderator', buildModerator()],
	['suspended student', buildSuspendedMe()],
])('a %s gets no comment composer', async (_, me) => {
	await openPost({ me });

	expect(screen.queryByLabelText('Comment')).toBeNull();
});
