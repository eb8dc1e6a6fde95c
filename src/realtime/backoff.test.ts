import { getRetryDelayMs } from './backoff';

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

test('the longest delay doubles from 1 s up to 30 s', () => {
	jest.spyOn(Math, 'random').mockReturnValue(1);

	expect([0, 1, 4, 5, 5000].map(getRetryDelayMs)).toEqual([1000, 2000, 16_000, 30_000, 30_000]);
});

test('jitter shortens a delay to a quarter at most', () => {
	jest.spyOn(Math, 'random').mockReturnValue(0);

	expect(getRetryDelayMs(0)).toBe(250);
});
