import { screen, waitFor } from '@testing-library/react-native';
import { buildNotification, HANEUL } from '../../../test/factories/notifications';
import { buildPage } from '../../../test/factories/pagination';
import { createErrorResponse } from '../../../test/fakeApi';
import { createNotificationBackend } from '../../../test/notificationBackend';

const route = { name: 'Notifications' } as const;

test('opening the list clears the bell', async () => {
	const { user } = await createNotificationBackend([buildNotification()]).launchApp();

	await user.press(await screen.findByRole('button', { name: 'Notifications, 1 new' }));
	await screen.findByText('Someone picked you');
	await user.press(screen.getByRole('button', { name: 'Back' }));

	expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
});

test('a notification stays highlighted after the list is marked read', async () => {
	const backend = createNotificationBackend([buildNotification()]);
	const { api } = await backend.launchApp({ route });
	await waitFor(() => expect(api.getRequests('POST /notifications/read')).toHaveLength(1));

	backend.deliverNotification({ kind: 'interest' });

	await screen.findByText('Someone is interested in you');
	expect(screen.getByRole('button', { name: /^New, Someone picked you/ })).toBeOnTheScreen();
});

test.each([
	['vote', null, 'Someone picked you', 'GET /votes/{id}'],
	['ask', HANEUL, 'Haneul wants to know', 'GET /asks/{id}'],
	['answer', null, 'Someone answered your Ask', 'GET /asks/{id}'],
	['comment', HANEUL, 'Haneul commented on your post', 'GET /posts/{id}'],
	['comment', null, 'New comment on your post', 'GET /posts/{id}'],
] as const)('a %s row opens its item (actor %p)', async (kind, actor, title, expectedRoute) => {
	const notification = buildNotification({ kind, actor, itemId: 'item-1' });
	const { api, user } = await createNotificationBackend([notification]).launchApp({ route });

	await user.press(await screen.findByText(title));

	await waitFor(() =>
		expect(api.getRequests(expectedRoute).map(({ params }) => params.id)).toContain('item-1'),
	);
});

test('an empty list offers to find friends', async () => {
	await createNotificationBackend().launchApp({ route });

	expect(await screen.findByRole('button', { name: 'Find friends' })).toBeOnTheScreen();
});

test('a failed list loads on retry', async () => {
	const backend = createNotificationBackend();
	backend.api.setReply('GET /notifications', createErrorResponse(503, 'service_unavailable'));
	backend.server.isReachable = false;
	const { api, user } = await backend.launchApp({ route });
	const retryButton = await screen.findByRole('button', { name: 'Try again' });
	api.setReply('GET /notifications', buildPage([buildNotification()]));

	await user.press(retryButton);

	expect(await screen.findByText('Someone picked you')).toBeOnTheScreen();
});

test('the notice disappears once the permission is granted', async () => {
	const { services, user } = await createNotificationBackend().launchApp({
		route,
		configureServices: ({ notifications }) =>
			notifications.getPermission.mockResolvedValue('denied'),
	});
	const allowButton = await screen.findByRole('button', { name: 'Turn on notifications' });
	services.notifications.getPermission.mockResolvedValue('granted');

	await user.press(allowButton);

	await waitFor(() => expect(screen.queryByText('Don’t miss a kind word')).toBeNull());
	expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('a kind that only a newer server knows is listed with a generic title', async () => {
	const backend = createNotificationBackend();
	await backend.launchApp({ route });

	backend.deliverNotification({ kind: 'unknown_kind' });

	expect(await screen.findByText('You have a new notification')).toBeOnTheScreen();
});
