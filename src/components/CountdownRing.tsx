import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatCountdown } from '../i18n/formatters';
import { MAX_COMPACT_FONT_SCALE, spacing, useAppTheme } from '../theme';
import { clampNumber } from '../utils/numbers';
import { AppText } from './AppText';

interface CountdownRingProps {
	remainingSeconds: number;
	totalSeconds: number;
	caption: string;
}

const RING_SIZE = 204;
const STROKE_WIDTH = 12;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const circleProps = {
	cx: RING_SIZE / 2,
	cy: RING_SIZE / 2,
	r: RADIUS,
	strokeWidth: STROKE_WIDTH,
	fill: 'none',
};

export function CountdownRing({
	remainingSeconds,
	totalSeconds,
	caption,
}: CountdownRingProps): ReactElement {
	const { colors } = useAppTheme();
	const elapsedFraction = 1 - clampNumber(remainingSeconds / totalSeconds, 0, 1);

	return (
		<View accessible role="timer" style={styles.container}>
			<View style={[StyleSheet.absoluteFill, styles.ring]}>
				<Svg width={RING_SIZE} height={RING_SIZE}>
					<Circle {...circleProps} stroke={colors.inputSurface} />
					<Circle
						{...circleProps}
						stroke={colors.primary}
						strokeLinecap="round"
						strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
						strokeDashoffset={CIRCUMFERENCE * elapsedFraction}
					/>
				</Svg>
			</View>
			<AppText variant="display" allowFontScaling={false} style={styles.digits}>
				{formatCountdown(remainingSeconds)}
			</AppText>
			<AppText
				variant="small"
				color="supportingText"
				align="center"
				maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
			>
				{caption}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		alignSelf: 'center',
		alignItems: 'center',
		justifyContent: 'center',
		width: RING_SIZE,
		height: RING_SIZE,
		padding: spacing.xl,
	},
	// An SVG circle starts at three o'clock.
	ring: { transform: [{ rotate: '-90deg' }] },
	digits: { fontVariant: ['tabular-nums'] },
});
