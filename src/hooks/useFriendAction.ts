import { useTranslation } from 'react-i18next';
import { type FriendAction, type Schoolmate, useChangeRelationship } from '../api/friends';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

/** Returns a function that asks before a destructive action, runs it and shows the outcome. */
export function useFriendAction({
	id,
	nickname,
}: Schoolmate): (action: FriendAction) => Promise<void> {
	const { t } = useTranslation('friends');
	const confirm = useConfirm();
	const { showToast, showErrorToast } = useToast();
	const changeRelationship = useChangeRelationship();

	async function confirmAction(action: FriendAction): Promise<boolean> {
		if (action === 'send' || action === 'accept') {
			return true;
		}
		return confirm({
			title: t(`dialogs.${action}.title`, { nickname }),
			message: t(`dialogs.${action}.message`),
			confirmLabel: t(`actions.${action}`),
			cancelLabel: t(`dialogs.${action}.dismiss`),
			icon: 'account-minus-outline',
			isDestructive: true,
		});
	}

	return async (action) => {
		if (!(await confirmAction(action))) {
			return;
		}
		try {
			const { relationship } = await changeRelationship.mutateAsync({ action, studentId: id });
			// The other student may have sent or accepted a request in the meantime.
			showToast(t(`toasts.${relationship === 'friend' ? 'accept' : action}`, { nickname }));
		} catch (error) {
			showErrorToast(error);
		}
	};
}
