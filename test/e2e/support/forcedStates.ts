import type { Page, Request } from '@playwright/test';
import { API_PATH } from '../../../dev/toolsClient';

/** `loading` never responds, `empty` is a page without items, and an object is the response body. */
export type ForcedState = 'loading' | 'error' | 'empty' | object;

const stalledRequests = new WeakSet<Request>();

/** Answers requests to `apiPath` in place of the server. `*` matches one path segment. */
export async function forceState(page: Page, apiPath: string, state: ForcedState) {
	const pathPattern = new RegExp(`^${API_PATH}${apiPath.replaceAll('*', '[^/]+')}$`);
	await page.route(
		(url) => pathPattern.test(url.pathname),
		async (route) => {
			if (state === 'error') {
				await route.fulfill({
					status: 503,
					json: { code: 'service_unavailable', message: 'Forced by the test' },
				});
			} else if (state === 'empty') {
				await route.fulfill({ json: { items: [], nextCursor: null } });
			} else if (state === 'loading') {
				stalledRequests.add(route.request());
			} else {
				await route.fulfill({ json: state });
			}
		},
	);
}

/** Returns a function that counts the unfinished requests of `page`, except those forced to `loading`. */
export function trackPendingRequests(page: Page) {
	const requests = new Set<Request>();
	page.on('request', (request) => {
		if (request.isNavigationRequest()) {
			requests.clear();
		}
		requests.add(request);
	});
	page.on('response', (response) => requests.delete(response.request()));
	page.on('requestfailed', (request) => requests.delete(request));
	return () => [...requests].filter((request) => !stalledRequests.has(request)).length;
}
