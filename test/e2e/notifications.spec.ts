import { createAsk } from '../../dev/seed/asks';
import { createPost } from '../../dev/seed/board';
import { createThread } from '../../dev/seed/chat';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
	/** A student with 4 friends, and a function that votes for the first of them. */
	voting: async ({ createStudent, createApiClient }, provide) => {
		const voter = await createStudent({ nickname: 'Minseo', friendCount: 4 });
		const [target] = voter.friends;
		const api = await createApiClient(voter);
		async function castVote() {
			const { data: poll } = await api.GET('/votes/next');
			await api.POST('/votes', { body: { pollId: poll.id, targetId: target.id } });
			return poll.question.textEn;
		}
		await provide({ voter, target, castVote });
	},
});

function getBell(phone, newCount: number) {
	return phone.page.getByRole('button', { name: `Notifications, ${newCount} new` });
}

test('a vote raises the bell and the Inbox badge live', async ({ openApp, voting }) => {
	const phone = await openApp(voting.target);

	await voting.castVote();

	await expect(getBell(phone, 1)).toBeVisible();
	await expect(phone.page.getByRole('tab', { name: 'Inbox, 1 new' })).toBeVisible();
});

test('a tap on the banner of a vote opens that vote', async ({ openApp, voting }) => {
	const phone = await openApp(voting.target, { notificationPermission: 'granted' });
	const question = await voting.castVote();

	await phone.tapNotification();

	await expect(phone.getByText('Who picked you?')).toBeVisible();
	await expect(phone.getByText(question)).toBeVisible();
});

test('the Votes toggle silences a vote and no other kind', async ({
	createApiClient,
	createStudent,
	openApp,
	voting,
}) => {
	const requesterApi = await createApiClient(await createStudent({ nickname: 'Haneul' }));
	const phone = await openApp(voting.target, { notificationPermission: 'granted' });
	await phone.tapButton('Notifications');
	await phone.tapButton('Notification settings');
	await phone.page.getByRole('switch', { name: /^Votes/ }).click();
	await phone.tapButton('Back');
	await phone.tapButton('Back');

	await voting.castVote();
	await expect(getBell(phone, 1)).toBeVisible();
	await requesterApi.PUT('/friend-requests/sent/{id}', {
		params: { path: { id: voting.target.id } },
	});

	await expect
		.poll(phone.listNotifications)
		.toMatchObject([{ title: 'Haneul wants to be friends' }]);
});

test('every feed opens from the cache on a cold start offline', async ({
	database,
	openApp,
	voting,
}) => {
	const { voter, target } = voting;
	const ask = await createAsk(database, voter);
	await createPost(database, voter, { title: 'Found a pencil case' });
	await createThread(database, [voter, target], [[voter, 'library at 5?']]);
	const expectedTexts = {
		inbox: await voting.castVote(),
		ask: ask.text,
		board: 'Found a pencil case',
		chat: 'library at 5?',
	};
	const phone = await openApp(target);
	async function expectEveryFeed() {
		for (const [tab, text] of Object.entries(expectedTexts)) {
			await phone.openTab(tab);
			await expect(phone.getByText(text)).toBeVisible();
		}
		for (const [button, text] of [
			[/^Minseo, /, 'library at 5?'],
			['Friends', 'Minseo'],
			[/^Notifications/, 'Someone picked you'],
		]) {
			await phone.tapButton(button);
			await expect(phone.getByText(text)).toBeVisible();
			await phone.tapButton('Back');
		}
	}
	await expectEveryFeed();

	await phone.updateSettings({ isOnline: false });
	await phone.restartApp();

	await expectEveryFeed();
	await expect(phone.getByText('Offline.')).toBeVisible();
});
