import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../providers/ServicesProvider';

/** Constant, so that a second reminder replaces the first. */
const REMINDER_ID = 'vote-round';
const REMINDER_LINK = 'hallnote://vote';

/** Schedules a notification on the device for the end of the cooldown, or cancels it. */
export function ReminderButton({ deliverAt }: { deliverAt: number }): ReactElement {
	const { t } = useTranslation(['vote', 'common']);
	const { notifications } = useServices();
	const { showToast, showErrorToast } = useToast();
	const confirm = useConfirm();
	const [isScheduled, setIsScheduled] = useState(false);

	async function offerSystemSettings(): Promise<void> {
		const shouldOpenSettings = await confirm({
			icon: 'bell-off-outline',
			title: t('reminder.permissionTitle'),
			message: t('reminder.permissionMessage'),
			confirmLabel: t('common:openSettings'),
			cancelLabel: t('common:notNow'),
		});
		if (shouldOpenSettings) {
			await notifications.openSettings();
		}
	}

	async function scheduleReminder(): Promise<void> {
		const permission = await notifications.requestPermission();
		if (permission === 'blocked') {
			return offerSystemSettings();
		}
		if (permission !== 'granted') {
			return showToast(t('reminder.permissionDenied'), 'error');
		}
		await notifications.scheduleNotification(
			{
				id: REMINDER_ID,
				channel: 'reminders',
				title: t('reminder.notificationTitle'),
				body: t('reminder.notificationBody'),
				link: REMINDER_LINK,
			},
			new Date(deliverAt),
		);
		setIsScheduled(true);
	}

	async function cancelReminder(): Promise<void> {
		await notifications.cancelNotification(REMINDER_ID);
		setIsScheduled(false);
	}

	return isScheduled ? (
		<Button
			label={t('reminder.isSet')}
			aria-label={`${t('reminder.isSet')}. ${t('reminder.cancel')}`}
			icon="bell-check"
			variant="secondary"
			onPress={() => cancelReminder().catch(showErrorToast)}
		/>
	) : (
		<Button
			label={t('reminder.set')}
			icon="bell-ring-outline"
			onPress={() => scheduleReminder().catch(showErrorToast)}
		/>
	);
}
