import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/**
 * Asks before a back press, gesture or close button removes a screen while `hasDraft` is true.
 * Returns a function that disables the guard; call it after saving and before navigating away.
 */
export function useDiscardGuard(hasDraft: boolean): () => void {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const confirm = useConfirm();
	const isDisabledRef = useRef(false);

	function confirmDiscard(): Promise<boolean> {
		return confirm({
			title: t('discardDraft.title'),
			message: t('discardDraft.message'),
			confirmLabel: t('discardDraft.confirm'),
			cancelLabel: t('discardDraft.cancel'),
			icon: 'pencil-off-outline',
			isDestructive: true,
		});
	}

	usePreventRemove(hasDraft, async ({ data }) => {
		if (isDisabledRef.current || (await confirmDiscard())) {
			navigation.dispatch(data.action);
		}
	});

	return useCallback(() => {
		isDisabledRef.current = true;
	}, []);
}
