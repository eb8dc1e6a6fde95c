import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface Point {
	x: number;
	y: number;
}

/** The center of a mounted view, in window coordinates. */
export function measureCenter(viewRef: RefObject<View | null>): Promise<Point> {
	return new Promise((resolve) =>
		viewRef.current?.measureInWindow((x, y, width, height) =>
			resolve({ x: x + width / 2, y: y + height / 2 }),
		),
	);
}
