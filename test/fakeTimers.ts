import { registerTeardown } from './teardown';

/** Fakes the timers until the test ends, except those that reading a `Response` body needs. */
export function installFakeTimers() {
	jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
	registerTeardown(() => jest.useRealTimers());
}
