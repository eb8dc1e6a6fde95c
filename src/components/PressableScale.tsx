import { type ReactElement, type ReactNode, useState } from 'react';
import {
	Animated,
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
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

	const pressedStyle = shouldReduceMotion
		? { opacity: pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.7] }) }
		: {
				transform: [
					{ scale: pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.97] }) },
				],
			};

	return (
		<AnimatedPressable
			role="button"
			{...pressableProps}
			onPressIn={() => animatePress(1)}
			onPressOut={() => animatePress(0)}
			style={[style, pressedStyle, isDimmed && styles.dimmed]}
		/>
	);
}

const styles = StyleSheet.create({
	dimmed: { opacity: 0.45 },
});
