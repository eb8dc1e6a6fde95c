import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectOutboxEntries } from '../store/outboxSlice';
import { signOut } from '../store/sessionThunks';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

/** Returns a function that signs out. It asks first if that would erase unsent messages. */
export function useSignOut({ alwaysConfirms = false } = {}): () => Promise<void> {
	const { t } = useTranslation(['settings', 'common']);
	const { showErrorToast } = useToast();
	const confirm = useConfirm();
	const dispatch = useAppDispatch();
	const unsentCount = useAppSelector(selectOutboxEntries).length;

	function confirmSignOut(): Promise<boolean> {
		return confirm({
			icon: 'logout',
			title: t('signOut.title'),
			message: unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message'),
			confirmLabel: t('common:signOut'),
			isDestructive: unsentCount > 0,
		});
	}

	return async () => {
		const needsConfirmation = alwaysConfirms || unsentCount > 0;
		if (!needsConfirmation || (await confirmSignOut())) {
			await dispatch(signOut()).catch(showErrorToast);
		}
	};
}
