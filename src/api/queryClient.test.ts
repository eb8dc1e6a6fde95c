import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { createErrorResponse } from '../../test/fakeApi';
import { createTestDevice } from '../../test/testDevice';
import { accountKeys } from './account';

function runMutation({ api, queryClient }) {
	return new MutationObserver(queryClient, { mutationFn: () => api.GET('/badges') }).mutate();
}

function runQuery({ api, queryClient }) {
	return queryClient.fetchQuery({ queryKey: ['example'], queryFn: () => api.GET('/badges') });
}

test('a mutation fails at once while offline instead of waiting in a queue', async () => {
	const { runtime } = await createTestDevice();
	onlineManager.setOnline(false);

	await expect(runMutation(runtime)).rejects.toMatchObject({ reason: 'offline' });
});

test('a refused query is not retried', async () => {
	const { api, runtime } = await createTestDevice();
	api.setReply('GET /badges', createErrorResponse(404, 'not_found'));

	await expect(runQuery(runtime)).rejects.toThrow();

	expect(api.getRequests('GET /badges')).toHaveLength(1);
});

test('a 404 discards the cached data of its query', async () => {
	const { api, runtime } = await createTestDevice();
	runtime.queryClient.setQueryData(['example'], 'hidden post', { updatedAt: 1 });
	api.setReply('GET /badges', createErrorResponse(404, 'not_found'));

	await expect(runQuery(runtime)).rejects.toThrow();

	expect(runtime.queryClient.getQueryState(['example'])).toMatchObject({
		status: 'error',
		data: undefined,
	});
});

test.each([
	{ code: 'suspended', runOperation: runMutation, isInvalidated: true },
	{ code: 'not_verified', runOperation: runQuery, isInvalidated: true },
	{ code: 'not_friends', runOperation: runMutation, isInvalidated: false },
] as const)(
	'a 403 with the code $code invalidates the cached account: $isInvalidated',
	async ({ code, runOperation, isInvalidated }) => {
		const { api, runtime } = await createTestDevice();
		api.setReply('GET /badges', createErrorResponse(403, code));

		await expect(runOperation(runtime)).rejects.toThrow();

		expect(runtime.queryClient.getQueryState(accountKeys.me)).toMatchObject({ isInvalidated });
	},
);
