import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, radii, useAppTheme } from '../theme';
import { AppText } from './AppText';

interface BadgeProps {
	count: number;
	style?: StyleProp<ViewStyle>;
}

const MAX_DISPLAYED_COUNT = 99;

export function Badge({ count, style }: BadgeProps): ReactElement | null {
	const { colors } = useAppTheme();
	if (count <= 0) {
		return null;
	}

	return (
		<View style={[styles.badge, { backgroundColor: colors.badge }, style]}>
			<AppText
				variant="captionStrong"
				color="onPrimary"
				maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
			>
				{count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		minWidth: 20,
		minHeight: 20,
		paddingHorizontal: 5,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radii.pill,
	},
});
