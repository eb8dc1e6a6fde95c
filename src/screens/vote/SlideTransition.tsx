import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useReduceMotion } from '../../hooks/useReduceMotion';

const SLIDE_DURATION_MS = 240;

interface Slides {
	current: ReactElement;
	previous?: ReactElement;
}

/**
 * When its child's `key` changes, slides the previous child out and the new one in. Neither takes
 * presses meanwhile, or the second press of a double tap would vote on the next poll.
 */
export function SlideTransition({ children }: { children: ReactElement }): ReactElement {
	const [{ current, previous }, setSlides] = useState<Slides>({ current: children });
	if (children !== current) {
		setSlides({ current: children, previous: children.key === current.key ? previous : current });
	}

	return (
		<View style={[styles.container, previous && styles.sliding]}>
			{[previous, current].map(
				(element) =>
					element && (
						<Slide
							key={element.key}
							initialOffset={previous ? 1 : 0}
							isLeaving={element === previous}
							onLeft={() => setSlides((slides) => ({ current: slides.current }))}
						>
							{element}
						</Slide>
					),
			)}
		</View>
	);
}

interface SlideProps {
	/** In screen widths. */
	initialOffset: number;
	isLeaving: boolean;
	onLeft(): void;
	children: ReactNode;
}

function Slide({ initialOffset, isLeaving, onLeft, children }: SlideProps): ReactElement {
	const { width } = useSafeAreaFrame();
	const shouldReduceMotion = useReduceMotion();
	const [offset] = useState(() => new Animated.Value(initialOffset));
	const notifyLeft = useEffectEvent(onLeft);

	useEffect(() => {
		const animation = Animated.timing(offset, {
			toValue: isLeaving ? -1 : 0,
			duration: SLIDE_DURATION_MS,
			easing: Easing.out(Easing.cubic),
			useNativeDriver: true,
		});
		animation.start(() => isLeaving && notifyLeft());
		return () => animation.stop();
	}, [isLeaving, offset]);

	const inputRange = [-1, 0, 1];
	const motionStyle = shouldReduceMotion
		? { opacity: offset.interpolate({ inputRange, outputRange: [0, 1, 0] }) }
		: {
				transform: [
					{ translateX: offset.interpolate({ inputRange, outputRange: [-width, 0, width] }) },
					{ scale: offset.interpolate({ inputRange, outputRange: [0.92, 1, 0.92] }) },
				],
			};

	return (
		<Animated.View aria-hidden={isLeaving} style={[StyleSheet.absoluteFill, motionStyle]}>
			{children}
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1, overflow: 'hidden' },
	sliding: { pointerEvents: 'none' },
});
