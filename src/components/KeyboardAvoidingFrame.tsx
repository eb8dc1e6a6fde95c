import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Pads its bottom by the keyboard's overlap on both platforms: an edge-to-edge Android window is not
 * resized. It must start at the top of the window, because `KeyboardAvoidingView` compares its
 * parent-relative frame with the keyboard's window coordinates.
 */
export function KeyboardAvoidingFrame({ style, ...viewProps }: ViewProps): ReactElement {
	const insets = useSafeAreaInsets();

	return (
		<KeyboardAvoidingView
			{...viewProps}
			behavior="padding"
			// Lets the content's own safe-area padding slide under the keyboard.
			keyboardVerticalOffset={-insets.bottom}
			style={[styles.frame, { paddingLeft: insets.left, paddingRight: insets.right }, style]}
		/>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1 },
});
