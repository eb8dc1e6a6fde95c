import { createVote } from '../../dev/seed/votes';
import { expect, test } from './support/fixtures';

test('acceptance 6: with 20 coins, the class hint is refused and costs nothing', async ({
	createStudent,
	openApp,
	database,
}) => {
	const target = await createStudent({ coins: 20, friendCount: 1 });
	await createVote(database, target.friends[0], target);
	const phone = await openApp(target);
	await phone.openTab('inbox');
	await phone.tapButton(/^Unread/);

	await phone.tapButton('Reveal the class for 30 coins');

	await expect(phone.getByText('Not enough coins')).toBeVisible();
	await expect(phone.page.getByRole('button', { name: 'Go to the Store' })).toBeVisible();
	const { rows } = await database.query('select coins from wallets where user_id = $1', [
		target.id,
	]);
	expect(rows).toEqual([{ coins: 20 }]);
});

test('opening a vote clears the badge of the Inbox tab', async ({
	createStudent,
	openApp,
	database,
}) => {
	const target = await createStudent({ friendCount: 1 });
	await createVote(database, target.friends[0], target);
	const phone = await openApp(target);
	await phone.page.getByRole('tab', { name: 'Inbox, 1 new' }).click();

	await phone.tapButton(/^Unread/);
	await phone.tapButton('Back');

	await expect(phone.page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});
