import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAccountFlag } from '../../../hooks/useAccountFlag';
import { useServices } from '../../../providers/ServicesProvider';
import { useRealtimeEvent } from '../../../realtime/hooks';

/**
 * Shows the system's prompt once: when the student first waits for a moderator or for a reply, or
 * when the first notification arrives.
 */
export function usePermissionPrompt(isVerificationPending: boolean): void {
	const { notifications } = useServices();
	const [hasPrompted, setHasPrompted] = useAccountFlag('hasPromptedForNotifications');

	function promptOnce(): void {
		if (!hasPrompted && focusManager.isFocused()) {
			setHasPrompted();
			// After a failure, the notice on the Notifications screen offers the prompt again.
			notifications.requestPermission().catch(() => undefined);
		}
	}

	useRealtimeEvent('message:ack', promptOnce);
	useRealtimeEvent('notification:new', promptOnce);
	const handlePendingVerification = useEffectEvent(promptOnce);
	useEffect(() => {
		if (isVerificationPending) {
			handlePendingVerification();
		}
	}, [isVerificationPending]);
}
