import { createAnswer, createAsk } from '../../dev/seed/asks';
import { openOwnAsk } from './support/askSteps';
import { expect, test } from './support/fixtures';

async function createAnsweredAsk(database, owner) {
	const ask = await createAsk(database, owner);
	return { ask, answer: await createAnswer(database, ask, owner.friends[0]) };
}

test('acceptance 7: an Ask for friend A only is absent from the feed of friend B', async ({
	createStudent,
	openApp,
}) => {
	const owner = await createStudent({ friendCount: 2 });
	const [friendA, friendB] = owner.friends;
	const phone = await openApp(owner);
	await phone.openTab('ask');
	await phone.tapButton('New Ask');
	await phone.tapButton('What am I best at?');
	await phone.page.getByRole('radio', { name: 'Chosen friends' }).click();
	await phone.page.getByRole('checkbox', { name: friendA.nickname, exact: true }).click();
	await phone.tapButton('Choose 1 friend');

	await phone.tapButton('Send to friends');

	await expect(phone.getByText('No answers yet')).toBeVisible();
	const phoneA = await openApp(friendA);
	await phoneA.openTab('ask');
	await expect(phoneA.getByText('What am I best at?')).toBeVisible();
	const phoneB = await openApp(friendB);
	await phoneB.openTab('ask');
	await expect(phoneB.getByText('No Asks from friends yet')).toBeVisible();
});

test('acceptance 8: an Ask hint takes 20 coins and shows the grade', async ({
	createStudent,
	openApp,
	database,
}) => {
	const owner = await createStudent({ coins: 20, friendCount: 1 });
	const { ask } = await createAnsweredAsk(database, owner);
	const phone = await openApp(owner);
	await openOwnAsk(phone, ask);

	await phone.tapButton('Reveal the grade for 20 coins');

	await expect(phone.getByText('A friend in grade 2')).toBeVisible();
	await expect(phone.page.getByRole('button', { name: '0 coins', exact: true })).toBeVisible();
});

test('acceptance 8: an Ask hint costs a Prime member nothing', async ({
	createStudent,
	openApp,
	database,
}) => {
	const owner = await createStudent({ coins: 20, friendCount: 1, isPrime: true });
	const { ask } = await createAnsweredAsk(database, owner);
	const phone = await openApp(owner);
	await openOwnAsk(phone, ask);

	await phone.tapButton('Reveal the grade, free with Prime');

	await expect(phone.getByText('A friend in grade 2')).toBeVisible();
	const { rows } = await database.query('select coins from wallets where user_id = $1', [owner.id]);
	expect(rows).toEqual([{ coins: 20 }]);
});

test('a friend answers through the shared link', async ({
	createStudent,
	openApp,
	createApiClient,
	database,
}) => {
	const owner = await createStudent({ friendCount: 5 });
	const ask = await createAsk(database, owner);
	const ownerPhone = await openApp(owner);
	await openOwnAsk(ownerPhone, ask);
	await ownerPhone.tapButton('Share this Ask');
	await ownerPhone.tapButton('Copy link');
	const [{ message: link }] = await ownerPhone.listSharedItems();

	const phone = await openApp(owner.friends[0], { link });
	await expect(phone.getByText('You blend in')).toBeVisible();
	await phone.page.getByRole('textbox', { name: 'Your answer' }).fill('Kind from day one');
	await phone.tapButton('Send without my name');

	await expect(phone.getByText('Sent without your name')).toBeVisible();
	const api = await createApiClient(owner);
	await expect
		.poll(() => api.GET('/asks/{id}/answers', { params: { path: { id: ask.id } } }))
		.toMatchObject({ data: { items: [{ text: 'Kind from day one' }] } });
});

test('the link shows nothing to a friend outside the audience', async ({
	createStudent,
	openApp,
	database,
}) => {
	const owner = await createStudent({ friendCount: 2 });
	const ask = await createAsk(database, owner, { audience: [owner.friends[0]] });

	const phone = await openApp(owner.friends[1], { link: `hallnote://links/ask/${ask.id}` });

	await expect(phone.getByText('You can’t open this Ask')).toBeVisible();
	await expect(phone.getByText(ask.text)).toBeHidden();
});

test('the shared image has 1080×1920 pixels', async ({ createStudent, openApp, database }) => {
	const owner = await createStudent();
	const ask = await createAsk(database, owner);
	const phone = await openApp(owner);
	await openOwnAsk(phone, ask);
	await phone.tapButton('Share this Ask');

	await phone.tapButton('Share image');

	await expect.poll(phone.listSharedItems).toHaveLength(1);
	const [{ imageUri }] = await phone.listSharedItems();
	const size = await phone.page.evaluate(async (uri) => {
		const { width, height } = await createImageBitmap(await (await fetch(uri)).blob());
		return { width, height };
	}, imageUri);
	expect(size).toEqual({ width: 1080, height: 1920 });
});

test('muting a sender removes the answer and adds an entry to the muted list', async ({
	createStudent,
	openApp,
	database,
}) => {
	const owner = await createStudent({ friendCount: 1 });
	const { ask } = await createAnsweredAsk(database, owner);
	const phone = await openApp(owner);
	await openOwnAsk(phone, ask);

	await phone.tapButton('Answer options');
	await phone.tapButton(/^Mute this sender/);
	await phone.tapButton('Mute');

	await expect(phone.getByText('No answers yet')).toBeVisible();
	await phone.tapButton('More options');
	await phone.tapButton('Muted words and senders');
	await phone.page.getByRole('tab', { name: 'Senders' }).click();
	await expect(phone.getByText(`Someone who answered “${ask.text}”`)).toBeVisible();
});

test('a muted word hides the answers that contain it', async ({
	createStudent,
	openApp,
	database,
}) => {
	const owner = await createStudent({ friendCount: 1 });
	const { ask, answer } = await createAnsweredAsk(database, owner);
	const phone = await openApp(owner);
	await openOwnAsk(phone, ask);
	await expect(phone.getByText(answer.text)).toBeVisible();
	await phone.tapButton('More options');
	await phone.tapButton('Muted words and senders');

	await phone.page.getByRole('textbox', { name: 'Word or phrase to mute' }).fill('quiet');
	await phone.tapButton('Add');
	await phone.tapButton('Back');

	await expect(phone.getByText('No answers yet')).toBeVisible();
});
