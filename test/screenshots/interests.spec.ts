import { openFriendList, openInterestSheet } from '../e2e/support/primeSteps';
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
