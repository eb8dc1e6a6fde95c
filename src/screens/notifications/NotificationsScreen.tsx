import { useQueryClient } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
	dropOlderNotificationPages,
	type Notification,
	useNotifications,
} from '../../api/notifications';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ScreenProps } from '../../navigation/types';
import { NotificationRow } from './NotificationRow';
import { PermissionNotice } from './PermissionNotice';
import { useNewNotifications } from './useNewNotifications';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
	const { t } = useTranslation(['notifications', 'common']);
	const queryClient = useQueryClient();
	const query = useNotifications();
	const { isNew, clearHighlight } = useNewNotifications(query);
	const { permission } = useNotificationPermission();
	useRefetchOnFocus(query);
	useEffect(() => () => dropOlderNotificationPages(queryClient), [queryClient]);

	return (
		<Screen
			title={t('common:header.notifications')}
			headerActions={
				<IconButton
					icon="cog-outline"
					label={t('settings.title')}
					onPress={() => navigation.navigate('NotificationSettings')}
				/>
			}
		>
			<PagedList
				query={query}
				layout="grouped"
				// A student who has refused is reminded only in the settings.
				header={permission === 'denied' && <PermissionNotice permission={permission} />}
				getItemKey={({ id }) => id}
				getSectionTitle={(notification) => t(getSectionKey(notification))}
				renderItem={(notification) => (
					<NotificationRow
						notification={notification}
						isNew={isNew(notification)}
						onOpen={() => clearHighlight(notification)}
					/>
				)}
				skeleton={<SkeletonRows leading="tile" />}
				empty={
					<EmptyState
						emoji="🔔"
						color="violet"
						title={t('empty.title')}
						message={t('empty.message')}
						action={{
							label: t('empty.action'),
							onPress: () => navigation.navigate('Friends', { section: 'discover' }),
						}}
					/>
				}
			/>
		</Screen>
	);
}

function getSectionKey({ visibleAt }: Notification): 'common:time.today' | 'lastWeek' | 'earlier' {
	const elapsedDays = differenceInCalendarDays(Date.now(), visibleAt);
	if (elapsedDays <= 0) {
		return 'common:time.today';
	}
	return elapsedDays < 7 ? 'lastWeek' : 'earlier';
}
