import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { createDeferred } from '../../../test/deferred';
import { buildMe, buildSchool } from '../../../test/factories/account';
import { buildPost, createBoardApi } from '../../../test/factories/board';
import { buildPage } from '../../../test/factories/pagination';
import { buildUploadedPhoto } from '../../../test/factories/photos';
import { createErrorResponse, failConnection, neverRespond } from '../../../test/fakeApi';
import { installFakeTimers } from '../../../test/fakeTimers';
import { renderApp } from '../../../test/renderApp';
import { REQUEST_TIMEOUT_MS } from '../../api/transport';

const savedPost = buildPost({ title: 'Band auditions', body: '', isAuthor: true });

const getTitleInput = () => screen.getByLabelText('Title');
const getButton = (name) => screen.getByRole('button', { name });

/** Opens the form and types the title of `savedPost`. */
async function startDraft(me = buildMe()) {
	const api = createBoardApi()
		.setReply('POST /posts', savedPost)
		.setReply('PUT /posts/{id}', savedPost);
	const app = await renderApp({ api, me, tab: 'BoardTab', route: { name: 'ComposePost' } });
	await app.user.paste(await screen.findByLabelText('Title'), savedPost.title);
	return app;
}

/** Returns the body of the last request to create a post. */
async function publishDraft({ api, user }, buttonLabel = 'Post anonymously') {
	await user.press(getButton(buttonLabel));
	await screen.findByText('No comments yet');
	return api.getRequests('POST /posts').at(-1).body;
}

async function selectDateInNextMonth(user) {
	await user.press(screen.getByRole('radio', { name: 'Event' }));
	await user.press(getButton(/Event date/));
	await user.press(getButton('Next month'));
	await user.press(screen.getByLabelText(/ 15$/));
}

test('a post is anonymous by default', async () => {
	const app = await startDraft();

	expect(await publishDraft(app)).toMatchObject({ title: 'Band auditions', anonymous: true });
});

test('a post is named once the student selects the nickname', async () => {
	const app = await startDraft();

	await app.user.press(screen.getByRole('radio', { name: /Mina/ }));

	expect(await publishDraft(app, 'Post with my nickname')).toMatchObject({ anonymous: false });
});

test('a nickname-only school offers no anonymous post', async () => {
	await startDraft(buildMe({ school: buildSchool({ allowsAnonymousPosts: false }) }));

	expect(screen.getByRole('radio', { name: /Anonymous/ })).toBeDisabled();
	expect(getButton('Post with my nickname')).toBeOnTheScreen();
});

test('the feed has the new post after going back', async () => {
	const app = await startDraft();
	app.api.setReply('GET /posts', buildPage([savedPost]));
	await publishDraft(app);

	await app.user.press(getButton('Back'));

	expect(await screen.findByRole('button', { name: /Band auditions/ })).toBeOnTheScreen();
});

test('an event is sent with the selected date', async () => {
	const app = await startDraft();

	await selectDateInNextMonth(app.user);

	const eventDate = format(addMonths(new Date(), 1), 'yyyy-MM-15');
	expect(await publishDraft(app)).toMatchObject({ category: 'event', eventDate });
});

test('a general post is sent without the date of its earlier category', async () => {
	const app = await startDraft();
	await selectDateInNextMonth(app.user);

	await app.user.press(screen.getByRole('radio', { name: 'General' }));

	expect(await publishDraft(app)).toMatchObject({ category: 'general', eventDate: null });
});

test('text at both length limits is sent', async () => {
	const app = await startDraft();
	const content = { title: '👨‍👩‍👧'.repeat(60), body: '한'.repeat(2000) };

	await app.user.paste(getTitleInput(), content.title);
	await app.user.paste(screen.getByLabelText('Details'), content.body);

	expect(await publishDraft(app)).toMatchObject(content);
});

test.each([
	['Title', '👨‍👩‍👧'.repeat(61), 'Write a title of up to 60 characters.'],
	['Details', '한'.repeat(2001), 'Keep it to 2000 characters.'],
])('%s over its length limit is explained and not sent', async (label, text, expectedMessage) => {
	const { api, user } = await startDraft();
	await user.paste(screen.getByLabelText(label), text);

	await user.press(getButton('Post anonymously'));

	expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
	expect(api.getRequests('POST /posts')).toEqual([]);
});

test('a refusal keeps the draft', async () => {
	const { api, user } = await startDraft();
	api.setReply('POST /posts', createErrorResponse(422, 'text_blocked', 'title'));

	await user.press(getButton('Post anonymously'));

	expect(await screen.findByText(/words we don’t allow/)).toBeOnTheScreen();
	expect(getTitleInput()).toHaveDisplayValue('Band auditions');
});

test('a timeout keeps the draft and its clientId', async () => {
	const app = await startDraft();
	app.api.setReply('POST /posts', neverRespond);
	installFakeTimers();
	fireEvent.press(getButton('Post anonymously'));
	await waitFor(() => expect(app.api.getRequests('POST /posts')).toHaveLength(1));

	await act(async () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));
	await screen.findByText(/took too long/);
	jest.useRealTimers();

	app.api.setReply('POST /posts', savedPost);
	expect(await publishDraft(app)).toEqual(app.api.getRequests('POST /posts')[0].body);
});

test('changes made before a retry are applied to the post of the first attempt', async () => {
	const app = await startDraft();
	await app.user.paste(getTitleInput(), 'Band auditions on Friday');

	await publishDraft(app);

	expect(app.api.getRequests('PUT /posts/{id}')).toMatchObject([
		{ params: { id: savedPost.id }, body: { title: 'Band auditions on Friday' } },
	]);
});

test('an anonymous draft is never applied to a first attempt that was named', async () => {
	const app = await startDraft();
	app.api.setReply('POST /posts', {
		...savedPost,
		author: { id: 'student-1', nickname: 'Mina', avatarUrl: null },
	});
	await app.user.paste(getTitleInput(), 'A confession');

	await publishDraft(app);

	expect(app.api.getRequests('PUT /posts/{id}')).toEqual([]);
});

async function addFailingPhoto({ api, user }) {
	api.setReply('POST /uploads', failConnection);
	await user.press(getButton(/Add photos/));
	await user.press(getButton('Choose from my photos'));
	await screen.findByRole('button', { name: 'Retry uploading Photo 1' });
}

test('a failed photo blocks posting', async () => {
	const app = await startDraft();

	await addFailingPhoto(app);

	expect(getButton('Post anonymously')).toBeDisabled();
});

test('a photo whose retry succeeds is sent with the post', async () => {
	const app = await startDraft();
	const photo = buildUploadedPhoto();
	await addFailingPhoto(app);
	app.api.setReply('POST /uploads', photo);

	await app.user.press(getButton('Retry uploading Photo 1'));
	await waitFor(() => expect(getButton('Post anonymously')).toBeEnabled());

	expect(await publishDraft(app)).toMatchObject({ photoUrls: [photo.path] });
});

test('closing a draft asks first', async () => {
	const { user } = await startDraft();

	await user.press(getButton('Close'));

	expect(await screen.findByText('Discard your draft?')).toBeOnTheScreen();
});

test('a post that is stored after its form was closed leaves the feed on screen', async () => {
	const { api, user } = await startDraft();
	const response = createDeferred();
	api.setReply('POST /posts', () => response.promise);
	await user.press(getButton('Post anonymously'));
	await user.press(getButton('Close'));
	await user.press(await screen.findByRole('button', { name: 'Discard' }));

	response.resolve(savedPost);

	await screen.findByRole('alert');
	expect(screen.getByRole('heading', { name: 'Board' })).toBeOnTheScreen();
});

test('an edit sends the remaining photos with the unchanged text', async () => {
	const post = buildPost({ isAuthor: true, photos: [buildUploadedPhoto(), buildUploadedPhoto()] });
	const api = createBoardApi(post).setReply('PUT /posts/{id}', post);
	const { user } = await renderApp({
		api,
		tab: 'BoardTab',
		route: { name: 'ComposePost', params: { postId: post.id } },
	});

	await user.press(await screen.findByRole('button', { name: 'Remove Photo 1' }));
	await user.press(getButton('Save changes'));

	await screen.findByText('Changes saved');
	expect(api.getRequests('PUT /posts/{id}')[0].body).toEqual({
		category: 'general',
		title: post.title,
		body: post.body,
		eventDate: null,
		photoUrls: [post.photos[1].path],
	});
});
