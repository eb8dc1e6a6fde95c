import { type PropsWithChildren, type ReactElement, useContext, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import {
	type OverlayState,
	OverlayStateContext,
	useOverlayActions,
} from '../providers/overlayContext';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

interface OverlayHostProps extends PropsWithChildren {
	/** The root host draws whenever no other host is registered. */
	isRoot?: boolean;
}

/**
 * Draws the toast and the dialog above its children. The app root and each open sheet have a host,
 * and only the topmost one draws. They are plain views because iOS refuses to present a `Modal`
 * while another is open or dismissing.
 */
export function OverlayHost({ isRoot, children }: OverlayHostProps): ReactElement {
	const generatedId = useId();
	const hostId = isRoot ? undefined : generatedId;
	const { registerHost, hideToast } = useOverlayActions();
	const state = useContext(OverlayStateContext);
	const { toast, dialog }: OverlayState = state.topHostId === hostId ? state : {};

	useEffect(() => (hostId ? registerHost(hostId) : undefined), [hostId, registerHost]);

	return (
		<View style={styles.fill}>
			<View style={styles.fill} collapsable={false} aria-hidden={dialog !== undefined}>
				{children}
			</View>
			{dialog && <ConfirmDialog {...dialog} />}
			{toast && (
				<Toast key={toast.id} message={toast.message} tone={toast.tone} onTimeout={hideToast} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});
