import { type ReactElement, type ReactNode, useState } from 'react';
import {
	Animated,
	Pressable,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';

export interface PressableScaleProps extends Omit<
	PressableProps,
	'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
	/** Draws the control as unavailable. A busy control is `disabled` without being dimmed. */
	isDimmed?: boolean;
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: shrinks while pressed, or fades under Reduce Motion. */
export function PressableScale({
	isDimmed,
	style,
	...pressableProps
}: PressableScaleProps): ReactElement {
	const shouldReduceMotion = useReduceMotion();
	const [pressProgress] = useState(() => new Animated.Value(0));

	function animatePress(toValue: number): void {
		Animated.timing(pressProgress, { toValue, duration: 100, useNativeDriver: true }).start();
	}

	function interpolatePress(
		...outputRange: [number, number]
	): Animated.AnimatedInterpolation<number> {
		return pressProgress.interpolate({ inputRange: [0, 1], outputRange });
	}

	const opacity = isDimmed ? 0.45 : 1;
	const pressedStyle = shouldReduceMotion
		? { opacity: interpolatePress(opacity, opacity * 0.7) }
		: { opacity, transform: [{ scale: interpolatePress(1, 0.97) }] };

	return (
		<AnimatedPressable
			role="button"
			{...pressableProps}
			onPressIn={() => animatePress(1)}
			onPressOut={() => animatePress(0)}
			style={[style, pressedStyle]}
		/>
	);
}
