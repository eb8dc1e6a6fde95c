import type { ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { useTransitionProgress } from '../hooks/useTransitionProgress';

interface FadeInProps extends ViewProps {
	/** Offsets in dp that the view slides in from; ignored under Reduce Motion. */
	offsetX?: number;
	offsetY?: number;
}

/** Fades its children in on mount. Change its `key` to replay. */
export function FadeIn({
	offsetX = 0,
	offsetY = 0,
	style,
	...viewProps
}: FadeInProps): ReactElement {
	const progress = useTransitionProgress();
	const shouldReduceMotion = useReduceMotion();

	function interpolateOffset(offset: number): Animated.AnimatedInterpolation<number> {
		return progress.interpolate({
			inputRange: [0, 1],
			outputRange: [shouldReduceMotion ? 0 : offset, 0],
		});
	}

	const transform = [
		{ translateX: interpolateOffset(offsetX) },
		{ translateY: interpolateOffset(offsetY) },
	];
	return <Animated.View {...viewProps} style={[style, { opacity: progress, transform }]} />;
}
