import {
	type QueryClient,
	useInfiniteQuery,
	useMutation,
	type UseMutationResult,
	useQueryClient,
} from '@tanstack/react-query';
import { isAfter } from 'date-fns/isAfter';
import { refreshBadges } from './account';
import { useApi } from './ApiContext';
import { readData } from './client';
import {
	KEYSET_PAGINATION,
	type PagedData,
	type PagedQuery,
	updateCachedItems,
} from './pagination';
import type { Schemas } from './types';

export type Notification = Schemas['Notification'];
export type NotificationKind = Schemas['NotificationKind'];

export const notificationKeys = { list: ['notifications'] } as const;

export function useNotifications(): PagedQuery<Notification> {
	const api = useApi();
	return useInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey: notificationKeys.list,
		queryFn: ({ pageParam: cursor }) =>
			readData(api.GET('/notifications', { params: { query: { cursor } } })),
		// No event reports that a subject was read, hidden or deleted.
		staleTime: 0,
		meta: { persistence: 'pinned' },
	});
}

/** Every event refetches all cached pages, so only the open screen keeps more than the first. */
export function dropOlderNotificationPages(queryClient: QueryClient): void {
	queryClient.setQueryData<PagedData<Notification>>(
		notificationKeys.list,
		(data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
	);
}

export function removeCachedItemNotifications(queryClient: QueryClient, itemId: string): void {
	updateCachedItems<Notification>(queryClient, notificationKeys.list, (notifications) =>
		notifications.filter((notification) => notification.itemId !== itemId),
	);
}

/** Takes the `visibleAt` of the newest notification that the student has seen. */
export function useMarkNotificationsRead(): UseMutationResult<unknown, Error, string> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (lastVisibleAt) => api.POST('/notifications/read', { body: { lastVisibleAt } }),
		onSuccess: (_, lastVisibleAt) =>
			markCachedRead(queryClient, ({ visibleAt }) => !isAfter(visibleAt, lastVisibleAt)),
	});
}

export function useMarkNotificationRead(): UseMutationResult<unknown, Error, string> {
	const api = useApi();
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: (id) => api.POST('/notifications/{id}/read', { params: { path: { id } } }),
		onSuccess: (_, id) => markCachedRead(queryClient, (notification) => notification.id === id),
	});
}

function markCachedRead(
	queryClient: QueryClient,
	matches: (notification: Notification) => boolean,
): void {
	updateCachedItems<Notification>(queryClient, notificationKeys.list, (notifications) =>
		notifications.map((item) => (matches(item) ? { ...item, isRead: true } : item)),
	);
	refreshBadges(queryClient);
}
