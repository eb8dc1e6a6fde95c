import { suspendStudent } from '../../dev/seed/builders';
import { createThread } from '../../dev/seed/chat';
import type { Phone } from '../e2e/support/phone';
import { captureScreen, test } from './support/fixtures';

async function openThread(phone: Phone, { nickname }: { nickname: string }) {
	await phone.openTab('chat');
	await phone.tapButton(new RegExp(`^${nickname}, `));
}

function fillComposer(phone: Phone, text: string) {
	return phone.page.getByRole('textbox', { name: phone.t('chat:composer.label') }).fill(text);
}

async function sendText(phone: Phone, text: string) {
	await fillComposer(phone, text);
	await phone.tapButton(phone.t('chat:composer.send'));
}

test('list', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await phone.openTab('chat');
	await captureScreen(phone);
	await phone.tapButton(phone.t('chat:list.newChat'));
	await captureScreen(phone, 'new chat');
	await phone.tapButton(seed.students.rina.nickname);
	await phone.getByText(phone.t('chat:thread.emptyMessage')).waitFor();
	await captureScreen(phone, 'empty thread');
});

test('empty', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.sora, { forcedStates: { '/friends': 'empty' } });
	await phone.openTab('chat');
	await captureScreen(phone);
	await phone.tapButton(phone.t('chat:list.emptyAction'));
	await captureScreen(phone, 'no friends');
});

test('thread', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await openThread(phone, seed.students.minseo);
	await captureScreen(phone);
	await phone.updateSettings({ isOnline: false });
	await sendText(phone, 'deal, save me a seat');
	await captureScreen(phone, 'waiting');
	await phone.tapButton(phone.t('back'));
	await captureScreen(phone, 'offline list');
	await phone.updateSettings({ isOnline: true });
	await openThread(phone, seed.students.minseo);
	await sendText(phone, 'you are an idiot');
	await phone.getByText(phone.t('edit')).waitFor();
	await captureScreen(phone, 'refused');
	await phone.getByText(/^library at 5/).click({ delay: 700 });
	await captureScreen(phone, 'message menu');
});

test('photo', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna, { forcedStates: { '/uploads': 'error' } });
	await openThread(phone, seed.students.haneul);
	await sendText(phone, 'I would do anything for her');
	await captureScreen(phone);
	await phone.tapButton(phone.t('chat:composer.addPhoto'));
	await phone.pickPhotos(phone.getByText(phone.t('photos:choosePhoto')));
	await phone.getByText(phone.t('chat:composer.sendPhoto')).waitFor();
	await captureScreen(phone, 'confirmation');
	await phone.tapButton(phone.t('chat:composer.sendPhoto'));
	await phone.getByText(phone.t('retry')).waitFor();
	await captureScreen(phone, 'failed upload');
});

test('longest text', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await openThread(phone, seed.students.woojin);
	await sendText(phone, 'ㅋ'.repeat(1000));
	await fillComposer(phone, 'one more thing '.repeat(70));
	await captureScreen(phone);
	await phone.tapButton(phone.t('moreOptions'));
	await captureScreen(phone, 'thread menu');
});

test('read-only', async ({ database, openApp, seed }) => {
	const { yuna, rina } = seed.students;
	const { messageIds } = await createThread(
		database,
		[yuna, rina],
		[
			[rina, 'are you coming on Friday?'],
			[yuna, 'I can’t, sorry'],
			[rina, 'whatever'],
		],
	);
	await database.query('update messages set hidden = true where id = $1', [messageIds[2]]);
	await database.query('delete from friendships where $1 in (user_id, friend_id)', [rina.id]);
	const phone = await openApp(yuna);
	await openThread(phone, rina);
	await captureScreen(phone);
	await database.query(`update users set status = 'deleting' where id = $1`, [rina.id]);
	await phone.tapButton(phone.t('back'));
	await openThread(phone, rina);
	await captureScreen(phone, 'unavailable');
});

test('suspended', async ({ database, openApp, seed }) => {
	await suspendStudent(database, seed.students.yuna);
	const phone = await openApp(seed.students.yuna);
	await openThread(phone, seed.students.minseo);
	await captureScreen(phone);
	await phone.tapButton(phone.t('back'));
	await captureScreen(phone, 'suspended list');
});

for (const state of ['loading', 'error'] as const) {
	test(`list ${state}`, async ({ openApp, seed }) => {
		const phone = await openApp(seed.students.yuna, { forcedStates: { '/threads': state } });
		await phone.openTab('chat');
		await captureScreen(phone);
	});

	test(`thread ${state}`, async ({ openApp, seed }) => {
		const phone = await openApp(seed.students.yuna, {
			forcedStates: { '/threads/*/messages': state, '/friends': state },
		});
		await openThread(phone, seed.students.minseo);
		await captureScreen(phone);
		await phone.tapButton(phone.t('back'));
		await phone.tapButton(phone.t('chat:list.newChat'));
		await captureScreen(phone, `new chat ${state}`);
	});
}
