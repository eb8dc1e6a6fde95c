import { expect, test } from './support/fixtures';
import { openFriendList, openInterestSheet, openStore } from './support/primeSteps';

test('a purchase goes from pending to active', async ({ createStudent, openApp }) => {
	const phone = await openApp(await createStudent(), { purchaseResult: 'pending' });
	await openStore(phone);
	await phone.tapButton(/^Buy Prime/);
	await expect(phone.getByText('Pending')).toBeVisible();
	await expect(phone.page.getByLabel('0 Prime Coins', { exact: true })).toBeVisible();

	await phone.updateSettings({ purchaseResult: 'active' });

	await expect(phone.getByText(/^Renews on /)).toBeVisible();
	await expect(phone.page.getByLabel('30 Prime Coins')).toBeVisible();
});

test('a receipt that the server never confirmed applies after a restart', async ({
	createStudent,
	openApp,
}) => {
	const phone = await openApp(await createStudent(), { purchaseResult: 'active' });
	await phone.page.route('**/billing/receipt', () => {});
	await openStore(phone);
	await phone.tapButton(/^Buy Prime/);
	await expect(phone.getByText('Pending')).toBeVisible();

	await phone.page.route('**/billing/receipt', (route) => route.continue());
	await phone.restartApp();

	await openStore(phone);
	await expect(phone.page.getByLabel('30 Prime Coins')).toBeVisible();
});

test('an interest costs 10 Prime Coins and reaches Friends with the grade', async ({
	createStudent,
	createApiClient,
	openApp,
}) => {
	const sender = await createStudent({ isPrime: true, primeCoins: 30 });
	const target = await createStudent({ friendCount: 1 });
	const targetApi = await createApiClient(target);
	const senderPhone = await openApp(sender);

	await openFriendList(senderPhone);
	await openInterestSheet(senderPhone, target.nickname);
	await senderPhone.tapButton('Send for 10 Prime Coins');
	await expect.poll(async () => (await targetApi.GET('/interests')).data?.items).toHaveLength(1);

	await senderPhone.tapButton('Back');
	await openStore(senderPhone);
	await expect(senderPhone.page.getByLabel('20 Prime Coins')).toBeVisible();
	const targetPhone = await openApp(target);
	await openFriendList(targetPhone);
	await expect(targetPhone.getByText('Someone is interested in you')).toBeVisible();
	await expect(targetPhone.getByText(/^Grade 2 · /)).toBeVisible();
});
