import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createChatBackend } from '../../../test/chatBackend';
import { renderApp } from '../../../test/renderApp';
import type { Message } from '../../api/messageHistory';
import * as messageBubble from './MessageBubble';

async function renderThread(messageCount: number, backend = createChatBackend()) {
	backend.store.addNumberedMessages(backend.thread, messageCount);
	const app = await renderApp(backend.threadOptions);
	const getReadMarks = () =>
		app.api.getRequests('POST /threads/{id}/read').map(({ body }) => body.sequenceNumber);
	await waitFor(() => expect(getReadMarks()).toEqual([messageCount]));
	return { ...backend, ...app, getReadMarks };
}

/** The list renders only the rows near the viewport, so this reads its data. */
function getListedNumbers() {
	return screen
		.getByTestId('message-list')
		.props.data.map((message: Message) => message.sequenceNumber);
}

function buildDescendingRange(first: number, last: number) {
	return Array.from({ length: first - last + 1 }, (_, index) => first - index);
}

test('a live message appears', async () => {
	const { server, thread } = await renderThread(1);

	server.deliverPeerMessage(thread, 'library at 5?');

	expect(await screen.findByRole('button', { name: 'Minseo: library at 5?' })).toBeOnTheScreen();
});

test('a live message is marked as read', async () => {
	const { getReadMarks, server, thread } = await renderThread(1);

	server.deliverPeerMessage(thread, 'library at 5?');

	await waitFor(() => expect(getReadMarks()).toEqual([1, 2]));
});

test('a message that arrives in the background stays unread', async () => {
	const { getReadMarks, server, thread } = await renderThread(1);
	act(() => focusManager.setFocused(false));

	server.deliverPeerMessage(thread, 'second');
	await screen.findByText('second');
	server.deliverPeerMessage(thread, 'third');
	await screen.findByText('third');
	act(() => focusManager.setFocused(true));

	await waitFor(() => expect(getReadMarks()).toEqual([1, 3]));
});

test('a reconnection fetches only the missed messages', async () => {
	const { api, server, store, thread } = await renderThread(2);

	server.closeConnections(4409);
	store.addNumberedMessages(thread, 2);

	await waitFor(() => expect(getListedNumbers()).toEqual([4, 3, 2, 1]));
	expect(api.getRequests('GET /threads/{id}/messages').at(-1)?.query).toEqual({ after: '2' });
});

test('a gap before a live message is filled', async () => {
	const { server, store, thread } = await renderThread(1);

	store.addNumberedMessages(thread, 1);
	server.deliverPeerMessage(thread, 'third');

	await waitFor(() => expect(getListedNumbers()).toEqual([3, 2, 1]));
});

test('an unread count for an unknown message fetches that message', async () => {
	const { server, store, thread } = await renderThread(1);

	store.addNumberedMessages(thread, 1);
	server.publishUnreadCount(thread);

	expect(await screen.findByText('message 2')).toBeOnTheScreen();
});

test('after more than a page of missed messages, the list restarts without a gap', async () => {
	const { setOnline, store, thread } = await renderThread(2);
	await setOnline(false);
	store.addNumberedMessages(thread, 60);

	await setOnline(true);

	await waitFor(() => expect(getListedNumbers()).toEqual(buildDescendingRange(62, 13)));
});

test('scrolling back loads the older page', async () => {
	await renderThread(70);

	fireEvent(screen.getByTestId('message-list'), 'endReached');

	await waitFor(() => expect(getListedNumbers()).toEqual(buildDescendingRange(70, 1)));
});

test('a cold start offline shows the cached thread', async () => {
	const { restartApp, setOnline } = await renderThread(2);
	await setOnline(false);

	await restartApp();

	expect(await screen.findByText('message 2')).toBeOnTheScreen();
});

function renderLoadedThread(messageCount: number) {
	const backend = createChatBackend();
	backend.api.setReply('GET /threads/{id}/messages', () => ({
		items: [...backend.store.messages].reverse(),
		hasMore: false,
	}));
	return renderThread(messageCount, backend);
}

test('the device stores only the newest 200 messages of a thread', async () => {
	const { restartApp, setOnline } = await renderLoadedThread(300);
	await setOnline(false);

	await restartApp();

	await waitFor(() => expect(getListedNumbers()).toEqual(buildDescendingRange(300, 101)));
});

test('a new message in a 5,000-message thread renders only its own row and the previous one', async () => {
	const renderBubble = jest.spyOn(messageBubble, 'MessageBubble');
	const { getReadMarks, server, thread } = await renderLoadedThread(5000);
	renderBubble.mockClear();

	server.deliverPeerMessage(thread, 'library at 5?');

	// The read mark renders the screen again, so the count includes it.
	await waitFor(() => expect(getReadMarks()).toEqual([5000, 5001]));
	expect(getListedNumbers()).toHaveLength(5001);
	expect(renderBubble.mock.calls.map(([{ item }]) => item.text)).toEqual([
		'library at 5?',
		'message 5000',
	]);
});
