import { setTimeout } from 'node:timers/promises';

/** Covers a job that runs once a minute. */
const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 50;

/** Calls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
	description: string,
	getValue: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
	const deadline = Date.now() + TIMEOUT_MS;
	while (Date.now() < deadline) {
		const value = await getValue();
		if (value) {
			return value;
		}
		await setTimeout(POLL_INTERVAL_MS);
	}
	throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}.`);
}
