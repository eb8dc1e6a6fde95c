import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

const TRANSITION_DURATION_MS = 240;

/** An animated value that eases from `initialValue` to 1 while `isActive`, and to 0 otherwise. */
export function useTransitionProgress(isActive = true, initialValue = 0): Animated.Value {
	const [progress] = useState(() => new Animated.Value(initialValue));

	useEffect(() => {
		const animation = Animated.timing(progress, {
			toValue: isActive ? 1 : 0,
			duration: TRANSITION_DURATION_MS,
			easing: Easing.out(Easing.cubic),
			useNativeDriver: true,
		});
		animation.start();
		return () => animation.stop();
	}, [isActive, progress]);

	return progress;
}
