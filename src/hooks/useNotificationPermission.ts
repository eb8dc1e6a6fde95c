import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { MEMORY_ONLY } from '../api/queryClient';
import { useServices } from '../providers/ServicesProvider';
import type { PermissionStatus } from '../services/permission';
import { useConfirm } from './useConfirm';

interface NotificationPermission {
	/** Undefined until the system has answered. */
	permission: PermissionStatus | undefined;
	/** Shows the system's prompt, or offers the system settings if the prompt is blocked. */
	requestPermission(): Promise<PermissionStatus>;
	openSettings(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
	const { t } = useTranslation(['notifications', 'common']);
	const { notifications } = useServices();
	const confirm = useConfirm();
	const { data: permission, refetch } = useQuery({
		...MEMORY_ONLY,
		queryKey: ['notificationPermission'],
		queryFn: () => notifications.getPermission(),
		networkMode: 'always',
		// Reads the permission again on each return from the system settings.
		staleTime: 0,
	});

	async function openSettings(): Promise<void> {
		await notifications.openSettings();
		await refetch();
	}

	async function offerSettings(): Promise<void> {
		const shouldOpenSettings = await confirm({
			icon: 'bell-off-outline',
			title: t('permission.blocked.title'),
			message: t('permission.blocked.message'),
			confirmLabel: t('common:openSettings'),
			cancelLabel: t('common:notNow'),
		});
		if (shouldOpenSettings) {
			await openSettings();
		}
	}

	async function requestPermission(): Promise<PermissionStatus> {
		const result = await notifications.requestPermission();
		await refetch();
		// Android reports `blocked` only as the result of a request.
		if (result === 'blocked') {
			await offerSettings();
		}
		return result;
	}

	return { permission, requestPermission, openSettings };
}
