import { screen, waitFor } from '@testing-library/react-native';
import { createChatBackend } from '../../../test/chatBackend';
import { renderApp } from '../../../test/renderApp';

const TEXT = 'a private remark';

async function renderThread() {
	const backend = createChatBackend();
	const message = backend.store.addMessage(backend.thread, { text: TEXT });
	backend.store.addMessage(backend.thread, { text: 'my reply', senderId: backend.me.id });
	const app = await renderApp({ ...backend.threadOptions, tab: 'ChatTab' });
	await screen.findByText(TEXT);
	const readStoredCache = async () =>
		JSON.stringify(await app.services.database.selectRows('SELECT data FROM cached_queries'));
	return { ...backend, ...app, message, readStoredCache };
}

test('the menu quotes the selected message', async () => {
	const { user } = await renderThread();

	await user.longPress(screen.getByText(TEXT));

	expect(screen.getByText(`“${TEXT}”`)).toBeOnTheScreen();
});

test('a long press offers to copy the text', async () => {
	const { services, user } = await renderThread();

	await user.longPress(screen.getByText(TEXT));
	await user.press(screen.getByRole('button', { name: 'Copy text' }));

	await screen.findByText('Copied');
	expect(services.clipboard.copyText).toHaveBeenCalledWith(TEXT);
});

test('a message reported by a long press leaves the device', async () => {
	const { api, message, readStoredCache, user } = await renderThread();
	api.setReply('POST /reports', { isTakedown: false });

	await user.longPress(screen.getByText(TEXT));
	await user.press(screen.getByRole('button', { name: 'Report message' }));
	await user.press(await screen.findByRole('radio', { name: 'Bullying or hate' }));
	await user.press(screen.getByRole('button', { name: 'Send report' }));

	await waitFor(async () => expect(await readStoredCache()).not.toContain(TEXT));
	expect(api.getRequests('POST /reports')).toMatchObject([
		{ body: { targetType: 'message', targetId: message.id } },
	]);
});

test('the student’s own message cannot be reported', async () => {
	const { user } = await renderThread();

	await user.longPress(screen.getByText('my reply'));

	expect(screen.getByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Report message' })).not.toBeOnTheScreen();
});

test('message:hidden replaces the text', async () => {
	const { message, server, store } = await renderThread();

	store.hideMessage(message);
	server.publishEvent({ event: 'message:hidden', data: message });

	await screen.findByText('This message is hidden');
	expect(screen.queryByText(TEXT)).not.toBeOnTheScreen();
});

test('a message hidden while offline leaves the device although its thread is closed', async () => {
	const { message, readStoredCache, setOnline, store, user } = await renderThread();
	await user.press(screen.getByRole('button', { name: 'Back' }));
	await setOnline(false);
	store.hideMessage(message);
	expect(await readStoredCache()).toContain(TEXT);

	await setOnline(true);

	await waitFor(async () => expect(await readStoredCache()).not.toContain(TEXT));
});

test('a message restored while offline shows again', async () => {
	const { message, server, setOnline, store } = await renderThread();
	store.hideMessage(message);
	server.publishEvent({ event: 'message:hidden', data: message });
	await screen.findByText('This message is hidden');
	await setOnline(false);
	Object.assign(message, { text: TEXT, isHidden: false });

	await setOnline(true);

	expect(await screen.findByText(TEXT)).toBeOnTheScreen();
});

test('a thread that the server no longer shows leaves the screen and the device', async () => {
	const { readStoredCache, server, store } = await renderThread();

	store.threads = [];
	server.publishEvent({ event: 'account:changed' });

	await screen.findByText('This chat isn’t available');
	await waitFor(async () => expect(await readStoredCache()).not.toContain(TEXT));
});

test('a closed thread leaves the device when its peer blocks the student', async () => {
	const { readStoredCache, server, store, user } = await renderThread();
	await user.press(screen.getByRole('button', { name: 'Back' }));
	expect(await readStoredCache()).toContain(TEXT);

	store.threads = [];
	server.publishEvent({ event: 'account:changed' });

	await screen.findByText('No chats yet');
	await waitFor(async () => expect(await readStoredCache()).not.toContain(TEXT));
});

test('a closed thread stays on the device while the list contains it', async () => {
	const { readStoredCache, server, store, user } = await renderThread();
	await user.press(screen.getByRole('button', { name: 'Back' }));

	store.addMessage(store.addThread('Haneul'), { text: 'hi!' });
	server.publishEvent({ event: 'account:changed' });

	await screen.findByText('hi!');
	expect(await readStoredCache()).toContain(TEXT);
});
