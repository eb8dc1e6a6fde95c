import { randomUUID } from 'node:crypto';
import { createAnswer, createAsk } from '../../dev/seed/asks';
import { openOwnAsks } from '../e2e/support/askSteps';
import { captureScreen, test } from './support/fixtures';

const LONGEST_QUESTION = '졸업하기 전에 우리 반 친구들이랑 꼭 해 보면 좋을 일을 알려 줘! '
	.repeat(3)
	.slice(0, 100);
const LONGEST_ANSWER = 'You always make room for one more at the lunch table. '
	.repeat(6)
	.slice(0, 300);

async function openNewestOwnAsk(phone) {
	await openOwnAsks(phone);
	await phone.getByText(phone.t('ask:audience.all')).first().click();
}

async function openMutedScreen(phone) {
	await phone.tapButton(phone.t('moreOptions'));
	await phone.tapButton(phone.t('ask:answers.muted'));
	await phone.getByText(phone.t('safety:muted.words.label')).waitFor();
}

test('lists', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await phone.openTab('ask');
	await captureScreen(phone, 'feed');
	await openOwnAsks(phone);
	await captureScreen(phone, 'own asks');
	await phone.updateSettings({ isOnline: false });
	await captureScreen(phone, 'own asks offline');
});

test('empty lists', async ({ openApp, createStudent }) => {
	const phone = await openApp(await createStudent());
	await phone.openTab('ask');
	await captureScreen(phone, 'feed empty');
	await openOwnAsks(phone);
	await captureScreen(phone, 'own asks empty');
});

for (const state of ['loading', 'error']) {
	test(state, async ({ openApp, seed }) => {
		const phone = await openApp(seed.students.yuna, { forcedStates: { '/asks/*': state } });
		await phone.openTab('ask');
		await captureScreen(phone, `feed ${state}`);
		await openNewestOwnAsk(phone);
		await captureScreen(phone, `answers ${state}`);
		await phone.openLink(`/links/ask/${randomUUID()}`);
		await captureScreen(phone, `answer form ${state}`);
	});
}

test('suspended', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.taeho);
	await phone.openTab('ask');
	await captureScreen(phone, 'feed suspended');
	await phone.tapButton(phone.t('ask:feed.answerLabel', { nickname: 'Haneul' }));
	await captureScreen(phone, 'answer form suspended');
});

test('create', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await phone.openTab('ask');
	await phone.tapButton(phone.t('ask:create.title'));
	await captureScreen(phone);

	await phone.page.getByRole('radio', { name: phone.t('ask:audience.selected') }).click();
	for (const name of ['Dohyun', 'Haneul', 'Minseo']) {
		await phone.page.getByRole('checkbox', { name }).click();
	}
	await captureScreen(phone, 'create with picker');

	await phone.tapButton(phone.t('ask:picker.done', { count: 3 }));
	await phone.page.getByRole('textbox').fill('you are an idiot');
	await phone.tapButton(phone.t('ask:create.submit'));
	await captureScreen(phone, 'create refused');

	await phone.page.getByRole('textbox').fill(phone.t('ask:create.suggestions.song'));
	await phone.tapButton(phone.t('ask:create.submit'));
	await captureScreen(phone, 'answers empty');
});

test('answer form', async ({ openApp, seed }) => {
	const { yuna, haneul, woojin, jiwoo } = seed.students;
	const phone = await openApp(yuna);
	await phone.openTab('ask');
	for (const [{ nickname }, level] of [
		[woojin, 'might guess'],
		[jiwoo, 'could tell'],
	]) {
		await phone.tapButton(phone.t('ask:feed.answerLabel', { nickname }));
		await captureScreen(phone, `answer form ${level}`);
		await phone.tapButton(phone.t('close'));
	}

	await phone.tapButton(phone.t('ask:feed.answerLabel', { nickname: haneul.nickname }));
	await phone.page
		.getByRole('textbox')
		.fill('Quiet at first, and then the funniest person in our row.');
	await captureScreen(phone);
	await phone.tapButton(phone.t('ask:answer.submit'));
	await captureScreen(phone, 'answer sent');
});

test('links', async ({ openApp, seed, database }) => {
	const { id } = await createAsk(database, seed.students.yuna);
	const phone = await openApp(seed.students.yuna, { link: `/links/ask/${id}` });
	await captureScreen(phone, 'link to own ask');
	await phone.openLink(`/links/ask/${randomUUID()}`);
	await captureScreen(phone, 'link unavailable');
});

test('answers', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await openNewestOwnAsk(phone);
	await phone.page
		.getByRole('button', { name: phone.t('ask:hint.buy', { price: 20 }) })
		.first()
		.click();
	await captureScreen(phone);
	await phone.tapButton(phone.t('ask:answers.share'));
	await captureScreen(phone, 'share ask');
});

test('answers with Prime', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.minseo);
	await openNewestOwnAsk(phone);
	await captureScreen(phone);
});

test('answers with the longest text and no hint', async ({ openApp, seed, database }) => {
	const { woojin, yuna } = seed.students;
	const ask = await createAsk(database, woojin, { text: LONGEST_QUESTION });
	await createAnswer(database, ask, yuna, { text: LONGEST_ANSWER });
	await database.query('update answers set author_grade = null where ask_id = $1', [ask.id]);
	const phone = await openApp(woojin);
	await openNewestOwnAsk(phone);
	await captureScreen(phone);
	await phone.tapButton(phone.t('ask:answers.share'));
	await captureScreen(phone, 'share ask with the longest text');
});

test('share vote', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await phone.openTab('inbox');
	await phone.page
		.getByRole('button', { name: phone.t('inbox:unread') })
		.first()
		.click();
	await phone.tapButton(phone.t('inbox:vote.share'));
	await captureScreen(phone);
});

test('muted', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await openNewestOwnAsk(phone);
	await phone.page
		.getByRole('button', { name: phone.t('ask:answers.answerOptions') })
		.first()
		.click();
	await captureScreen(phone, 'mute menu');
	await phone.getByText(phone.t('ask:removal.mute.action')).click();
	await phone.page.getByRole('alertdialog').waitFor();
	await captureScreen(phone, 'mute dialog');
	await phone.tapButton(phone.t('ask:removal.mute.confirm'));

	await openMutedScreen(phone);
	for (const word of ['height', '성적']) {
		await phone.page.getByRole('textbox').fill(word);
		await phone.tapButton(phone.t('safety:muted.words.add'));
		await phone.getByText(word).waitFor();
	}
	await captureScreen(phone, 'muted words');
	await phone.page.getByRole('tab', { name: phone.t('safety:muted.senders.title') }).click();
	await captureScreen(phone, 'muted senders');
});

test('muted, empty', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await openNewestOwnAsk(phone);
	await openMutedScreen(phone);
	await captureScreen(phone, 'muted words empty');
	await phone.page.getByRole('tab', { name: phone.t('safety:muted.senders.title') }).click();
	await captureScreen(phone, 'muted senders empty');
});

test('muted, not loaded', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna, {
		forcedStates: { '/mutes/words': 'loading', '/mutes/senders': 'error' },
	});
	await openNewestOwnAsk(phone);
	await openMutedScreen(phone);
	await captureScreen(phone, 'muted words loading');
	await phone.page.getByRole('tab', { name: phone.t('safety:muted.senders.title') }).click();
	await captureScreen(phone, 'muted senders error');
});
