import { waitFor } from '@testing-library/react-native';
import { buildModerator } from '../../test/factories/account';
import { buildPage } from '../../test/factories/pagination';
import { createTestDevice } from '../../test/testDevice';
import { accountKeys } from '../api/account';
import { ApiError, ConnectionError } from '../api/errors';
import { getItems } from '../api/pagination';
import { MEMORY_ONLY } from '../api/queryClient';
import { MAX_CACHE_AGE_MS, MAX_CACHED_QUERY_COUNT } from './queryCache';

const queryKey = ['posts', { category: 'exam' }];

async function createCache(options = {}) {
	const { runtime, services, restartRuntime } = await createTestDevice(options);
	return {
		database: services.database,
		queryClient: runtime.queryClient,
		restoreQueryClient: async () => (await restartRuntime()).queryClient,
	};
}

function fillCache(queryClient) {
	for (let index = 0; index < MAX_CACHED_QUERY_COUNT; index++) {
		queryClient.setQueryData(['post', index], { index });
	}
}

function failRefetch(queryClient, error) {
	return queryClient.prefetchQuery({
		queryKey,
		queryFn: () => Promise.reject(error),
		staleTime: 0,
	});
}

test('a fetched query is restored after a restart', async () => {
	const { queryClient, restoreQueryClient } = await createCache();

	await queryClient.fetchQuery({ queryKey, queryFn: () => ['중간고사 "범위"; --'] });

	expect((await restoreQueryClient()).getQueryData(queryKey)).toEqual(['중간고사 "범위"; --']);
});

test('a local update replaces the stored data', async () => {
	const { queryClient, restoreQueryClient } = await createCache();
	await queryClient.fetchQuery({ queryKey, queryFn: () => 'fetched' });

	queryClient.setQueryData(queryKey, 'updated');

	expect((await restoreQueryClient()).getQueryData(queryKey)).toBe('updated');
});

test('a restored query is stale however recent it is', async () => {
	const { queryClient, restoreQueryClient } = await createCache();

	queryClient.setQueryData(queryKey, 'recent');

	expect((await restoreQueryClient()).getQueryState(queryKey)?.isInvalidated).toBe(true);
});

test('a MEMORY_ONLY query is not stored', async () => {
	const { queryClient, restoreQueryClient } = await createCache();

	await queryClient.fetchQuery({ ...MEMORY_ONLY, queryKey, queryFn: () => 'reported text' });

	expect((await restoreQueryClient()).getQueryData(queryKey)).toBeUndefined();
});

test('only the account is stored for a moderator', async () => {
	const { queryClient, restoreQueryClient } = await createCache({ me: buildModerator() });

	queryClient.setQueryData(queryKey, 'hidden post');

	const restoredQueries = (await restoreQueryClient()).getQueryCache().getAll();
	expect(restoredQueries.map((query) => query.queryKey)).toEqual([accountKeys.me]);
});

test('only the first three pages of a list are stored', async () => {
	const { queryClient, restoreQueryClient } = await createCache();
	const pageNumbers = [1, 2, 3, 4, 5];

	queryClient.setQueryData(queryKey, {
		pages: pageNumbers.map((pageNumber) => buildPage([pageNumber])),
		pageParams: pageNumbers,
	});

	expect(getItems((await restoreQueryClient()).getQueryData(queryKey))).toEqual([1, 2, 3]);
});

test('the oldest query is evicted past the entry limit', async () => {
	const { queryClient, restoreQueryClient } = await createCache();
	queryClient.setQueryData(queryKey, 'oldest');

	fillCache(queryClient);

	const restoredClient = await restoreQueryClient();
	expect(restoredClient.getQueryData(queryKey)).toBeUndefined();
	expect(restoredClient.getQueryCache().getAll()).toHaveLength(MAX_CACHED_QUERY_COUNT);
});

test('a pinned query is not evicted', async () => {
	const { queryClient, restoreQueryClient } = await createCache();
	await queryClient.fetchQuery({
		queryKey,
		queryFn: () => 'pinned',
		meta: { persistence: 'pinned' },
	});

	fillCache(queryClient);

	expect((await restoreQueryClient()).getQueryData(queryKey)).toBe('pinned');
});

test('a query past the maximum age is not restored', async () => {
	const { queryClient, restoreQueryClient } = await createCache();

	queryClient.setQueryData(queryKey, 'expired', { updatedAt: Date.now() - MAX_CACHE_AGE_MS - 1 });

	expect((await restoreQueryClient()).getQueryData(queryKey)).toBeUndefined();
});

test('an update writes one row when the cache is full', async () => {
	const { database, queryClient, restoreQueryClient } = await createCache();
	fillCache(queryClient);
	const restoredClient = await restoreQueryClient();
	const countChangedRows = async () =>
		(await database.selectRows<{ count: number }>('SELECT total_changes() AS count'))[0].count;
	const initialCount = await countChangedRows();

	await restoredClient.fetchQuery({ queryKey: ['post', 7], queryFn: () => 'updated' });

	expect(await countChangedRows()).toBe(initialCount + 1);
});

test.each(['removeQueries', 'resetQueries'] as const)(
	'%s deletes the stored data',
	async (method) => {
		const { queryClient, restoreQueryClient } = await createCache();
		queryClient.setQueryData(queryKey, 'blocked content');

		await queryClient[method]({ queryKey });

		expect((await restoreQueryClient()).getQueryData(queryKey)).toBeUndefined();
	},
);

test('a 404 deletes the stored data', async () => {
	const { queryClient, restoreQueryClient } = await createCache();
	queryClient.setQueryData(queryKey, 'hidden post');

	await failRefetch(queryClient, new ApiError(404, { code: 'not_found' }));

	expect((await restoreQueryClient()).getQueryData(queryKey)).toBeUndefined();
});

test('a timeout keeps the stored data', async () => {
	const { queryClient, restoreQueryClient } = await createCache();
	queryClient.setQueryData(queryKey, 'cached post');

	await failRefetch(queryClient, new ConnectionError('timeout'));

	expect((await restoreQueryClient()).getQueryData(queryKey)).toBe('cached post');
});

test('a failed write is logged and leaves the query usable', async () => {
	const { database, queryClient } = await createCache();
	jest.spyOn(database, 'runStatement').mockRejectedValue(new Error('database or disk is full'));
	const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

	queryClient.setQueryData(queryKey, 'in memory');

	await waitFor(() => expect(warn).toHaveBeenCalled());
	expect(queryClient.getQueryData(queryKey)).toBe('in memory');
});
