import { expect, test } from './support/fixtures';

test('a request from search and its acceptance make two students friends', async ({
	createStudent,
	openApp,
}) => {
	const requesterPhone = await openApp(await createStudent({ nickname: 'Yuna' }));
	const addressee = await createStudent({ nickname: 'Minseo' });

	await requesterPhone.tapButton('Friends');
	await requesterPhone.page.getByRole('searchbox').fill('mins');
	await requesterPhone.tapButton('Add Minseo');
	await requesterPhone.getByText('Sent').waitFor();
	const addresseePhone = await openApp(addressee);
	await addresseePhone.tapButton('Friends, 1 new');
	await addresseePhone.tapButton('Accept Yuna');
	await addresseePhone.page.getByRole('tab', { name: 'Friends' }).click();

	await expect(addresseePhone.page.getByRole('button', { name: 'Message Yuna' })).toBeVisible();
	await expect(requesterPhone.page.getByRole('button', { name: 'Message Minseo' })).toBeVisible();
});

test('a shared invite lets a student of the school send a request', async ({
	createStudent,
	createApiClient,
	openApp,
}) => {
	const owner = await createStudent({ nickname: 'Yuna' });
	const ownerPhone = await openApp(owner);
	await ownerPhone.tapButton('Friends');
	await ownerPhone.page.getByRole('tab', { name: 'Discover' }).click();
	await ownerPhone.tapButton('Share my invite');
	await expect.poll(ownerPhone.listSharedItems).toHaveLength(1);
	const [sharedItem] = await ownerPhone.listSharedItems();
	const link = sharedItem?.message?.split(' ').at(-1);

	const phone = await openApp(await createStudent({ nickname: 'Minseo' }), { link });
	await phone.tapButton('Send friend request');

	await phone.getByText('Request sent to Yuna').waitFor();
	const api = await createApiClient(owner);
	const { data } = await api.GET('/friend-requests/received');
	expect(data?.items).toMatchObject([{ nickname: 'Minseo' }]);
});

test('a removed friend leaves the list', async ({ createStudent, openApp }) => {
	const friend = await createStudent({ nickname: 'Minseo' });
	const phone = await openApp(await createStudent({ friends: [friend] }));

	await phone.tapButton('Friends');
	await phone.tapButton('More options for Minseo');
	await phone.tapButton('Remove friend');
	await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Remove friend' }).click();

	await expect(phone.getByText('Add your first friend')).toBeVisible();
});

test('a blocked student no longer finds the blocker', async ({ createStudent, openApp }) => {
	const friend = await createStudent({ nickname: 'Minseo' });
	const blockerPhone = await openApp(await createStudent({ nickname: 'Yuna', friends: [friend] }));

	await blockerPhone.tapButton('Friends');
	await blockerPhone.tapButton('More options for Minseo');
	await blockerPhone.tapButton('Block');
	await blockerPhone.page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
	await blockerPhone.getByText('Add your first friend').waitFor();

	const blockedPhone = await openApp(friend);
	await blockedPhone.tapButton('Friends');
	await blockedPhone.page.getByRole('searchbox').fill('Yuna');
	await expect(blockedPhone.getByText('Nobody by that nickname')).toBeVisible();
});
