import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CoinIcon } from '../../components/CoinIcon';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { radii, spacing, useAppTheme } from '../../theme';

const COUNT_UP_DURATION_MS = 1100;

/** The coins of a finished round, counted up from 0 unless Reduce Motion is on. */
export function EarnedCoins({ amount }: { amount: number }): ReactElement {
	const { t } = useTranslation('vote');
	const { colors } = useAppTheme();
	const shouldReduceMotion = useReduceMotion();
	const [countedAmount, setCountedAmount] = useState(0);

	useEffect(() => {
		if (shouldReduceMotion) {
			return;
		}
		const counter = new Animated.Value(0);
		counter.addListener(({ value }) => setCountedAmount(Math.round(value)));
		const animation = Animated.timing(counter, {
			toValue: amount,
			duration: COUNT_UP_DURATION_MS,
			easing: Easing.out(Easing.quad),
			// The native driver cannot change text.
			useNativeDriver: false,
		});
		animation.start();
		return () => animation.stop();
	}, [amount, shouldReduceMotion]);

	return (
		<View style={[styles.pill, { backgroundColor: colors.warningSurface }]}>
			<CoinIcon size={20} />
			<AppText variant="smallStrong" color="warningText" style={styles.label}>
				{t('cooldown.earnedCoins', { count: shouldReduceMotion ? amount : countedAmount })}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	pill: {
		alignSelf: 'center',
		flexDirection: 'row',
		alignItems: 'center',
		gap: 6,
		marginVertical: spacing.sm,
		paddingVertical: spacing.sm,
		paddingHorizontal: 14,
		borderRadius: radii.pill,
	},
	label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
