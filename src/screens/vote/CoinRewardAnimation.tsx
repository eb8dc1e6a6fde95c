import {
	type ReactElement,
	type RefObject,
	useEffect,
	useEffectEvent,
	useRef,
	useState,
} from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CoinIcon } from '../../components/CoinIcon';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { FLOATING_SHADOW, radii, spacing, useAppTheme } from '../../theme';
import { measureCenter, type Point } from './measureCenter';

export interface CoinReward {
	pollId: string;
	amount: number;
	/** Measured on the press, before the tile slides away. */
	tileCenter: Promise<Point>;
}

interface CoinRewardAnimationProps {
	reward: CoinReward;
	destinationRef: RefObject<View | null>;
	onEnd(): void;
}

const DURATION_MS = 400;
const LABEL_WIDTH = 84;
const LABEL_HEIGHT = 40;

/** Moves "+5" from the chosen tile to the coin chip. Under Reduce Motion it fades on the tile. */
export function CoinRewardAnimation({
	reward: { amount, tileCenter },
	destinationRef,
	onEnd,
}: CoinRewardAnimationProps): ReactElement {
	const { colors } = useAppTheme();
	const shouldReduceMotion = useReduceMotion();
	const originRef = useRef<View>(null);
	const [progress] = useState(() => new Animated.Value(0));
	const [path, setPath] = useState<Point[]>();
	const notifyEnd = useEffectEvent(onEnd);

	useEffect(() => {
		Promise.all([
			measureCenter(originRef),
			tileCenter,
			shouldReduceMotion ? tileCenter : measureCenter(destinationRef),
		]).then(([origin, ...points]) =>
			setPath(points.map(({ x, y }) => ({ x: x - origin.x, y: y - origin.y }))),
		);
	}, [destinationRef, shouldReduceMotion, tileCenter]);

	useEffect(() => {
		if (!path) {
			return;
		}
		const animation = Animated.timing(progress, {
			toValue: 1,
			duration: DURATION_MS,
			easing: Easing.inOut(Easing.quad),
			useNativeDriver: true,
		});
		animation.start(({ finished }) => finished && notifyEnd());
		return () => animation.stop();
	}, [path, progress]);

	function interpolateProgress(outputRange: number[]): Animated.AnimatedInterpolation<number> {
		return progress.interpolate({ inputRange: [0, 1], outputRange });
	}

	const motionStyle = path && {
		opacity: progress.interpolate({ inputRange: [0, 0.03, 0.95, 1], outputRange: [0, 1, 1, 0] }),
		transform: [
			{ translateX: interpolateProgress(path.map(({ x }) => x)) },
			{ translateY: interpolateProgress(path.map(({ y }) => y)) },
			{ scale: shouldReduceMotion ? 1 : interpolateProgress([1.2, 0.75]) },
		],
	};

	return (
		<View ref={originRef} aria-hidden collapsable={false} style={styles.origin}>
			{motionStyle && (
				<Animated.View style={[styles.label, { backgroundColor: colors.paper }, motionStyle]}>
					<CoinIcon />
					<AppText variant="heading" color="paperText" allowFontScaling={false}>
						{`+${amount}`}
					</AppText>
				</Animated.View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	origin: {
		position: 'absolute',
		top: 0,
		left: 0,
		width: LABEL_WIDTH,
		height: LABEL_HEIGHT,
		pointerEvents: 'none',
	},
	label: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: spacing.xs,
		borderRadius: radii.pill,
		boxShadow: FLOATING_SHADOW,
	},
});
