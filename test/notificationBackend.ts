import { waitFor } from '@testing-library/react-native';
import type { Me } from '../src/api/account';
import type { Notification } from '../src/api/notifications';
import { createChatBackend } from './chatBackend';
import { buildBadges } from './factories/account';
import { buildNotification } from './factories/notifications';
import { buildPage } from './factories/pagination';
import { renderApp, type RenderAppOptions } from './renderApp';

/** The chat backend, with a notification list that starts as `notifications`. */
export function createNotificationBackend(notifications: Notification[] = [], me?: Me) {
	const backend = createChatBackend(me);
	backend.api
		.setReply('GET /notifications', () => buildPage(notifications))
		.setReply('GET /badges', () =>
			buildBadges({
				unreadNotificationCount: notifications.filter(({ isRead }) => !isRead).length,
			}),
		)
		.setReply('POST /notifications/read', () => {
			notifications.forEach((notification) => (notification.isRead = true));
			return undefined;
		});

	return {
		...backend,

		deliverNotification(overrides: Partial<Notification> = {}) {
			const notification = buildNotification(overrides);
			notifications.unshift(notification);
			backend.server.publishEvent({ event: 'notification:new', data: { kind: notification.kind } });
			return notification;
		},

		/** Renders the app and waits until it has connected and caught up. */
		async launchApp({ configureServices, ...options }: RenderAppOptions = {}) {
			const app = await renderApp({
				...backend.deviceOptions,
				...options,
				configureServices(services) {
					backend.deviceOptions.configureServices(services);
					return configureServices?.(services);
				},
			});
			await waitFor(() => expect(app.api.getRequests('GET /notifications')).not.toEqual([]));
			const getBanners = () =>
				app.services.notifications.displayNotification.mock.calls.map(([banner]) => banner);
			return {
				...app,
				/** Waits until the banners displayed so far match `expected`, and returns them. */
				async expectBanners(expected: object[]) {
					await waitFor(() => expect(getBanners()).toMatchObject(expected));
					return getBanners();
				},
			};
		},
	};
}
