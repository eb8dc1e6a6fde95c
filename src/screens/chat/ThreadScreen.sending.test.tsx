import { screen, waitFor, within } from '@testing-library/react-native';
import { createChatBackend } from '../../../test/chatBackend';
import { buildSuspendedMe } from '../../../test/factories/account';
import { buildUploadedPhoto } from '../../../test/factories/photos';
import { failConnection } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';
import { BLOCKED_TEXT } from '../../../test/stand-ins/socketServer';

async function renderEmptyThread() {
	const backend = createChatBackend();
	const app = await renderApp(backend.threadOptions);
	await screen.findByText('Say hi to Minseo');
	const pressButton = async (name: string) =>
		app.user.press(await screen.findByRole('button', { name }));

	return {
		...backend,
		...app,
		pressButton,
		async sendText(text: string) {
			await app.user.paste(screen.getByLabelText('Message'), text);
			await pressButton('Send');
		},
		async sendPhoto() {
			await pressButton('Add a photo');
			await pressButton('Choose from my photos');
			await pressButton('Send photo');
		},
	};
}

test('a sent text moves from the composer to a sent bubble', async () => {
	const { sendText } = await renderEmptyThread();

	await sendText(' save me a seat ');

	await screen.findByText(/^Sent · /);
	expect(screen.getByRole('button', { name: 'You: save me a seat' })).toBeOnTheScreen();
	expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a message written offline waits and is sent on reconnection', async () => {
	const { sendText, setOnline, store } = await renderEmptyThread();
	await setOnline(false);
	await sendText('save me a seat');
	await screen.findByText('Waiting');

	await setOnline(true);

	await screen.findByText(/^Sent · /);
	expect(store.messages).toMatchObject([{ text: 'save me a seat' }]);
});

test('the offline banner shows when only the socket is down', async () => {
	const { server, threadOptions } = createChatBackend();
	server.isReachable = false;

	await renderApp(threadOptions);

	expect(await screen.findByText(/We’ll send your messages later/)).toBeOnTheScreen();
});

test('a text that the filter refuses returns to the composer for editing', async () => {
	const { pressButton, sendText } = await renderEmptyThread();
	await sendText(BLOCKED_TEXT);
	await screen.findByText(/That has words we don’t allow/);

	await pressButton('Edit');

	expect(screen.getByLabelText('Message')).toHaveDisplayValue(BLOCKED_TEXT);
	expect(await screen.findByText('Say hi to Minseo')).toBeOnTheScreen();
});

test('a failed message is discarded after a confirmation', async () => {
	const { pressButton, sendText, user } = await renderEmptyThread();
	await sendText(BLOCKED_TEXT);

	await pressButton('Discard');
	const dialog = await screen.findByLabelText('Discard this message?');
	await user.press(within(dialog).getByRole('button', { name: 'Discard' }));

	await waitFor(() => expect(screen.queryByText(BLOCKED_TEXT)).not.toBeOnTheScreen());
});

test('the draft stays when the outbox cannot be written', async () => {
	const { sendText, services } = await renderEmptyThread();
	await services.database.executeScript('DROP TABLE outbox');

	await sendText('save me a seat');

	await screen.findByText('Something went wrong. Please try again.');
	expect(screen.getByLabelText('Message')).toHaveDisplayValue('save me a seat');
});

test('a draft over 1,000 characters cannot be sent', async () => {
	const { user } = await renderEmptyThread();

	await user.paste(screen.getByLabelText('Message'), '가'.repeat(1001));

	expect(screen.getByText('That’s 1,001 characters. The limit is 1,000.')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('leaving with a draft asks first', async () => {
	const { pressButton, user } = await renderEmptyThread();
	await user.paste(screen.getByLabelText('Message'), 'save me');

	await pressButton('Back');

	expect(await screen.findByText('Discard your draft?')).toBeOnTheScreen();
});

test('a confirmed photo is uploaded and sent by its path', async () => {
	const { api, sendPhoto, store } = await renderEmptyThread();
	const upload = buildUploadedPhoto();
	api.setReply('POST /uploads', upload);

	await sendPhoto();

	await screen.findByText(/^Sent · /);
	expect(store.messages).toMatchObject([{ text: null, photo: { path: upload.path } }]);
});

test('a failed upload can be retried', async () => {
	const { api, pressButton, sendPhoto } = await renderEmptyThread();
	api.setReply('POST /uploads', failConnection);
	await sendPhoto();
	await screen.findByText(/The photo didn’t upload/);
	api.setReply('POST /uploads', buildUploadedPhoto());

	await pressButton('Try again');

	expect(await screen.findByText(/^Sent · /)).toBeOnTheScreen();
});

test('a former friend’s thread has no composer', async () => {
	const { thread, threadOptions } = createChatBackend();
	thread.isReadOnly = true;

	await renderApp(threadOptions);

	await screen.findByText(/This chat is read-only/);
	expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('leaving asks nothing once the composer and its draft are gone', async () => {
	const { pressButton, server, thread, user } = await renderEmptyThread();
	await user.paste(screen.getByLabelText('Message'), 'save me');
	thread.isReadOnly = true;
	server.publishEvent({ event: 'account:changed' });
	await screen.findByText(/This chat is read-only/);

	await pressButton('Back');

	expect(screen.queryByText(/This chat is read-only/)).not.toBeOnTheScreen();
	expect(screen.queryByText('Discard your draft?')).not.toBeOnTheScreen();
});

test('a suspended student reads without a composer', async () => {
	const { store, thread, threadOptions } = createChatBackend(buildSuspendedMe());
	store.addMessage(thread, { text: 'are you ok?' });

	await renderApp(threadOptions);

	await screen.findByText('are you ok?');
	expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});
