import { NavigationContext } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';
import { buildSuspendedMe } from '../../../test/factories/account';
import { buildComment, buildPost } from '../../../test/factories/board';
import { renderInApp } from '../../../test/renderApp';
import { CommentRow } from './CommentRow';
import { PostCard } from './PostCard';

/** Reports the item in `element` with two taps, and returns the parameters of the Report route. */
async function reportItem(element) {
	const navigate = jest.fn();
	const { user } = await renderInApp(
		<NavigationContext value={{ navigate }}>{element}</NavigationContext>,
	);
	await user.press(await screen.findByRole('button', { name: /options/ }));
	await user.press(screen.getByRole('button', { name: 'Report' }));
	await waitFor(() => expect(navigate).toHaveBeenCalledWith('Report', expect.anything()));
	return navigate.mock.lastCall[1];
}

test('the report of an anonymous post has no author to block', async () => {
	const post = buildPost();

	expect(await reportItem(<PostCard post={post} />)).toEqual({
		targetType: 'post',
		targetId: post.id,
	});
});

test('the report of a named comment names its author', async () => {
	const author = { id: 'student-1', nickname: 'Jun' };
	const comment = buildComment({ author: { ...author, avatarUrl: null }, pseudonymNumber: null });

	expect(await reportItem(<CommentRow comment={comment} />)).toEqual({
		targetType: 'comment',
		targetId: comment.id,
		author,
	});
});

test('a suspended student can delete an own post but not edit it', async () => {
	const { user } = await renderInApp(<PostCard post={buildPost({ isAuthor: true })} />, {
		me: buildSuspendedMe(),
	});

	await user.press(await screen.findByRole('button', { name: 'Post options' }));

	expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('the menu of a named post blocks its author', async () => {
	const author = { id: 'student-1', nickname: 'Jun', avatarUrl: null };
	const { api, user } = await renderInApp(<PostCard post={buildPost({ author })} />);
	api.setReply('PUT /blocks/{id}', undefined);

	await user.press(await screen.findByRole('button', { name: 'Post options' }));
	await user.press(screen.getByRole('button', { name: 'Block Jun' }));
	await user.press(await screen.findByRole('button', { name: 'Block' }));

	await screen.findByText('Blocked Jun');
	expect(api.getRequests('PUT /blocks/{id}')).toMatchObject([{ params: { id: author.id } }]);
});

test('the menu of an anonymous post offers no block', async () => {
	const { user } = await renderInApp(<PostCard post={buildPost()} />);

	await user.press(await screen.findByRole('button', { name: 'Post options' }));

	expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen();
	expect(screen.queryByText(/Block/)).toBeNull();
});
