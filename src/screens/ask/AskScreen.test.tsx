import { screen } from '@testing-library/react-native';
import { buildSuspendedMe } from '../../../test/factories/account';
import { buildFriendAsk, buildOwnAsk } from '../../../test/factories/asks';
import { buildPage } from '../../../test/factories/pagination';
import { FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

function renderAskTab({ friendAsks = [], ownAsks = [], ...options } = {}) {
	const api = new FakeApi()
		.setReply('GET /asks/feed', buildPage(friendAsks))
		.setReply('GET /me/asks', buildPage(ownAsks));
	return renderApp({ api, tab: 'AskTab', ...options });
}

test('an empty feed offers a new Ask', async () => {
	const { user } = await renderAskTab();

	await user.press(await screen.findByRole('button', { name: 'New Ask' }));

	expect(await screen.findByLabelText('Your question')).toBeOnTheScreen();
});

test('a suspended student is offered no new Ask', async () => {
	const ask = buildFriendAsk();
	await renderAskTab({ friendAsks: [ask], me: buildSuspendedMe() });

	await screen.findByText(ask.text);

	expect(screen.queryByRole('button', { name: 'New Ask' })).toBeNull();
});

test('an Ask in the feed can be reported without opening it', async () => {
	const { user } = await renderAskTab({ friendAsks: [buildFriendAsk()] });

	await user.press(await screen.findByRole('button', { name: 'Ask options' }));
	await user.press(screen.getByRole('button', { name: 'Report' }));

	expect(await screen.findByText('Report this Ask')).toBeOnTheScreen();
});

test('My Asks shows the answer count and the unread count', async () => {
	const { user } = await renderAskTab({
		ownAsks: [buildOwnAsk({ answerCount: 4, unreadAnswerCount: 2 })],
	});

	await user.press(await screen.findByRole('tab', { name: /My Asks/ }));

	expect(await screen.findByText('4 answers')).toBeOnTheScreen();
	expect(screen.getByText('2 new')).toBeOnTheScreen();
});

test('the feed marks an Ask as answered after sending', async () => {
	const ask = buildFriendAsk();
	const { api, user } = await renderAskTab({ friendAsks: [ask] });
	api
		.setReply('GET /asks/{id}', { viewer: 'recipient', ask, anonymityLevel: 'blends_in' })
		.setReply('POST /asks/{id}/answers', undefined);
	await user.press(await screen.findByRole('button', { name: 'Write an answer to Haneul' }));
	await user.paste(await screen.findByLabelText('Your answer'), 'Kind');

	await user.press(screen.getByRole('button', { name: 'Send without my name' }));
	await user.press(await screen.findByRole('button', { name: 'Done' }));

	expect(await screen.findByRole('button', { name: 'You answered Haneul' })).toBeOnTheScreen();
});

test('a deleted Ask leaves My Asks', async () => {
	const ask = buildOwnAsk();
	const { api, user } = await renderAskTab({ ownAsks: [ask] });
	api
		.setReply('GET /asks/{id}', { viewer: 'owner', ask })
		.setReply('GET /asks/{id}/answers', buildPage([]))
		.setReply('DELETE /asks/{id}', undefined);
	await user.press(await screen.findByRole('tab', { name: 'My Asks' }));
	await user.press(await screen.findByText(ask.text));

	await user.press(await screen.findByRole('button', { name: 'More options' }));
	await user.press(screen.getByText('Delete this Ask'));
	await user.press(await screen.findByRole('button', { name: 'Delete' }));

	expect(await screen.findByText('Curious what friends think?')).toBeOnTheScreen();
});
