import { screen, waitFor } from '@testing-library/react-native';
import { buildCooldown } from '../../../test/factories/votes';
import { createNotificationBackend } from '../../../test/notificationBackend';

const route = { name: 'NotificationSettings' } as const;

async function pressToggle(name: RegExp) {
	const backend = createNotificationBackend();
	backend.api.setReply('GET /votes/next', buildCooldown());
	const app = await backend.launchApp({ route });
	await app.user.press(await screen.findByRole('switch', { name }));
	return { ...backend, ...app };
}

test('a toggle silences its kind only', async () => {
	const { deliverNotification, expectBanners } = await pressToggle(/^Votes/);

	deliverNotification({ kind: 'vote' });
	deliverNotification({ kind: 'interest' });

	await expectBanners([{ title: 'Someone is interested in you' }]);
});

test('a toggle survives a restart', async () => {
	const { restartApp } = await pressToggle(/^Votes/);

	await restartApp();

	expect(await screen.findByRole('switch', { name: /^Votes/ })).not.toBeChecked();
});

test('without previews, a banner omits the message text', async () => {
	const { expectBanners, server, thread } = await pressToggle(/^Previews/);

	server.deliverPeerMessage(thread, 'library at 5?');

	await expectBanners([{ title: 'Minseo', body: 'New message' }]);
});

test('turning the reminder on schedules it for the running cooldown', async () => {
	const { services } = await pressToggle(/^Next round/);

	await waitFor(() =>
		expect(services.notifications.scheduleNotification).toHaveBeenCalledWith(
			expect.objectContaining({ link: 'hallnote://vote' }),
			expect.any(Date),
		),
	);
});

test('turning the reminder off cancels it', async () => {
	const { services, user } = await pressToggle(/^Next round/);

	await user.press(screen.getByRole('switch', { name: /^Next round/ }));

	expect(services.notifications.cancelNotification).toHaveBeenCalledWith('vote-round');
});

test('a blocked permission leads to the system settings', async () => {
	const { services, user } = await createNotificationBackend().launchApp({
		route,
		configureServices: ({ notifications }) =>
			notifications.getPermission.mockResolvedValue('blocked'),
	});

	await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

	expect(services.notifications.openSettings).toHaveBeenCalledTimes(1);
});
