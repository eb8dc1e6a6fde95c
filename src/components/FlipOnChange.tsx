import { type ReactElement, type ReactNode, useState } from 'react';
import { Animated } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { useTransitionProgress } from '../hooks/useTransitionProgress';

interface FlipOnChangeProps {
	value: string | number | boolean | null | undefined;
	/** `x` suits wide content, and `y` narrow content. */
	axis: 'x' | 'y';
	children: ReactNode;
}

/** Flips its children into view when `value` changes after mount; fades under Reduce Motion. */
export function FlipOnChange({ value, ...faceProps }: FlipOnChangeProps): ReactElement {
	const [initialValue] = useState(value);
	return (
		<FlipFace key={String(value)} initialProgress={value === initialValue ? 1 : 0} {...faceProps} />
	);
}

interface FlipFaceProps extends Omit<FlipOnChangeProps, 'value'> {
	initialProgress: number;
}

function FlipFace({ initialProgress, axis, children }: FlipFaceProps): ReactElement {
	const progress = useTransitionProgress(true, initialProgress);
	const angle = progress.interpolate({ inputRange: [0, 1], outputRange: ['90deg', '0deg'] });
	const rotation = axis === 'x' ? { rotateX: angle } : { rotateY: angle };
	const motionStyle = useReduceMotion()
		? { opacity: progress }
		: { transform: [{ perspective: 600 }, rotation] };

	return <Animated.View style={motionStyle}>{children}</Animated.View>;
}
