import { useTranslation } from 'react-i18next';
import {
	type Notification,
	type NotificationKind,
	useNotifications,
} from '../../../api/notifications';
import { getItems } from '../../../api/pagination';
import { useNotificationToggles } from '../../../hooks/useNotificationToggles';
import {
	buildNotificationLink,
	NOTIFICATION_LIST_LINK,
} from '../../../navigation/notificationLinks';
import type { NotificationToggle } from '../../../storage/preferences';
import { type NotificationText, useNotificationText } from '../useNotificationText';
import { useBanners } from './useBanners';
import { useVisibleRoute } from './useVisibleRoute';

const TOGGLES_BY_KIND: Record<NotificationKind, NotificationToggle> = {
	vote: 'votes',
	ask: 'asks',
	answer: 'asks',
	comment: 'comments',
	interest: 'interests',
	friend_request: 'friends',
	friend_accepted: 'friends',
	verification_approved: 'moderation',
	verification_rejected: 'moderation',
	report_removed: 'moderation',
	report_kept: 'moderation',
};

/** Displays the unread notifications of the bell's list. */
export function ActivityBanners(): null {
	const { t } = useTranslation('notifications');
	const { isEnabled } = useNotificationToggles();
	const getVisibleRoute = useVisibleRoute();
	const describeNotification = useNotificationText();
	const notifications = getItems(useNotifications().data);

	/** Others can read a lock screen, so it shows neither whose post it is nor that a report exists. */
	function describeForLockScreen(notification: Notification): NotificationText {
		switch (notification.kind) {
			case 'comment':
				return { title: t('banners.board') };
			case 'report_removed':
			case 'report_kept':
				return { title: t('banners.summary', { count: 1 }) };
			default:
				return describeNotification(notification);
		}
	}

	useBanners({
		channel: 'activity',
		banners: notifications
			.filter(({ isRead }) => !isRead)
			.map((notification) => ({
				...describeForLockScreen(notification),
				id: notification.id,
				sourceId: notification.id,
				link: buildNotificationLink(notification),
				isSilenced: () =>
					!isEnabled(TOGGLES_BY_KIND[notification.kind]) ||
					getVisibleRoute()?.name === 'Notifications',
			})),
		buildSummary: (count) => ({
			title: t('banners.summary', { count }),
			link: NOTIFICATION_LIST_LINK,
		}),
	});
	return null;
}
