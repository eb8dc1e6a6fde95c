import { useTranslation } from 'react-i18next';
import { type PublicProfile, useSetBlocked } from '../api/blocks';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

/** Asks first and shows the outcome in a toast. Resolves to whether the change was made. */
type ChangeBlock = (student: Pick<PublicProfile, 'id' | 'nickname'>) => Promise<boolean>;

function useChangeBlock(action: 'block' | 'unblock'): ChangeBlock {
	const { t } = useTranslation('friends');
	const confirm = useConfirm();
	const { showToast, showErrorToast } = useToast();
	const setBlocked = useSetBlocked();
	const isBlocked = action === 'block';

	return async ({ id, nickname }) => {
		const isConfirmed = await confirm({
			title: t(`dialogs.${action}.title`, { nickname }),
			message: t(`dialogs.${action}.message`),
			confirmLabel: t(`actions.${action}`),
			icon: isBlocked ? 'account-cancel-outline' : 'account-check-outline',
			isDestructive: isBlocked,
		});
		if (!isConfirmed) {
			return false;
		}
		try {
			await setBlocked.mutateAsync({ studentId: id, isBlocked });
		} catch (error) {
			showErrorToast(error);
			return false;
		}
		showToast(t(`toasts.${action}`, { nickname }));
		return true;
	};
}

export function useBlockStudent(): ChangeBlock {
	return useChangeBlock('block');
}

export function useUnblockStudent(): ChangeBlock {
	return useChangeBlock('unblock');
}
