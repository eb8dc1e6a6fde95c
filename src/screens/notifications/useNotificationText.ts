import { useTranslation } from 'react-i18next';
import type { Notification } from '../../api/notifications';
import { useQuestionText } from '../../hooks/useQuestionText';

export interface NotificationText {
	title: string;
	body?: string;
}

/** Returns a function that describes a notification in the interface's language. */
export function useNotificationText(): (notification: Notification) => NotificationText {
	const { t } = useTranslation('notifications');
	const getQuestionText = useQuestionText();

	function getBody({ kind, question, itemText }: Notification): string | undefined {
		switch (kind) {
			case 'verification_approved':
			case 'verification_rejected':
			case 'report_removed':
			case 'report_kept':
				return t(`bodies.${kind}`);
			default:
				return question ? getQuestionText(question) : (itemText ?? undefined);
		}
	}

	return (notification) => {
		const { kind, actor } = notification;
		const titleKey = kind === 'comment' && !actor ? 'anonymousComment' : kind;
		return {
			title: t(`titles.${titleKey}`, {
				nickname: actor?.nickname,
				// A newer server can send a kind that this release has no translation for.
				defaultValue: t('banners.summary', { count: 1 }),
			}),
			body: getBody(notification),
		};
	};
}
