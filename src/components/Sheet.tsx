import { type ReactElement, useContext, useEffect, useEffectEvent } from 'react';
import { Keyboard, Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useLatestRef } from '../hooks/useLatestRef';
import { OverlayStateContext } from '../providers/overlayContext';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

export interface SheetProps extends SheetFrameProps {
	isOpen: boolean;
	/**
	 * Called once the sheet has left the screen. Open another sheet, a photo picker or the share
	 * dialog from here: iOS refuses to present while a modal is dismissing.
	 */
	onClosed?(): void;
}

export function Sheet({ onClosed, ...frameProps }: SheetProps): ReactElement {
	const { dialog } = useContext(OverlayStateContext);
	const { isOpen, title, onClose } = frameProps;
	// On Android, the children unmount without receiving the props of the closing render.
	const onClosedRef = useLatestRef(onClosed);

	useEffect(() => {
		if (isOpen && Keyboard.isVisible()) {
			Keyboard.dismiss();
		}
	}, [isOpen]);

	return (
		<Modal
			visible={isOpen}
			aria-label={title}
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="fade"
			// An open Modal receives Android's back press in place of the dialog's BackHandler.
			onRequestClose={() => (dialog ? dialog.onResult(false) : onClose())}
		>
			{/* A tab's screen has no bottom inset, but its sheet covers the tab bar. */}
			<SafeAreaProvider>
				<SheetFrame {...frameProps} />
			</SafeAreaProvider>
			<UnmountListener onUnmount={() => onClosedRef.current?.()} />
		</Modal>
	);
}

/** `Modal.onDismiss` is iOS-only, but on both platforms the children unmount after the dismissal. */
function UnmountListener({ onUnmount }: { onUnmount(): void }): null {
	const notifyUnmount = useEffectEvent(onUnmount);
	useEffect(() => () => notifyUnmount(), []);
	return null;
}
