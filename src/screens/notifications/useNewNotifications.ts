import { useEffect, useEffectEvent, useState } from 'react';
import { type Notification, useMarkNotificationsRead } from '../../api/notifications';
import { getItems, type PagedQuery } from '../../api/pagination';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

interface NewNotifications {
	isNew(notification: Notification): boolean;
	clearHighlight(notification: Notification): void;
}

/** Marks the list on screen as read. What was unread stays highlighted until the screen closes. */
export function useNewNotifications(query: PagedQuery<Notification>): NewNotifications {
	const { mutate: markRead } = useMarkNotificationsRead();
	const [highlightedIds, setHighlightedIds] = useState<string[]>([]);
	const isScreenVisible = useIsScreenVisible();
	const isOnline = useIsOnline();
	const notifications = getItems(query.data);
	const canMarkRead = query.isFetchedAfterMount && isScreenVisible && isOnline;
	const lastVisibleAt = notifications.at(0)?.visibleAt;

	const highlightUnread = useEffectEvent(() => {
		const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
		setHighlightedIds((ids) => [...ids, ...unreadIds]);
	});

	// This also runs when every loaded notification is read, since an older page may not be.
	useEffect(() => {
		if (canMarkRead && lastVisibleAt) {
			highlightUnread();
			markRead(lastVisibleAt);
		}
	}, [canMarkRead, lastVisibleAt, markRead]);

	return {
		isNew: ({ id, isRead }) => !isRead || highlightedIds.includes(id),
		clearHighlight: (notification) =>
			setHighlightedIds((ids) => ids.filter((id) => id !== notification.id)),
	};
}
