import { useState } from 'react';
import {
	Animated,
	type GestureResponderHandlers,
	type NativeTouchEvent,
	PanResponder,
	type PanResponderGestureState,
} from 'react-native';
import { useLatestRef } from '../../hooks/useLatestRef';
import {
	applyTouchMove,
	constrainZoom,
	INITIAL_ZOOM,
	type Point,
	sampleTouches,
	type Size,
	toggleZoom,
	type Zoom,
} from './zoomGeometry';

export type Swipe = Pick<PanResponderGestureState, 'dx' | 'dy' | 'vx'>;

export interface ZoomGestureOptions {
	viewport: Size;
	aspectRatio: number;
	animationDurationMs: number;
	/** A one-finger drag on a photo that is not zoomed is reported as a swipe. */
	onSwipeMove(swipe: Swipe): void;
	onSwipeEnd(swipe: Swipe): void;
}

interface ZoomGestures {
	panHandlers: GestureResponderHandlers;
	scale: Animated.Value;
	offset: Animated.ValueXY;
}

const MAX_TAP_DISTANCE = 10;
const DOUBLE_TAP_INTERVAL_MS = 300;
const CANCELED_SWIPE: Swipe = { dx: 0, dy: 0, vx: 0 };

/** Pinch, pan and double-tap zoom. One responder also reports swipes, so the two never compete. */
export function useZoomGestures(options: ZoomGestureOptions): ZoomGestures {
	// A PanResponder holds the gesture in progress, so it must outlive renders.
	const optionsRef = useLatestRef(options);
	const [gestures] = useState(() => createZoomGestures(() => optionsRef.current));
	return gestures;
}

function createZoomGestures(getOptions: () => ZoomGestureOptions): ZoomGestures {
	const scale = new Animated.Value(1);
	const offset = new Animated.ValueXY();
	let zoom = INITIAL_ZOOM;
	let previousSample = sampleTouches([]);
	let gestureType: 'tap' | 'swipe' | 'zoom' = 'tap';
	let lastTapTime = -Infinity;

	function getCenteredPoint({ pageX, pageY }: Pick<NativeTouchEvent, 'pageX' | 'pageY'>): Point {
		const { width, height } = getOptions().viewport;
		return { x: pageX - width / 2, y: pageY - height / 2 };
	}

	function updateZoom(requestedZoom: Zoom): void {
		const { viewport, aspectRatio } = getOptions();
		zoom = constrainZoom(requestedZoom, viewport, aspectRatio);
	}

	function handleTap(time: number): void {
		if (time - lastTapTime > DOUBLE_TAP_INTERVAL_MS) {
			lastTapTime = time;
			return;
		}
		lastTapTime = -Infinity;
		updateZoom(toggleZoom(zoom, previousSample));
		const config = { duration: getOptions().animationDurationMs, useNativeDriver: true };
		Animated.timing(scale, { ...config, toValue: zoom.scale }).start();
		Animated.timing(offset, { ...config, toValue: { x: zoom.x, y: zoom.y } }).start();
	}

	const { panHandlers } = PanResponder.create({
		onStartShouldSetPanResponder: () => true,
		onPanResponderGrant: ({ nativeEvent }) => {
			gestureType = 'tap';
			previousSample = sampleTouches(nativeEvent.touches.map(getCenteredPoint));
		},
		onPanResponderMove: ({ nativeEvent }, gesture) => {
			const sample = sampleTouches(nativeEvent.touches.map(getCenteredPoint));
			if (nativeEvent.touches.length > 1) {
				gestureType = 'zoom';
			} else if (gestureType === 'tap' && Math.hypot(gesture.dx, gesture.dy) > MAX_TAP_DISTANCE) {
				gestureType = zoom.scale > 1 ? 'zoom' : 'swipe';
			}

			if (gestureType === 'zoom') {
				updateZoom(applyTouchMove(zoom, previousSample, sample));
				scale.setValue(zoom.scale);
				offset.setValue(zoom);
			} else if (gestureType === 'swipe') {
				getOptions().onSwipeMove(gesture);
			}
			previousSample = sample;
		},
		onPanResponderRelease: ({ nativeEvent }, gesture) => {
			if (gestureType === 'tap') {
				handleTap(nativeEvent.timestamp);
			} else {
				getOptions().onSwipeEnd(gestureType === 'swipe' ? gesture : CANCELED_SWIPE);
			}
		},
		onPanResponderTerminate: () => getOptions().onSwipeEnd(CANCELED_SWIPE),
	});

	return { panHandlers, scale, offset };
}
