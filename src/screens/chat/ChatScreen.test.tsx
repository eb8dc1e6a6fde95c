import { FlashList } from '@shopify/flash-list';
import { screen, waitFor } from '@testing-library/react-native';
import { createChatBackend } from '../../../test/chatBackend';
import { buildBadges } from '../../../test/factories/account';
import { buildSchoolmate } from '../../../test/factories/friends';
import { buildPage } from '../../../test/factories/pagination';
import { createErrorResponse } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

async function renderThreadList() {
	const backend = createChatBackend();
	const otherThread = backend.store.addThread('Dohyun');
	backend.store.addMessage(backend.thread, { text: 'library at 5?' });
	backend.store.addMessage(otherThread, { text: 'see you', senderId: backend.me.id });
	const app = await renderApp({ ...backend.deviceOptions, tab: 'ChatTab' });
	await screen.findByText('library at 5?');
	return { ...backend, ...app, otherThread };
}

test('a row shows the last message and the unread count', async () => {
	await renderThreadList();

	expect(
		screen.getByRole('button', { name: /^Minseo, 1 unread, library at 5\?/ }),
	).toBeOnTheScreen();
});

test('a row marks a last message that the student sent', async () => {
	await renderThreadList();

	expect(screen.getByRole('button', { name: /^Dohyun, You: see you/ })).toBeOnTheScreen();
});

test('a new message moves its thread to the top', async () => {
	const { otherThread, server } = await renderThreadList();

	server.deliverPeerMessage(otherThread, 'running late');

	await screen.findByRole('button', { name: /^Dohyun, 1 unread, running late/ });
	// FlashList positions its cells absolutely, so the tree's order is not the visual one.
	expect(screen.UNSAFE_getByType(FlashList).props.data[0].id).toBe(otherThread.id);
});

test('the first message of a thread adds it to the list', async () => {
	const { server, store } = await renderThreadList();

	server.deliverPeerMessage(store.addThread('Haneul'), 'hi!');

	expect(await screen.findByRole('button', { name: /^Haneul, 1 unread, hi!/ })).toBeOnTheScreen();
});

test('a new message updates the tab badge', async () => {
	const { api, server, thread } = await renderThreadList();
	api.setReply('GET /badges', buildBadges({ unreadMessageCount: 2 }));

	server.deliverPeerMessage(thread, 'or 6?');

	expect(await screen.findByLabelText('Chat, 2 new')).toBeOnTheScreen();
});

test('a hidden message leaves the preview', async () => {
	const { server, store } = await renderThreadList();
	const [message] = store.messages;

	store.hideMessage(message);
	server.publishEvent({ event: 'message:hidden', data: message });

	expect(await screen.findByText('This message is hidden')).toBeOnTheScreen();
});

test('a listed thread that no longer exists opens as unavailable', async () => {
	const { api, user } = await renderThreadList();
	api.setReply('GET /threads/{id}', createErrorResponse(404, 'not_found'));

	await user.press(screen.getByText('library at 5?'));

	expect(await screen.findByText('This chat isn’t available')).toBeOnTheScreen();
});

test('the empty state leads to a thread with a chosen friend', async () => {
	const { api, deviceOptions, thread } = createChatBackend();
	api.setReply('GET /friends', buildPage([buildSchoolmate(thread.peer)]));
	const { user } = await renderApp({ ...deviceOptions, tab: 'ChatTab' });

	await user.press(await screen.findByRole('button', { name: 'Start a chat' }));
	await user.press(await screen.findByRole('button', { name: 'Minseo' }));

	expect(await screen.findByText('Say hi to Minseo')).toBeOnTheScreen();
});

test('the friend search accepts no more characters than the server does', async () => {
	await renderApp({ route: { name: 'NewChat' } });

	expect(await screen.findByRole('searchbox')).toHaveProp('maxLength', 60);
});

test('a thread whose first message is waiting is listed', async () => {
	const { server, threadOptions } = createChatBackend();
	server.isReachable = false;
	const { user } = await renderApp({ ...threadOptions, tab: 'ChatTab' });
	await user.paste(await screen.findByLabelText('Message'), 'hi!');
	await user.press(screen.getByRole('button', { name: 'Send' }));

	await user.press(screen.getByRole('button', { name: 'Back' }));

	await waitFor(() =>
		expect(screen.getByRole('button', { name: 'Minseo, You: hi!, Waiting' })).toBeOnTheScreen(),
	);
});
