import { onlineManager } from '@tanstack/react-query';
import { buildBadges } from '../../test/factories/account';
import { createErrorResponse, failConnection, neverRespond } from '../../test/fakeApi';
import { createTestDevice } from '../../test/testDevice';
import { readData } from './client';
import { ApiError } from './errors';

afterEach(() => jest.useRealTimers());

test('readData resolves to the response body', async () => {
	const { api, runtime } = await createTestDevice();
	const badges = buildBadges({ unreadVoteCount: 3 });
	api.setReply('GET /badges', badges);

	await expect(readData(runtime.api.GET('/badges'))).resolves.toEqual(badges);
});

test('a request carries the access token', async () => {
	const { api, runtime } = await createTestDevice();

	await runtime.api.GET('/badges');

	expect(api.getRequests('GET /badges')).toMatchObject([{ authorization: 'Bearer access-1' }]);
});

test('a request before sign-in carries no authorization', async () => {
	const { api, runtime } = await createTestDevice({ me: null });

	await runtime.api.GET('/badges');

	expect(api.getRequests('GET /badges')).toMatchObject([{ authorization: null }]);
});

test('a refusal rejects with its status, code and field', async () => {
	const { api, runtime } = await createTestDevice();
	api.setReply('POST /auth/email/start', createErrorResponse(422, 'invalid_email', 'email'));

	const call = runtime.api.POST('/auth/email/start', { body: { email: 'mina' } });

	await expect(call).rejects.toMatchObject({ status: 422, code: 'invalid_email', field: 'email' });
});

test('the HTML error page of a proxy rejects with an ApiError', async () => {
	const { api, runtime } = await createTestDevice();
	api.setReply('GET /badges', new Response('<h1>Bad Gateway</h1>', { status: 502 }));

	await expect(runtime.api.GET('/badges')).rejects.toEqual(new ApiError(502));
});

test('a network failure rejects as unreachable', async () => {
	const { api, runtime } = await createTestDevice();
	api.setReply('GET /badges', failConnection);

	await expect(runtime.api.GET('/badges')).rejects.toMatchObject({ reason: 'unreachable' });
});

test('a request while offline rejects without being sent', async () => {
	const { api, runtime } = await createTestDevice();
	onlineManager.setOnline(false);

	await expect(runtime.api.GET('/badges')).rejects.toMatchObject({ reason: 'offline' });
	expect(api.getRequests('GET /badges')).toEqual([]);
});

test('a request times out after 15 seconds', async () => {
	const { api, runtime } = await createTestDevice();
	api.setReply('GET /badges', neverRespond);
	const onRejected = jest.fn();
	jest.useFakeTimers();

	runtime.api.GET('/badges').catch(onRejected);
	await jest.advanceTimersByTimeAsync(14_999);
	expect(onRejected).not.toHaveBeenCalled();
	await jest.advanceTimersByTimeAsync(1);

	expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});
