import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ConfirmDialogProps } from '../components/ConfirmDialog';
import { OverlayHost } from '../components/OverlayHost';
import {
	type OverlayActions,
	OverlayActionsContext,
	type OverlayState,
	OverlayStateContext,
} from './overlayContext';

/** Holds the app-wide toast and the queue of confirmation dialogs. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
	const [toast, setToast] = useState<OverlayState['toast']>();
	const [dialogs, setDialogs] = useState<ConfirmDialogProps[]>([]);
	const [hostIds, setHostIds] = useState<string[]>([]);

	const actions = useMemo<OverlayActions>(
		() => ({
			showToast: (message, tone = 'success') =>
				setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, tone })),
			hideToast: () => setToast(undefined),
			confirm: (options) =>
				new Promise((resolve) => {
					const dialog: ConfirmDialogProps = {
						...options,
						onResult: (isConfirmed) => {
							setDialogs((queue) => queue.filter((queued) => queued !== dialog));
							resolve(isConfirmed);
						},
					};
					Keyboard.dismiss();
					setDialogs((queue) => [...queue, dialog]);
				}),
			registerHost: (hostId) => {
				setHostIds((ids) => [hostId, ...ids]);
				return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
			},
		}),
		[],
	);
	const state = useMemo(
		() => ({ toast, dialog: dialogs[0], topHostId: hostIds[0] }),
		[toast, dialogs, hostIds],
	);

	return (
		<OverlayActionsContext value={actions}>
			<OverlayStateContext value={state}>
				<OverlayHost isRoot>{children}</OverlayHost>
			</OverlayStateContext>
		</OverlayActionsContext>
	);
}
