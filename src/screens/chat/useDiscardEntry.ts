import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { removeOutboxEntry } from '../../store/outboxThunks';

/** Returns a function that asks for confirmation and then removes an outbox entry. */
export function useDiscardEntry(): (clientId: string) => void {
	const { t } = useTranslation('chat', { keyPrefix: 'message' });
	const { showErrorToast } = useToast();
	const confirm = useConfirm();
	const dispatch = useAppDispatch();

	async function discardEntry(clientId: string): Promise<void> {
		const isConfirmed = await confirm({
			title: t('discardTitle'),
			message: t('discardMessage'),
			confirmLabel: t('discard'),
			icon: 'trash-can-outline',
			isDestructive: true,
		});
		if (isConfirmed) {
			await dispatch(removeOutboxEntry(clientId));
		}
	}

	return (clientId) => {
		discardEntry(clientId).catch(showErrorToast);
	};
}
