import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

interface ScrollContentProps {
	/** Enables pull-to-refresh, which spins until the returned promise settles. */
	onRefresh?(): unknown;
	contentStyle?: StyleProp<ViewStyle>;
	children?: ReactNode;
}

/** A scrolling screen body with the standard padding and gap. It is at least as tall as the screen. */
export function ScrollContent({
	onRefresh,
	contentStyle,
	children,
}: ScrollContentProps): ReactElement {
	const refreshControl = useRefreshControl(onRefresh);

	return (
		<KeyboardAwareScrollView
			refreshControl={refreshControl}
			contentStyle={[styles.content, contentStyle]}
		>
			{children}
		</KeyboardAwareScrollView>
	);
}

const styles = StyleSheet.create({
	content: { gap: spacing.md, padding: spacing.lg },
});
