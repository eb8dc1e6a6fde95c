import { createRound } from '../../dev/seed/votes';
import { expect, test } from './support/fixtures';

test('acceptance 2: with 3 friends, Vote offers "Add friends"', async ({
	createStudent,
	openApp,
}) => {
	const phone = await openApp(await createStudent({ friendCount: 3 }));

	await expect(phone.getByText('One more friend to go')).toBeVisible();
	await expect(phone.page.getByRole('button', { name: 'Add friends' })).toBeVisible();
});

test('acceptance 3: a vote earns 5 coins, recorded in the ledger', async ({
	createStudent,
	openApp,
	database,
}) => {
	const voter = await createStudent({ friendCount: 4 });
	const phone = await openApp(voter);

	await phone.tapButton(voter.friends[0].nickname);
	await phone.tapButton('Send my vote');

	await expect(phone.page.getByRole('button', { name: '5 coins', exact: true })).toBeVisible();
	const { rows } = await database.query(
		'select reason, amount from coin_transactions where user_id = $1',
		[voter.id],
	);
	expect(rows).toEqual([{ reason: 'vote', amount: 5 }]);
});

test('acceptance 4: a vote earns a Prime member 10 coins', async ({ createStudent, openApp }) => {
	const voter = await createStudent({ friendCount: 4, isPrime: true, coins: 20 });
	const phone = await openApp(voter);

	await phone.tapButton(voter.friends[0].nickname);
	await phone.tapButton('Send my vote');

	await expect(phone.page.getByRole('button', { name: '30 coins', exact: true })).toBeVisible();
});

test('acceptance 5: the 12th vote blocks voting for 60 minutes', async ({
	createStudent,
	createApiClient,
	openApp,
}) => {
	const voter = await createStudent({ friendCount: 4 });
	const api = await createApiClient(voter);
	let pollId = (await api.GET('/votes/next')).data.id;
	for (let voteCount = 0; voteCount < 11; voteCount++) {
		const { data } = await api.POST('/votes', { body: { pollId, targetId: voter.friends[0].id } });
		pollId = data.next.id;
	}
	const phone = await openApp(voter);

	await phone.tapButton(voter.friends[0].nickname);

	await expect(phone.page.getByRole('timer')).toHaveText(/^(60:00|59:\d\d)/);
	await expect(phone.page.getByRole('button', { name: voter.friends[0].nickname })).toBeHidden();
	const body = { pollId: crypto.randomUUID(), targetId: voter.friends[0].id };
	await expect(api.POST('/votes', { body })).rejects.toThrow('round_locked');
});

test('voting reopens after the cooldown on a phone whose clock is wrong', async ({
	createStudent,
	openApp,
	database,
}) => {
	const voter = await createStudent({ friendCount: 4 });
	await createRound(database, voter, { voteCount: 12, cooldown: { minutes: 30 } });
	const phone = await openApp(voter);
	await phone.page.clock.install({ time: '2001-01-01' });
	await phone.restartApp();
	await expect(phone.page.getByRole('timer')).toHaveText(/^2\d:/);

	await database.query('update voters set round_locked_until = now() where user_id = $1', [
		voter.id,
	]);
	await phone.page.clock.fastForward('30:00');

	await expect(phone.getByText('Shuffle')).toBeVisible();
});

test('a friend opens a vote and buys the first letter', async ({
	createStudent,
	createApiClient,
	openApp,
}) => {
	const target = await createStudent({ nickname: 'Yuna', coins: 100 });
	const voter = await createStudent({
		nickname: 'Dohyun',
		gender: 'm',
		friends: [target],
		friendCount: 3,
	});
	const voterPhone = await openApp(voter);
	const question = await voterPhone.page.getByRole('heading', { name: /^Who/ }).innerText();
	await voterPhone.tapButton('Yuna');
	await voterPhone.tapButton('Send my vote');
	const targetApi = await createApiClient(target);
	await expect.poll(async () => (await targetApi.GET('/badges')).data.unreadVoteCount).toBe(1);

	const phone = await openApp(target);
	await phone.openTab('inbox');
	await phone.page.getByRole('button', { name: `Unread: ${question} A boy` }).click();
	await phone.tapButton('Reveal one letter for 100 coins');

	await expect(phone.page.getByRole('img', { name: 'Letters so far: D' })).toBeVisible();
});
