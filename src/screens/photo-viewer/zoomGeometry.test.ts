import {
	applyTouchMove,
	constrainZoom,
	INITIAL_ZOOM,
	sampleTouches,
	toggleZoom,
} from './zoomGeometry';

function sampleHorizontalTouches(...positions) {
	return sampleTouches(positions.map((x) => ({ x, y: 0 })));
}

test('a pinch keeps the pixel between the fingers at its position', () => {
	const zoom = applyTouchMove(
		INITIAL_ZOOM,
		sampleHorizontalTouches(80, 120),
		sampleHorizontalTouches(60, 140),
	);

	expect(zoom).toEqual({ scale: 2, x: -100, y: 0 });
});

test.each([
	[1, 1],
	[1000, 5],
])('a pinch from 10 to %d dp is limited to scale %d', (distance, expected) => {
	const zoom = applyTouchMove(
		INITIAL_ZOOM,
		sampleHorizontalTouches(0, 10),
		sampleHorizontalTouches(0, distance),
	);

	expect(zoom.scale).toBe(expected);
});

test('lifting one of two fingers does not move the photo', () => {
	const zoom = { scale: 2, x: 10, y: 0 };

	expect(applyTouchMove(zoom, sampleHorizontalTouches(0, 100), sampleHorizontalTouches(0))).toEqual(
		zoom,
	);
});

test('a second double tap restores the initial zoom', () => {
	const tapPoint = { x: 40, y: 20 };

	expect(toggleZoom(toggleZoom(INITIAL_ZOOM, tapPoint), tapPoint)).toEqual(INITIAL_ZOOM);
});

test('panning stops at the edges of the photo', () => {
	expect(constrainZoom({ scale: 2, x: 900, y: 900 }, { width: 400, height: 800 }, 4 / 3)).toEqual({
		scale: 2,
		x: 200,
		y: 0,
	});
});
