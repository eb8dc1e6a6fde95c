import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { type GradientName, gradients } from '../theme';

interface GradientFillProps {
	color: GradientName;
}

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export function GradientFill({ color }: GradientFillProps): ReactElement {
	const gradientId = useId();
	const [startColor, endColor] = gradients[color];

	return (
		<View aria-hidden style={[StyleSheet.absoluteFill, styles.fill]}>
			<Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
				<Defs>
					<LinearGradient id={gradientId} x1="0.15" y1="0" x2="0.85" y2="1">
						<Stop offset="0" stopColor={startColor} />
						<Stop offset="1" stopColor={endColor} />
					</LinearGradient>
				</Defs>
				<Rect width={100} height={100} fill={`url(#${gradientId})`} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { pointerEvents: 'none' },
});
