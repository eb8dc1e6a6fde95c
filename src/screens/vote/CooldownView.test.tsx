import { screen, waitFor } from '@testing-library/react-native';
import { buildCooldown, buildPoll } from '../../../test/factories/votes';
import { createErrorResponse, FakeApi } from '../../../test/fakeApi';
import { renderApp, renderInApp } from '../../../test/renderApp';
import { CooldownView } from './CooldownView';

function createApi(replies) {
	return new FakeApi().setReply('GET /votes/next', () => replies.shift());
}

async function pressRemindMe({ permission = 'granted', receivedAt = Date.now() } = {}) {
	const app = await renderInApp(
		<CooldownView
			cooldown={buildCooldown({ remainingSeconds: 600 })}
			receivedAt={receivedAt}
			onRefresh={jest.fn()}
		/>,
	);
	app.services.notifications.requestPermission.mockResolvedValue(permission);
	await app.user.press(await screen.findByRole('button', { name: 'Remind me' }));
	return app;
}

test('the coins of the round count up to their total', async () => {
	await renderApp({ api: createApi([buildCooldown({ earnedCoins: 120 })]) });

	expect(await screen.findByText('120 coins earned')).toBeOnTheScreen();
});

test('voting reopens by itself when the cooldown ends', async () => {
	await renderApp({ api: createApi([buildCooldown({ remainingSeconds: 0 }), buildPoll()]) });

	expect(await screen.findByRole('button', { name: 'Jun' })).toBeOnTheScreen();
});

test('a next round that failed to load can be started by hand', async () => {
	const failure = createErrorResponse(503, 'service_unavailable');
	const api = createApi([buildCooldown({ remainingSeconds: 0 }), failure, buildPoll()]);
	const { user } = await renderApp({ api });
	await waitFor(() => expect(api.getRequests('GET /votes/next')).toHaveLength(2));

	await user.press(screen.getByRole('button', { name: 'Start the next round' }));

	expect(await screen.findByRole('button', { name: 'Jun' })).toBeOnTheScreen();
});

test('the reminder is due the remaining seconds after the response arrived', async () => {
	const receivedAt = Date.now() - 60_000;

	const { services } = await pressRemindMe({ receivedAt });

	await screen.findByText('Reminder on');
	expect(services.notifications.scheduleNotification).toHaveBeenCalledWith(
		expect.objectContaining({ channel: 'reminders', title: 'Your next round is ready' }),
		new Date(receivedAt + 600_000),
	);
});

test('a second press cancels the reminder', async () => {
	const { services, user } = await pressRemindMe();

	await user.press(await screen.findByRole('button', { name: /Reminder on/, disabled: false }));

	await screen.findByText('Remind me');
	const [{ id }] = services.notifications.scheduleNotification.mock.calls[0];
	expect(services.notifications.cancelNotification).toHaveBeenCalledWith(id);
});

test('a denied permission schedules nothing and says so', async () => {
	const { services } = await pressRemindMe({ permission: 'denied' });

	expect(await screen.findByText('We can’t remind you without notifications.')).toBeOnTheScreen();
	expect(services.notifications.scheduleNotification).not.toHaveBeenCalled();
});

test('a blocked permission offers the system settings', async () => {
	const { services, user } = await pressRemindMe({ permission: 'blocked' });

	await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

	await waitFor(() => expect(services.notifications.openSettings).toHaveBeenCalled());
});
