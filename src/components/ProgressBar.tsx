import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../theme';
import { clampNumber } from '../utils/numbers';

interface ProgressBarProps {
	/** The accessible name. */
	label: string;
	/** From 0 to `segmentCount`; a fraction fills part of a segment. */
	value: number;
	segmentCount?: number;
	/** `overlay` is white, for gradients and photos. */
	variant?: 'primary' | 'overlay';
}

export function ProgressBar({
	label,
	value,
	segmentCount = 1,
	variant = 'primary',
}: ProgressBarProps): ReactElement {
	const { colors } = useAppTheme();
	const [fillColor, trackColor] =
		variant === 'overlay'
			? [colors.onPrimary, colors.lightOverlay]
			: [colors.primary, colors.border];

	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.round((value / segmentCount) * 100)}
			style={styles.bar}
		>
			{Array.from({ length: segmentCount }, (_, index) => (
				<View key={index} style={[styles.segment, { backgroundColor: trackColor }]}>
					<View
						style={{
							width: `${clampNumber(value - index, 0, 1) * 100}%`,
							backgroundColor: fillColor,
						}}
					/>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.xs },
	segment: {
		flex: 1,
		flexDirection: 'row',
		height: 5,
		borderRadius: radii.pill,
		overflow: 'hidden',
	},
});
