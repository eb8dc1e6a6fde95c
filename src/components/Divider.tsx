import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../theme';

export function Divider(): ReactElement {
	const { colors } = useAppTheme();
	return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
	divider: { height: 1, marginHorizontal: spacing.lg },
});
