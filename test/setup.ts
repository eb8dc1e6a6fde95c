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

// The query cache's garbage collection timers last for days and would keep Jest running.
timeoutManager.setTimeoutProvider({
	setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
	clearTimeout: (timer) => clearTimeout(timer),
	setInterval: (callback, delay) => setInterval(callback, delay).unref(),
	clearInterval: (timer) => clearInterval(timer),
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
	runTeardowns();
	onlineManager.setOnline(true);
	if (loggedErrors.length > 0) {
		throw new Error(`The test called console.error:\n${loggedErrors.splice(0).join('\n\n')}`);
	}
});
