import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildNotification, HANEUL } from '../../../test/factories/notifications';
import { buildEnrolledStudent } from '../../../test/factories/verifications';
import { createNotificationBackend } from '../../../test/notificationBackend';
import { buildNotificationLink } from '../../navigation/notificationLinks';

const VOTE_BANNER = { title: 'Someone picked you', body: 'Who has the best playlists?' };

async function launchApp(options = {}, backend = createNotificationBackend()) {
	return { ...backend, ...(await backend.launchApp(options)) };
}

function launchByTap(link: string, options = {}, backend = createNotificationBackend()) {
	const configureServices = ({ notifications }) =>
		notifications.onTap.mockImplementationOnce((listener) => {
			listener(link);
			return () => {};
		});
	return launchApp({ ...options, configureServices }, backend);
}

describe('activity', () => {
	test('a burst of events causes one refetch', async () => {
		const backend = createNotificationBackend([buildNotification()]);
		const { api, deliverNotification, expectBanners } = await launchApp({}, backend);
		await expectBanners([VOTE_BANNER]);

		for (const kind of ['vote', 'answer', 'interest'] as const) {
			deliverNotification({ kind });
		}

		await screen.findByRole('button', { name: 'Notifications, 4 new' });
		expect(api.getRequests('GET /notifications')).toHaveLength(2);
	});

	test('a restart repeats no banner', async () => {
		const { deliverNotification, expectBanners, restartApp } = await launchApp();
		deliverNotification();
		await expectBanners([VOTE_BANNER]);

		await restartApp();
		deliverNotification({ kind: 'interest' });

		await expectBanners([VOTE_BANNER, { title: 'Someone is interested in you' }]);
	});

	test('many missed notifications become one summary on launch', async () => {
		const notifications = [false, false, false, false, true].map((isRead) =>
			buildNotification({ isRead }),
		);

		const { expectBanners } = await createNotificationBackend(notifications).launchApp();

		await expectBanners([{ title: 'You have 4 new notifications' }]);
	});

	test('the banner of a comment names neither the post nor the commenter', async () => {
		const { deliverNotification, expectBanners } = await launchApp();

		deliverNotification({ kind: 'comment', actor: HANEUL, itemText: 'My anonymous post' });

		await expectBanners([{ title: 'Something new for you on the Board', body: undefined }]);
	});
});

describe('messages', () => {
	test('a message shows its sender and text', async () => {
		const { expectBanners, server, thread } = await launchApp();

		server.deliverPeerMessage(thread, 'library at 5?');

		await expectBanners([{ channel: 'messages', title: 'Minseo', body: 'library at 5?' }]);
	});

	test('the open thread shows no banner, and another thread does', async () => {
		const backend = createNotificationBackend();
		const { expectBanners, server, store, thread } = await launchApp(
			backend.threadOptions,
			backend,
		);

		server.deliverPeerMessage(thread, 'library at 5?');
		server.deliverPeerMessage(store.addThread('Jun'), 'football?');

		await expectBanners([{ title: 'Jun' }]);
	});

	test('the open thread shows a banner while the app is in the background', async () => {
		const backend = createNotificationBackend();
		const { expectBanners, server, thread } = await launchApp(backend.threadOptions, backend);
		act(() => focusManager.setFocused(false));

		server.deliverPeerMessage(thread, 'library at 5?');

		await expectBanners([{ title: 'Minseo' }]);
		act(() => focusManager.setFocused(true));
	});

	test('the banner of a hidden message is removed', async () => {
		const { expectBanners, server, services, store, thread } = await launchApp();
		server.deliverPeerMessage(thread, 'library at 5?');
		await expectBanners([{ id: thread.id }]);

		store.hideMessage(store.messages[0]);
		server.publishEvent({ event: 'message:hidden', data: store.messages[0] });

		await waitFor(() =>
			expect(services.notifications.cancelNotification).toHaveBeenCalledWith(thread.id),
		);
	});
});

describe('a tap that launches the app', () => {
	test('opens the screen of its notification', async () => {
		await launchByTap(buildNotificationLink(buildNotification({ kind: 'interest' })));

		expect(await screen.findByRole('heading', { name: 'Interested in you' })).toBeOnTheScreen();
	});

	test('marks its notification read', async () => {
		const notification = buildNotification();

		const { api } = await launchByTap(buildNotificationLink(notification));

		await waitFor(() =>
			expect(api.getRequests('POST /notifications/{id}/read')).toMatchObject([
				{ params: { id: notification.id } },
			]),
		);
	});

	test('opens the thread of its message', async () => {
		const backend = createNotificationBackend();

		await launchByTap(`hallnote://thread/${backend.thread.id}`, {}, backend);

		expect(await screen.findByRole('heading', { name: 'Minseo' })).toBeOnTheScreen();
	});

	test('opens the Vote tab from the cooldown reminder', async () => {
		await launchByTap('hallnote://vote', { tab: 'ChatTab', route: { name: 'Notifications' } });

		expect(await screen.findByRole('heading', { name: 'Vote' })).toBeOnTheScreen();
	});
});

describe('the permission prompt', () => {
	test('does not appear on launch', async () => {
		const { services } = await launchApp();

		expect(services.notifications.requestPermission).not.toHaveBeenCalled();
	});

	test('appears for the first notification only', async () => {
		const { deliverNotification, expectBanners, services } = await launchApp();

		deliverNotification();
		await expectBanners([VOTE_BANNER]);
		deliverNotification();
		await expectBanners([VOTE_BANNER, VOTE_BANNER]);

		expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
	});

	test('appears while a verification is pending', async () => {
		const { services } = await createNotificationBackend(
			[],
			buildEnrolledStudent('pending'),
		).launchApp();

		expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
	});
});
