import { createThread } from '../../dev/seed/chat';
import { expect, test as base } from './support/fixtures';
import type { Phone } from './support/phone';

async function openThread(phone: Phone, nickname: string) {
	await phone.openTab('chat');
	await phone.tapButton(new RegExp(`^${nickname}, `));
	await expect(phone.getByText('library at 5?')).toBeVisible();
}

async function sendText(phone: Phone, text: string) {
	await phone.page.getByRole('textbox', { name: 'Message' }).fill(text);
	await phone.tapButton('Send');
}

const test = base.extend<{ phones: Record<'yuna' | 'minseo', Phone> }>({
	/** Two friends, each with their shared thread open. */
	phones: async ({ createStudent, database, openApp }, provide) => {
		const yuna = await createStudent({ nickname: 'Yuna' });
		const minseo = await createStudent({ nickname: 'Minseo', friends: [yuna] });
		await createThread(database, [yuna, minseo], [[minseo, 'library at 5?']]);
		const phones = { yuna: await openApp(yuna), minseo: await openApp(minseo) };
		await openThread(phones.yuna, 'Minseo');
		await openThread(phones.minseo, 'Yuna');
		await provide(phones);
	},
});

test('acceptance 10: a message sent offline waits and is delivered after reconnecting', async ({
	phones,
}) => {
	await phones.yuna.updateSettings({ isOnline: false });

	await sendText(phones.yuna, 'save me a seat');
	await expect(phones.yuna.getByText('Waiting')).toBeVisible();
	await expect(phones.minseo.getByText('save me a seat')).toBeHidden();
	await phones.yuna.updateSettings({ isOnline: true });

	await expect(phones.minseo.getByText('save me a seat')).toHaveCount(1);
	await expect(phones.yuna.getByText(/^Sent · /)).toBeVisible();
});

test('two students chat live', async ({ phones }) => {
	await sendText(phones.yuna, 'which floor?');
	await expect(phones.minseo.getByText('which floor?')).toBeVisible();

	await sendText(phones.minseo, '3층 창가 📚');

	await expect(phones.yuna.getByText('3층 창가 📚')).toBeVisible();
});

test('a waiting message survives a restart and is delivered once', async ({ phones }) => {
	await phones.yuna.updateSettings({ isOnline: false });
	await sendText(phones.yuna, 'save me a seat');
	await expect(phones.yuna.getByText('Waiting')).toBeVisible();

	await phones.yuna.restartApp();
	await phones.yuna.updateSettings({ isOnline: true });

	await expect(phones.minseo.getByText('save me a seat')).toHaveCount(1);
});

test('a cold start offline shows the cached thread under the offline banner', async ({
	phones,
}) => {
	await phones.yuna.updateSettings({ isOnline: false });

	await phones.yuna.restartApp();

	await openThread(phones.yuna, 'Minseo');
	await expect(phones.yuna.getByText('Offline.')).toBeVisible();
});

test('messages that arrived while offline appear after reconnecting', async ({ phones }) => {
	await phones.yuna.updateSettings({ isOnline: false });
	await sendText(phones.minseo, 'make it 6');
	await expect(phones.minseo.getByText(/^Sent · /)).toBeVisible();

	await phones.yuna.updateSettings({ isOnline: true });

	await expect(phones.yuna.getByText('make it 6')).toBeVisible();
});

test('a photo reaches the friend', async ({ phones }) => {
	const download = phones.minseo.page.waitForResponse(/\/uploads\/.+\/thumbnail/);

	await phones.yuna.tapButton('Add a photo');
	await phones.yuna.pickPhotos(phones.yuna.getByText('Choose from my photos'));
	await phones.yuna.tapButton('Send photo');

	await expect(phones.minseo.page.getByRole('button', { name: 'Yuna: Photo' })).toBeVisible();
	expect((await download).status()).toBe(200);
});

test('a text that the filter refuses is kept for editing', async ({ phones }) => {
	await sendText(phones.yuna, 'you are an idiot');

	await phones.yuna.tapButton('Edit');

	await expect(phones.yuna.page.getByRole('textbox', { name: 'Message' })).toHaveValue(
		'you are an idiot',
	);
});

test('a new chat raises the friend’s badge until it is read', async ({
	createStudent,
	openApp,
}) => {
	const yuna = await createStudent({ nickname: 'Yuna' });
	const minseo = await createStudent({ nickname: 'Minseo', friends: [yuna] });
	const [sender, recipient] = [await openApp(yuna), await openApp(minseo)];

	await sender.openTab('chat');
	await sender.tapButton('Start a chat');
	await sender.tapButton('Minseo');
	await sendText(sender, 'library at 5?');
	await expect(recipient.page.getByRole('tab', { name: 'Chat, 1 new' })).toBeVisible();
	await openThread(recipient, 'Yuna');
	await recipient.tapButton('Back');

	await expect(recipient.page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('a block from the thread’s menu closes the chat for both students', async ({ phones }) => {
	await phones.yuna.tapButton('More options');
	await phones.yuna.tapButton('Block Minseo');
	await phones.yuna.tapButton('Block');

	await expect(phones.yuna.getByText('No chats yet')).toBeVisible();
	await expect(phones.minseo.getByText('This chat isn’t available')).toBeVisible();
});
