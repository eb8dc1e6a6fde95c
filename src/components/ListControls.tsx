import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** Holds the search field or the segmented control that stays above a scrolling list. */
export function ListControls({ children }: PropsWithChildren): ReactElement {
	return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
	controls: {
		gap: spacing.md,
		paddingTop: spacing.md,
		paddingBottom: spacing.xs,
		paddingHorizontal: spacing.lg,
	},
});
