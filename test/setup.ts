import { setImmediate } from 'node:timers/promises';
import { format } from 'node:util';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Dimensions } from 'react-native';
import { runTeardowns } from './teardown';

// These limits only detect a hang. They allow for a heavily loaded two-core machine.
jest.setTimeout(240_000);
configure({ asyncUtilTimeout: 30_000 });

// The preset's font scale is 2, which would select the layouts for large text in every test.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// A query's garbage collection timer lasts for days and retains every module of its test file.
// A worker with that large a heap needs longer to exit than the 500 ms that Jest allows.
const queryTimers: NodeJS.Timeout[] = [];

timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
	setTimeout(callback, delay) {
		const timer = setTimeout(callback, delay).unref();
		queryTimers.push(timer);
		return timer;
	},
	clearTimeout: (timer) => clearTimeout(timer),
	setInterval: (callback, delay) => setInterval(callback, delay).unref(),
	clearInterval: (timer) => clearInterval(timer),
});

afterAll(async () => {
	// The requests that the last teardown settled start further timers.
	await setImmediate();
	queryTimers.forEach((timer) => clearTimeout(timer));
});

// A test that expects an error log overrides this with `jest.spyOn(console, 'error')`.
const loggedErrors: string[] = [];

beforeEach(() => {
	jest.spyOn(console, 'error').mockImplementation((...values) => {
		loggedErrors.push(format(...values));
	});
});

afterEach(async () => {
	await cleanupAsync();
	await runTeardowns();
	onlineManager.setOnline(true);
	if (loggedErrors.length > 0) {
		throw new Error(`The test called console.error:\n${loggedErrors.splice(0).join('\n\n')}`);
	}
});
