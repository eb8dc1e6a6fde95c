import { subHours } from 'date-fns/subHours';
import { buildNotification } from '../factories/notifications';
import { buildPage } from '../factories/pagination';
import { captureScreen, test } from './support/fixtures';

function openNotifications(phone) {
	return phone.tapButton(new RegExp(`^${phone.t('header.notifications')}`));
}

test('list and settings', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await openNotifications(phone);
	await captureScreen(phone, 'list without permission');

	await phone.tapButton(phone.t('notifications:permission.allow'));
	await captureScreen(phone, 'list');

	await phone.updateSettings({ isOnline: false });
	await captureScreen(phone, 'offline');

	await phone.updateSettings({ isOnline: true });
	await phone.tapButton(phone.t('notifications:settings.title'));
	await phone.getByText(phone.t('notifications:settings.deliveryNote')).scrollIntoViewIfNeeded();
	await captureScreen(phone, 'settings');
});

test('suspended, with the longest texts', async ({ openApp, seed }) => {
	const { id, nickname } = seed.students.woojin;
	const actor = { id, nickname, avatarUrl: null };
	const items = [
		{
			kind: 'ask',
			actor,
			color: 'orange',
			itemText: 'What should I try next term? '.repeat(4).slice(0, 100),
		},
		{ kind: 'report_kept' },
		{ kind: 'report_removed', isRead: true },
		{ kind: 'verification_approved', isRead: true },
		{ kind: 'verification_rejected', isRead: true },
	].map((overrides, index) =>
		buildNotification({ ...overrides, visibleAt: subHours(Date.now(), index * 60).toISOString() }),
	);
	const phone = await openApp(seed.students.taeho, {
		notificationPermission: 'blocked',
		forcedStates: { '/notifications': buildPage(items) },
	});
	await openNotifications(phone);
	await captureScreen(phone);
});

test('empty list and settings with a blocked permission', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.sora, { notificationPermission: 'blocked' });
	await openNotifications(phone);
	await captureScreen(phone, 'empty');

	await phone.tapButton(phone.t('notifications:settings.title'));
	await captureScreen(phone, 'settings with a blocked permission');
});

for (const state of ['loading', 'error']) {
	test(state, async ({ openApp, seed }) => {
		const phone = await openApp(seed.students.sora, {
			notificationPermission: 'granted',
			forcedStates: { '/notifications': state },
		});
		await openNotifications(phone);
		await captureScreen(phone);
	});
}
