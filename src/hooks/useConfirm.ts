import { type OverlayActions, useOverlayActions } from '../providers/overlayContext';

/** Returns a function that opens the app's dialog and resolves to whether the user confirmed. */
export function useConfirm(): OverlayActions['confirm'] {
	return useOverlayActions().confirm;
}
