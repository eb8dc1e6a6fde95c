import { createVote } from '../../dev/seed/votes';
import { captureScreen, test } from './support/fixtures';

async function openNewestVote(phone) {
	await phone.openTab('inbox');
	await phone.page
		.getByRole('button', { name: phone.t('inbox:unread') })
		.first()
		.click();
}

test('list', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await phone.openTab('inbox');
	await captureScreen(phone);
});

test('list with many unread, offline', async ({ openApp, seed, database }) => {
	await database.query('update votes set is_read = false');
	const phone = await openApp(seed.students.yuna);
	await phone.openTab('inbox');
	await phone.getByText(phone.t('inbox:sections.recent')).waitFor();
	await phone.updateSettings({ isOnline: false });
	await captureScreen(phone);
});

test('vote', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await openNewestVote(phone);
	await captureScreen(phone);

	await phone.tapButton(phone.t('inbox:hints.class.buy', { price: 30 }));
	await phone.tapButton(phone.t('inbox:hints.nickname.buy', { price: 100 }));
	await captureScreen(phone, 'vote with hints');

	await phone.tapButton(phone.t('inbox:hints.nickname.buy', { price: 100 }));
	await captureScreen(phone, 'vote with too few coins');
});

test('vote with the whole nickname and no grade', async ({ openApp, seed, database }) => {
	const { woojin, rina } = seed.students;
	const { id } = await createVote(database, woojin, rina, { questionId: 60 });
	await database.query(
		'update votes set voter_grade = null, letter_reveal_count = 12 where id = $1',
		[id],
	);
	const phone = await openApp(rina);
	await openNewestVote(phone);
	await captureScreen(phone);
});

test('removed vote', async ({ openApp, seed, database }) => {
	const phone = await openApp(seed.students.yuna);
	await phone.openTab('inbox');
	await phone.getByText(phone.t('inbox:sections.recent')).waitFor();
	await database.query('delete from votes');
	await openNewestVote(phone);
	await captureScreen(phone);
});

for (const [name, studentKey] of [
	['empty', 'sora'],
	['suspended', 'taeho'],
]) {
	test(name, async ({ openApp, seed }) => {
		const phone = await openApp(seed.students[studentKey]);
		await phone.openTab('inbox');
		await captureScreen(phone);
	});
}

for (const state of ['loading', 'error']) {
	test(state, async ({ openApp, seed }) => {
		const forcedStates = { '/inbox': state, '/inbox/summary': state };
		const phone = await openApp(seed.students.yuna, { forcedStates });
		await phone.openTab('inbox');
		await captureScreen(phone);
	});
}
