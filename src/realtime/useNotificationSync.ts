import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { accountKeys } from '../api/account';
import { askKeys } from '../api/asks';
import { boardKeys } from '../api/boardCache';
import { inboxKeys } from '../api/inbox';
import { interestKeys } from '../api/interests';
import { notificationKeys, type NotificationKind } from '../api/notifications';
import { refreshQueries } from './catchUp';
import { useRealtimeEvent } from './hooks';

/** Events within this time of the first one share its refetch. */
const BURST_WINDOW_MS = 300;

const QUERY_KEYS_BY_KIND: Record<NotificationKind, QueryKey[]> = {
	vote: [inboxKeys.all],
	ask: [askKeys.all],
	answer: [askKeys.all],
	comment: [boardKeys.all],
	interest: [interestKeys.received],
	report_kept: [askKeys.all, boardKeys.all],
	report_removed: [],
	// `account:changed` precedes these four and refreshes their screens.
	friend_request: [],
	friend_accepted: [],
	verification_approved: [],
	verification_rejected: [],
};

/** Refetches the notification list, the badges and the lists that a new notification is about. */
export function useNotificationSync(): void {
	const queryClient = useQueryClient();
	const pendingKeys = useRef(new Set<QueryKey>()).current;
	const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

	function refreshPendingKeys(): void {
		pendingKeys.forEach((queryKey) => refreshQueries(queryClient, queryKey));
		pendingKeys.clear();
	}

	function scheduleRefresh(queryKeys: QueryKey[]): void {
		if (pendingKeys.size === 0) {
			timerRef.current = setTimeout(refreshPendingKeys, BURST_WINDOW_MS);
		}
		queryKeys.forEach((queryKey) => pendingKeys.add(queryKey));
	}

	useRealtimeEvent('notification:new', ({ kind }) => {
		// A newer server can send a kind that this release does not know.
		const subjectKeys = QUERY_KEYS_BY_KIND[kind] ?? [];
		scheduleRefresh([notificationKeys.list, accountKeys.badges, ...subjectKeys]);
	});
	// A block or a cancelled friend request removes notifications.
	useRealtimeEvent('account:changed', () => scheduleRefresh([notificationKeys.list]));
	useEffect(() => () => clearTimeout(timerRef.current), []);
}
