import { openFriendList, openInterestSheet } from '../e2e/support/primeSteps';
import { buildNotification } from '../factories/notifications';
import { buildPage } from '../factories/pagination';
import { captureScreen, test } from './support/fixtures';

test('received', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await openFriendList(phone);
	await captureScreen(phone, 'friends');
	await phone.tapButton(phone.t('interests:seeAll'));
	await captureScreen(phone, 'all');
	await phone.tapButton(phone.t('back'));
	await openInterestSheet(phone, seed.students.dohyun.nickname);
	await captureScreen(phone, 'prime-required');
});

test('send', async ({ openApp, seed, database }) => {
	const { minseo, woojin } = seed.students;
	await database.query('update users set accepts_interest = false where id = $1', [woojin.id]);
	const phone = await openApp(minseo);
	await openFriendList(phone);
	await openInterestSheet(phone, woojin.nickname);
	await captureScreen(phone);
	await phone.tapButton(phone.t('interests:send.submit', { price: 10 }));
	await captureScreen(phone, 'opted-out');
});

for (const state of ['empty', 'loading', 'error'] as const) {
	test(state, async ({ openApp, seed }) => {
		const notifications = buildPage([buildNotification({ kind: 'interest', isRead: true })]);
		const phone = await openApp(seed.students.sora, {
			forcedStates: { '/interests': state, '/notifications': notifications },
		});
		await phone.tapButton(new RegExp(`^${phone.t('header.notifications')}(,|$)`));
		await phone.page.getByRole('button', { name: phone.t('time.justNow') }).click();
		await captureScreen(phone);
	});
}
