import { useTranslation } from 'react-i18next';
import { type PublicProfile, useSetBlocked } from '../api/blocks';
import { useConfirmedAction } from './useConfirmedAction';

/** Asks first and shows the outcome in a toast. Resolves to whether the change was made. */
type ChangeBlock = (student: Pick<PublicProfile, 'id' | 'nickname'>) => Promise<boolean>;

function useChangeBlock(action: 'block' | 'unblock'): ChangeBlock {
	const { t } = useTranslation('friends');
	const runConfirmedAction = useConfirmedAction();
	const setBlocked = useSetBlocked();
	const isBlocked = action === 'block';

	return ({ id, nickname }) =>
		runConfirmedAction({
			dialog: {
				title: t(`dialogs.${action}.title`, { nickname }),
				message: t(`dialogs.${action}.message`),
				confirmLabel: t(`actions.${action}`),
				icon: isBlocked ? 'account-cancel-outline' : 'account-check-outline',
				isDestructive: isBlocked,
			},
			runAction: () => setBlocked.mutateAsync({ studentId: id, isBlocked }),
			successMessage: t(`toasts.${action}`, { nickname }),
		});
}

export function useBlockStudent(): ChangeBlock {
	return useChangeBlock('block');
}

export function useUnblockStudent(): ChangeBlock {
	return useChangeBlock('unblock');
}
