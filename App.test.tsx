import { useQuery } from '@tanstack/react-query';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from './App';
import { buildBadges, buildMe } from './test/factories/account';
import { buildPost, createBoardApi } from './test/factories/board';
import { createErrorResponse, failConnection, FakeApi, neverRespond } from './test/fakeApi';
import { PHONE_METRICS, renderApp, renderInApp } from './test/renderApp';
import { TEST_CONFIG } from './test/stand-ins/services';
import { createTestDevice } from './test/testDevice';

const INBOX_WITH_BADGE = 'Inbox, 3 new';

function renderRoot(services) {
	render(
		<SafeAreaProvider initialMetrics={PHONE_METRICS}>
			<App services={services} config={TEST_CONFIG} />
		</SafeAreaProvider>,
	);
}

async function renderAppWithCachedBadges() {
	const api = new FakeApi().setReply('GET /badges', buildBadges({ unreadVoteCount: 3 }));
	const app = await renderApp({ api });
	await screen.findByLabelText(INBOX_WITH_BADGE);
	return app;
}

test('a stored session opens the tabs and hides the splash screen', async () => {
	const { services } = await createTestDevice();

	renderRoot(services);

	expect(await screen.findByLabelText('Inbox')).toBeOnTheScreen();
	expect(services.splashScreen.hideSplashScreen).toHaveBeenCalled();
});

test('a failure to read the device offers a retry', async () => {
	const { services } = await createTestDevice();
	services.tokenStorage.loadTokens.mockRejectedValueOnce(new Error('The keychain is locked'));
	jest.spyOn(console, 'error').mockImplementationOnce(() => {});
	renderRoot(services);

	await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

	expect(await screen.findByLabelText('Inbox')).toBeOnTheScreen();
});

test('a failure to load an uncached account waits for a retry', async () => {
	const api = new FakeApi().setReply('GET /me', createErrorResponse(500, 'internal'));
	const { user } = await renderApp({
		api,
		configureServices: ({ database }) => database.runStatement('DELETE FROM cached_queries'),
	});
	const retryButton = await screen.findByRole('button', { name: 'Try again' });
	api.setReply('GET /me', buildMe());

	await user.press(retryButton);

	expect(await screen.findByLabelText('Inbox')).toBeOnTheScreen();
	expect(api.getRequests('GET /me')).toHaveLength(2);
});

test.each([
	['before any network reply', neverRespond],
	['when the server is unreachable', failConnection],
])('a cold start with a cache shows content %s', async (_description, reply) => {
	const post = buildPost();
	const { api, restartApp } = await renderApp({ api: createBoardApi(post), tab: 'BoardTab' });
	await screen.findByText(post.title);
	api.replaceAllReplies(reply);

	await restartApp();

	expect(screen.getByText(post.title)).toBeOnTheScreen();
});

test('a cold start with no network shows cached content under the offline banner', async () => {
	const { restartApp, setOnline } = await renderAppWithCachedBadges();
	await setOnline(false);

	await restartApp();

	expect(screen.getByLabelText(INBOX_WITH_BADGE)).toBeOnTheScreen();
	expect(screen.getByText('Offline.', { exact: false })).toBeOnTheScreen();
});

test('cached content refreshes when the connection returns', async () => {
	const { api, restartApp, setOnline } = await renderAppWithCachedBadges();
	await setOnline(false);
	await restartApp();
	api.setReply('GET /badges', buildBadges({ unreadVoteCount: 4 }));

	await setOnline(true);

	expect(await screen.findByLabelText('Inbox, 4 new')).toBeOnTheScreen();
});

test('a stale query refetches when the app returns to the foreground', async () => {
	const queryFn = jest.fn().mockResolvedValueOnce('first').mockResolvedValue('second');
	function StaleQuery() {
		return <Text>{useQuery({ queryKey: ['example'], queryFn, staleTime: 0 }).data}</Text>;
	}
	const addListener = jest.mocked(AppState.addEventListener).mockClear();
	await renderInApp(<StaleQuery />);
	await screen.findByText('first');

	for (const state of ['background', 'active'] as const) {
		await act(async () => addListener.mock.calls.forEach(([, listener]) => listener(state)));
	}

	expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('a revoked session leaves the tabs', async () => {
	const { api, restartApp } = await renderAppWithCachedBadges();
	const refusal = createErrorResponse(401, 'unauthenticated');
	api.setReply('GET /me', refusal).setReply('POST /auth/refresh', refusal);

	await restartApp();

	await waitFor(() => expect(screen.queryByLabelText(INBOX_WITH_BADGE)).not.toBeOnTheScreen());
});
