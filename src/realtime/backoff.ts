const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/**
 * Doubles with `failureCount`, starting at 0. The jitter spreads out the clients that a server
 * restart disconnects at the same moment.
 */
export function getRetryDelayMs(failureCount: number): number {
	const maxDelayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
	return maxDelayMs * (0.25 + 0.75 * Math.random());
}
