import { clampNumber } from '../../utils/numbers';

/** In dp from the center of the viewport. */
export interface Point {
	x: number;
	y: number;
}

export interface Size {
	width: number;
	height: number;
}

export interface Zoom extends Point {
	scale: number;
}

/** The midpoint of the touches, and the distance between them (0 for one touch). */
export interface TouchSample extends Point {
	distance: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export function sampleTouches([first = INITIAL_ZOOM, second = first]: Point[]): TouchSample {
	return {
		x: (first.x + second.x) / 2,
		y: (first.y + second.y) / 2,
		distance: Math.hypot(first.x - second.x, first.y - second.y),
	};
}

/** Scales the photo so that the pixel that was at `source` ends up at `destination`. */
function scaleAroundPoint(zoom: Zoom, scale: number, source: Point, destination = source): Zoom {
	const ratio = scale / zoom.scale;
	return {
		scale,
		x: destination.x - (source.x - zoom.x) * ratio,
		y: destination.y - (source.y - zoom.y) * ratio,
	};
}

export function applyTouchMove(zoom: Zoom, previous: TouchSample, current: TouchSample): Zoom {
	// Adding or lifting a finger moves the midpoint although no finger has moved.
	if ((previous.distance === 0) !== (current.distance === 0)) {
		return zoom;
	}
	const ratio = previous.distance === 0 ? 1 : current.distance / previous.distance;
	return scaleAroundPoint(zoom, clampNumber(zoom.scale * ratio, 1, MAX_SCALE), previous, current);
}

export function toggleZoom(zoom: Zoom, tapPoint: Point): Zoom {
	return zoom.scale > 1 ? INITIAL_ZOOM : scaleAroundPoint(zoom, DOUBLE_TAP_SCALE, tapPoint);
}

/** Stops a photo of `aspectRatio` at its edges, and centers it on an axis that it does not fill. */
export function constrainZoom(zoom: Zoom, viewport: Size, aspectRatio: number): Zoom {
	const width = Math.min(viewport.width, viewport.height * aspectRatio) * zoom.scale;
	const maxX = Math.max(0, (width - viewport.width) / 2);
	const maxY = Math.max(0, (width / aspectRatio - viewport.height) / 2);
	return {
		scale: zoom.scale,
		x: clampNumber(zoom.x, -maxX, maxX),
		y: clampNumber(zoom.y, -maxY, maxY),
	};
}
