import { act, renderHook } from '@testing-library/react-native';
import { useCountdown } from './useCountdown';

const deadline = '2027-03-12T10:00:00Z';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-12T09:59:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
	[1_000, 59],
	[90_000, 0],
])('after %d ms of a minute, %d seconds remain', (elapsedMs, expected) => {
	const { result } = renderHook(() => useCountdown(deadline));

	act(() => jest.advanceTimersByTime(elapsedMs));

	expect(result.current).toBe(expected);
});

test('catches up with the clock after timers were paused', () => {
	const { result } = renderHook(() => useCountdown(deadline));

	jest.setSystemTime(new Date('2027-03-12T09:59:49Z'));
	act(() => jest.advanceTimersByTime(1_000));

	expect(result.current).toBe(10);
});
