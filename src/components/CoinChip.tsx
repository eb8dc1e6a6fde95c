import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { formatNumber } from '../i18n/formatters';
import { getHitSlop, MAX_COMPACT_FONT_SCALE, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { CoinIcon } from './CoinIcon';
import { PressableScale } from './PressableScale';

interface CoinChipProps {
	coins: number;
	onPress(): void;
	/** `overlay` is for the blue header and gradients. */
	variant?: 'neutral' | 'overlay';
}

const CHIP_HEIGHT = 40;

export function CoinChip({ coins, onPress, variant = 'neutral' }: CoinChipProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const isOverlay = variant === 'overlay';
	const coinScale = useIncreaseScale(coins);

	return (
		<PressableScale
			aria-label={t('coinCount', { count: coins })}
			hitSlop={getHitSlop(CHIP_HEIGHT)}
			onPress={onPress}
			style={[
				styles.chip,
				{ backgroundColor: isOverlay ? colors.darkOverlay : colors.inputSurface },
			]}
		>
			<Animated.View style={{ transform: [{ scale: coinScale }] }}>
				<CoinIcon />
			</Animated.View>
			<AppText
				variant="bodyStrong"
				color={isOverlay ? 'onPrimary' : 'text'}
				maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
			>
				{formatNumber(coins)}
			</AppText>
		</PressableScale>
	);
}

/** A scale that springs back from an enlarged size each time `amount` increases. */
function useIncreaseScale(amount: number): Animated.Value {
	const shouldReduceMotion = useReduceMotion();
	const [scale] = useState(() => new Animated.Value(1));
	const previousAmountRef = useRef(amount);

	useEffect(() => {
		if (amount > previousAmountRef.current && !shouldReduceMotion) {
			scale.setValue(1.5);
			Animated.spring(scale, { toValue: 1, bounciness: 14, useNativeDriver: true }).start();
		}
		previousAmountRef.current = amount;
	}, [amount, scale, shouldReduceMotion]);

	return scale;
}

const styles = StyleSheet.create({
	chip: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: 6,
		height: CHIP_HEIGHT,
		paddingLeft: 9,
		paddingRight: spacing.md,
		borderRadius: radii.pill,
	},
});
