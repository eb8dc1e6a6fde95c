import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { REMINDER_ID, useNotificationToggles } from '../../hooks/useNotificationToggles';
import { useToast } from '../../hooks/useToast';
import { VOTE_LINK } from '../../navigation/notificationLinks';
import { useServices } from '../../providers/ServicesProvider';

/** Switches the reminder setting. While it is on, schedules a notification for `deliverAt`. */
export function ReminderButton({ deliverAt }: { deliverAt: number }): ReactElement {
	const { t } = useTranslation('vote', { keyPrefix: 'reminder' });
	const { notifications } = useServices();
	const { showToast, showErrorToast } = useToast();
	const { permission, requestPermission } = useNotificationPermission();
	const { isEnabled, setEnabled } = useNotificationToggles();
	const isScheduled = isEnabled('reminder') && permission === 'granted';

	useEffect(() => {
		if (!isScheduled) {
			return;
		}
		const texts = { title: t('notificationTitle'), body: t('notificationBody') };
		notifications
			.scheduleNotification(
				{ ...texts, id: REMINDER_ID, channel: 'reminders', link: VOTE_LINK },
				new Date(deliverAt),
			)
			.catch(showErrorToast);
	}, [deliverAt, isScheduled, notifications, showErrorToast, t]);

	async function enableReminder(): Promise<void> {
		const result = await requestPermission();
		if (result === 'granted') {
			await setEnabled('reminder', true);
		} else if (result === 'denied') {
			showToast(t('permissionDenied'), 'error');
		}
	}

	return isScheduled ? (
		<Button
			label={t('isSet')}
			aria-label={`${t('isSet')}. ${t('cancel')}`}
			icon="bell-check"
			variant="secondary"
			onPress={() => setEnabled('reminder', false).catch(showErrorToast)}
		/>
	) : (
		<Button
			label={t('set')}
			icon="bell-ring-outline"
			onPress={() => enableReminder().catch(showErrorToast)}
		/>
	);
}
