import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Animated,
	type DimensionValue,
	Easing,
	type StyleProp,
	StyleSheet,
	View,
	type ViewStyle,
} from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { radii, spacing, useAppTheme } from '../theme';
import { Card } from './Card';
import { FieldGroup } from './FieldGroup';

interface SkeletonProps {
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** Pulses the `SkeletonBlock`s inside it and announces them once as loading. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
	const { t } = useTranslation();
	const shouldReduceMotion = useReduceMotion();
	const [phase] = useState(() => new Animated.Value(0));

	useEffect(() => {
		if (shouldReduceMotion) {
			return;
		}
		const animation = Animated.loop(
			Animated.timing(phase, {
				toValue: 1,
				duration: 1400,
				easing: Easing.linear,
				useNativeDriver: true,
			}),
		);
		animation.start();
		return () => animation.stop();
	}, [phase, shouldReduceMotion]);

	const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
	return (
		<Animated.View
			accessible
			role="progressbar"
			aria-label={t('loading')}
			style={[styles.skeleton, style, { opacity }]}
		>
			{children}
		</Animated.View>
	);
}

interface SkeletonBlockProps {
	width?: DimensionValue;
	height?: DimensionValue;
	radius?: number;
	style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({
	width = '100%',
	height = 14,
	radius = radii.sm,
	style,
}: SkeletonBlockProps): ReactElement {
	const { colors } = useAppTheme();
	return (
		<View
			style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]}
		/>
	);
}

interface SkeletonRowsProps {
	count?: number;
	leading?: 'avatar' | 'tile' | 'none';
}

export function SkeletonRows({ count = 6, leading = 'avatar' }: SkeletonRowsProps): ReactElement {
	return (
		<Skeleton>
			<FieldGroup>
				{Array.from({ length: count }, (_, index) => (
					<View key={index} style={styles.row}>
						{leading === 'avatar' && <SkeletonBlock width={44} height={44} radius={radii.pill} />}
						{leading === 'tile' && <SkeletonBlock width={52} height={52} radius={radii.lg} />}
						<View style={styles.rowLines}>
							<SkeletonBlock width={index % 2 === 0 ? '65%' : '48%'} />
							<SkeletonBlock width="35%" height={10} />
						</View>
					</View>
				))}
			</FieldGroup>
		</Skeleton>
	);
}

interface SkeletonCardsProps {
	count?: number;
	/** `text` stands for outlined cards, `gradient` for gradient cards. */
	variant?: 'text' | 'gradient';
}

export function SkeletonCards({ count = 3, variant = 'text' }: SkeletonCardsProps): ReactElement {
	return (
		<Skeleton>
			{Array.from({ length: count }, (_, index) =>
				variant === 'gradient' ? (
					<SkeletonBlock key={index} height={200} radius={radii.xl} />
				) : (
					<Card key={index} style={styles.card}>
						<SkeletonBlock width={56} height={22} />
						<SkeletonBlock width="72%" height={16} />
						<SkeletonBlock height={12} />
						<SkeletonBlock width="40%" height={12} />
					</Card>
				),
			)}
		</Skeleton>
	);
}

const styles = StyleSheet.create({
	skeleton: { gap: spacing.md },
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.md,
		minHeight: 64,
		paddingVertical: 10,
		paddingHorizontal: spacing.lg,
	},
	rowLines: { flex: 1, gap: 10 },
	card: { gap: 14 },
});
