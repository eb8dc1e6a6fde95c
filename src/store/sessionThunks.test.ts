import { waitFor } from '@testing-library/react-native';
import { buildSessionTokens } from '../../test/factories/account';
import { failConnection, neverRespond } from '../../test/fakeApi';
import { createTestDevice } from '../../test/testDevice';
import { selectHasAccountFlag, selectIsSignedIn } from './sessionSlice';
import { signIn, signOut } from './sessionThunks';

function selectCachedRows({ database }) {
	return database.selectRows('SELECT * FROM cached_queries');
}

describe('a restart', () => {
	test('resumes the stored session', async () => {
		const { restartRuntime } = await createTestDevice();

		const { store } = await restartRuntime();

		expect(selectIsSignedIn(store.getState())).toBe(true);
	});

	test('keeps the account flags', async () => {
		const { restartRuntime } = await createTestDevice({ accountFlags: ['introduction'] });

		const { store } = await restartRuntime();

		expect(selectHasAccountFlag(store.getState(), 'introduction')).toBe(true);
	});

	test('erases a cache that has no tokens', async () => {
		const { services, restartRuntime } = await createTestDevice();
		await services.tokenStorage.clearTokens();

		await restartRuntime();

		expect(await selectCachedRows(services)).toEqual([]);
	});

	test('erases nothing when the token storage cannot be read', async () => {
		const { services, restartRuntime } = await createTestDevice();
		services.tokenStorage.loadTokens.mockRejectedValue(new Error('The keychain is locked'));

		await expect(restartRuntime()).rejects.toThrow('The keychain is locked');

		expect(await selectCachedRows(services)).toHaveLength(1);
	});
});

describe('signOut', () => {
	test('revokes the session on the server', async () => {
		const { api, runtime } = await createTestDevice();

		await runtime.store.dispatch(signOut());

		await waitFor(() =>
			expect(api.getRequests('POST /auth/sign-out')).toMatchObject([
				{ body: { refreshToken: 'refresh-1' } },
			]),
		);
	});

	test.each([
		['is unreachable', failConnection],
		['does not respond', neverRespond],
	])('erases the tokens when the server %s', async (_description, reply) => {
		const { api, runtime, services } = await createTestDevice();
		api.setReply('POST /auth/sign-out', reply);

		await runtime.store.dispatch(signOut());

		expect(await services.tokenStorage.loadTokens()).toBeNull();
	});

	test('erases the query cache in memory and in the database', async () => {
		const { runtime, services } = await createTestDevice();

		await runtime.store.dispatch(signOut());

		expect(runtime.queryClient.getQueryCache().getAll()).toEqual([]);
		expect(await selectCachedRows(services)).toEqual([]);
	});

	test('cancels the scheduled notifications', async () => {
		const { runtime, services } = await createTestDevice();

		await runtime.store.dispatch(signOut());

		expect(services.notifications.cancelAllNotifications).toHaveBeenCalled();
	});

	test('stops a late cache update from reaching the database', async () => {
		const { runtime, services } = await createTestDevice();
		await runtime.store.dispatch(signOut());

		runtime.queryClient.setQueryData(['inbox'], 'late update');

		expect(await selectCachedRows(services)).toEqual([]);
	});
});

describe('the next account', () => {
	test('starts with an empty query cache', async () => {
		const { store, queryClient } = (await createTestDevice()).runtime;
		await store.dispatch(signOut());
		queryClient.setQueryData(['inbox'], 'late update');

		await store.dispatch(signIn(buildSessionTokens()));

		expect(queryClient.getQueryCache().getAll()).toEqual([]);
	});

	test('inherits no account flags', async () => {
		const { runtime, restartRuntime } = await createTestDevice({ accountFlags: ['introduction'] });
		await runtime.store.dispatch(signOut());
		await runtime.store.dispatch(signIn(buildSessionTokens()));

		const { store } = await restartRuntime();

		expect(selectHasAccountFlag(store.getState(), 'introduction')).toBe(false);
	});
});
