import type { ReactElement } from 'react';
import { isOnboardedStudent, type Me } from '../../api/account';
import { useConnectionStatus } from '../../realtime/hooks';
import { useNotificationSync } from '../../realtime/useNotificationSync';
import { ActivityBanners } from './banners/ActivityBanners';
import { MessageBanners } from './banners/MessageBanners';
import { useBannerTaps } from './banners/useBannerTaps';
import { usePermissionPrompt } from './banners/usePermissionPrompt';

/** Connects a student's notifications and messages to the system's tray. It draws nothing. */
export function NotificationPresenter({ user }: { user: Me }): ReactElement {
	const isOnboarded = isOnboardedStudent(user);
	const isConnected = useConnectionStatus() === 'connected';
	useNotificationSync();
	useBannerTaps(isOnboarded);
	usePermissionPrompt(user.status === 'pending');

	return (
		<>
			{/* Mounting fetches the list, so each connection catches up on what was missed. */}
			{isConnected && <ActivityBanners />}
			{isOnboarded && <MessageBanners />}
		</>
	);
}
