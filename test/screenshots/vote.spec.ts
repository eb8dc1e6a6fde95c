import { createRound } from '../../dev/seed/votes';
import { captureScreen, test } from './support/fixtures';

const LONGEST_QUESTION_ID = 70;

test('poll', async ({ openApp, seed, database }) => {
	const { yuna, minseo, jun, haneul, rina } = seed.students;
	await createRound(database, yuna, { voteCount: 4, options: [minseo, jun, haneul, rina] });
	const phone = await openApp(yuna);
	await captureScreen(phone);

	await phone.updateSettings({ isOnline: false });
	await captureScreen(phone, 'offline');
});

test('longest text', async ({ openApp, seed, database, createStudent }) => {
	const { woojin, eunho, chaewon } = seed.students;
	const friends = [
		woojin,
		eunho,
		chaewon,
		await createStudent({ school: seed.school, nickname: 'WWWWWWWWWWWW' }),
	];
	const voter = await createStudent({ school: seed.school, friends });
	await createRound(database, voter, { voteCount: 11, questionId: LONGEST_QUESTION_ID });
	const phone = await openApp(voter, { forcedStates: { '/votes': 'loading' } });
	await captureScreen(phone);

	await phone.tapButton(eunho.nickname);
	await captureScreen(phone, 'selected');
});

test('disclosure', async ({ openApp, seed, createStudent }) => {
	const voter = await createStudent({ school: seed.school, friendCount: 4 });
	const phone = await openApp(voter);
	await phone.tapButton(voter.friends[0].nickname);
	await captureScreen(phone);
});

test('cooldown', async ({ openApp, seed, database }) => {
	await createRound(database, seed.students.yuna, { voteCount: 12, cooldown: { minutes: 48 } });
	const phone = await openApp(seed.students.yuna);
	await phone.getByText(phone.t('vote:cooldown.earnedCoins', { count: 60 })).waitFor();
	await captureScreen(phone);

	await phone.tapButton(phone.t('vote:reminder.set'));
	await captureScreen(phone, 'cooldown with reminder');
});

test('three friends', async ({ openApp, seed }) => {
	await captureScreen(await openApp(seed.students.sora));
});

test('without friends', async ({ openApp, createStudent }) => {
	await captureScreen(await openApp(await createStudent()));
});

test('suspended', async ({ openApp, seed }) => {
	await captureScreen(await openApp(seed.students.taeho));
});

for (const state of ['loading', 'error']) {
	test(state, async ({ openApp, seed }) => {
		await captureScreen(
			await openApp(seed.students.yuna, { forcedStates: { '/votes/next': state } }),
		);
	});
}
