import { useCallback } from 'react';
import { type OverlayActions, useOverlayActions } from '../providers/overlayContext';
import { useErrorMessage } from './useErrorMessage';

interface ToastActions {
	showToast: OverlayActions['showToast'];
	/** Shows the translated message of a failed request. */
	showErrorToast(error: unknown): void;
}

export function useToast(): ToastActions {
	const { showToast } = useOverlayActions();
	const getErrorMessage = useErrorMessage();
	const showErrorToast = useCallback(
		(error: unknown) => showToast(getErrorMessage(error), 'error'),
		[getErrorMessage, showToast],
	);
	return { showToast, showErrorToast };
}
