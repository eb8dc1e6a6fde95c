import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsSmallScreen } from '../hooks/useIsSmallScreen';
import { type CardColor, FLOATING_SHADOW, gradients, radii, useAppTheme } from '../theme';
import { Emoji } from './Emoji';
import { GradientFill } from './GradientFill';

interface NoteIllustrationProps {
	emoji: string;
	color?: CardColor;
}

const WIDTH = 232;
const HEIGHT = 168;
const COMPACT_SCALE = 0.7;
const SPARKLE_PATH = 'M0-10C1-3 3-1 10 0 3 1 1 3 0 10-1 3-3 1-10 0-3-1-1-3 0-10z';

const secondaryColors: Record<CardColor, CardColor> = {
	violet: 'rose',
	rose: 'orange',
	orange: 'violet',
	teal: 'blue',
	blue: 'rose',
};

/** A white note with a large emoji, in front of two tilted gradient notes. */
export function NoteIllustration({ emoji, color = 'violet' }: NoteIllustrationProps): ReactElement {
	const { colors } = useAppTheme();
	const isSmallScreen = useIsSmallScreen();
	const isLargeText = useIsLargeText();
	const secondaryColor = secondaryColors[color];
	const [tint] = gradients[color];
	const [secondaryTint] = gradients[secondaryColor];

	return (
		<View
			aria-hidden
			style={[styles.illustration, (isSmallScreen || isLargeText) && styles.compact]}
		>
			<Svg width={WIDTH} height={HEIGHT} style={styles.backdrop}>
				<Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={HEIGHT / 2} fill={tint} opacity={0.12} />
				<Path d={SPARKLE_PATH} fill={colors.coin} transform="translate(196 18) scale(1.2)" />
				<Path d={SPARKLE_PATH} fill={colors.coin} transform="translate(20 138) scale(0.8)" />
				<Path d={SPARKLE_PATH} fill={secondaryTint} transform="translate(40 20) scale(0.6)" />
				<Circle cx={220} cy={40} r={3} fill={tint} />
				<Circle cx={208} cy={146} r={4} fill={tint} opacity={0.45} />
			</Svg>
			<BackgroundNote color={color} side="left" />
			<BackgroundNote color={secondaryColor} side="right" />
			<View style={[styles.frontNote, { backgroundColor: colors.paper }]}>
				<Emoji emoji={emoji} size={52} />
				<View style={[styles.line, styles.frontLine, { backgroundColor: tint }]} />
			</View>
		</View>
	);
}

function BackgroundNote({
	color,
	side,
}: {
	color: CardColor;
	side: 'left' | 'right';
}): ReactElement {
	return (
		<View style={[styles.backgroundNote, styles[side]]}>
			<GradientFill color={color} />
			<View style={styles.line} />
			<View style={[styles.line, styles.shortLine]} />
		</View>
	);
}

const styles = StyleSheet.create({
	illustration: {
		alignSelf: 'center',
		alignItems: 'center',
		justifyContent: 'center',
		width: WIDTH,
		height: HEIGHT,
	},
	compact: {
		marginVertical: (HEIGHT * (COMPACT_SCALE - 1)) / 2,
		transform: [{ scale: COMPACT_SCALE }],
	},
	backdrop: { position: 'absolute' },
	backgroundNote: {
		position: 'absolute',
		top: 40,
		width: 84,
		height: 100,
		gap: 7,
		padding: 14,
		borderRadius: 20,
		overflow: 'hidden',
	},
	left: { left: 26, transform: [{ rotate: '-15deg' }] },
	right: { right: 26, alignItems: 'flex-end', transform: [{ rotate: '14deg' }] },
	frontNote: {
		alignItems: 'center',
		justifyContent: 'center',
		gap: 8,
		width: 100,
		height: 120,
		borderRadius: radii.xl,
		boxShadow: FLOATING_SHADOW,
		transform: [{ rotate: '-3deg' }],
	},
	line: {
		width: 48,
		height: 6,
		borderRadius: radii.pill,
		backgroundColor: 'rgba(255, 255, 255, 0.5)',
	},
	shortLine: { width: 22 },
	frontLine: { opacity: 0.18 },
});
