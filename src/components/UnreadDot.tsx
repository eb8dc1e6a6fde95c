import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useAppTheme } from '../theme';

/** As wide, with its margin, as the chevron that it replaces in a row. */
export function UnreadDot(): ReactElement {
	const { colors } = useAppTheme();
	return <View style={[styles.dot, { backgroundColor: colors.accentText }]} />;
}

const styles = StyleSheet.create({
	dot: { width: 10, height: 10, margin: 6, borderRadius: radii.pill },
});
