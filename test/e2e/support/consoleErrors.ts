import type { BrowserContext } from '@playwright/test';

const EXPECTED_MESSAGES = [
	// Chromium's own line for a request that the server refused, or that a test made fail.
	/^Failed to load resource: .*(status of (4\d\d|503)|net::ERR_(FAILED|INTERNET_DISCONNECTED))/,
	/^WebSocket connection to .*(ERR_INTERNET_DISCONNECTED|Authentication failed|code: 4\d\d|closed before)/,
	// react-native-web has no native animation driver, and says so once per page.
	/^Animated: `useNativeDriver` is not supported/,
];

/** Appends each uncaught exception and each unexpected error or warning of `context` to `messages`. */
export function collectConsoleErrors(context: BrowserContext, messages: string[]) {
	context.on('weberror', (webError) =>
		messages.push(webError.error().stack ?? String(webError.error())),
	);
	context.on('console', (message) => {
		const text = message.text();
		const isExpected = EXPECTED_MESSAGES.some((pattern) => pattern.test(text));
		if (['error', 'warning'].includes(message.type()) && !isExpected) {
			messages.push(`${text} (${message.location().url})`);
		}
	});
}
