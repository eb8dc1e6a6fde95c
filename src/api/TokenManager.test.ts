import { waitFor } from '@testing-library/react-native';
import { createDeferred } from '../../test/deferred';
import { buildBadges, buildSessionTokens } from '../../test/factories/account';
import { createErrorResponse, failConnection } from '../../test/fakeApi';
import { createTestDevice } from '../../test/testDevice';
import { selectIsSignedIn } from '../store/sessionSlice';
import { signIn, signOut } from '../store/sessionThunks';

const UNAUTHENTICATED = createErrorResponse(401, 'unauthenticated');

function refuseFirstToken(body) {
	return ({ authorization }) => (authorization === 'Bearer access-1' ? UNAUTHENTICATED : body);
}

async function createDeviceWithExpiredToken() {
	const device = await createTestDevice();
	device.api.setReply('GET /badges', refuseFirstToken(buildBadges()));
	return device;
}

describe('after a 401', () => {
	test('the request is repeated with the new token and the same body', async () => {
		const { api, runtime } = await createTestDevice();
		api.setReply('POST /auth/email/start', refuseFirstToken({ resendAfterSeconds: 60 }));
		const body = { email: 'mina@example.com' };

		await runtime.api.POST('/auth/email/start', { body });

		expect(api.getRequests('POST /auth/email/start')).toMatchObject([
			{ authorization: 'Bearer access-1', body },
			{ authorization: 'Bearer access-2', body },
		]);
	});

	test('the rotated tokens are stored', async () => {
		const { runtime, services } = await createDeviceWithExpiredToken();

		await runtime.api.GET('/badges');

		expect(await services.tokenStorage.loadTokens()).toEqual({
			accessToken: 'access-2',
			refreshToken: 'refresh-2',
		});
	});

	test('concurrent requests share one refresh', async () => {
		const { api, runtime } = await createDeviceWithExpiredToken();

		await Promise.all(Array.from({ length: 5 }, () => runtime.api.GET('/badges')));

		expect(api.getRequests('POST /auth/refresh')).toMatchObject([
			{ body: { refreshToken: 'refresh-1' } },
		]);
	});

	test('a request whose token was rotated meanwhile does not refresh again', async () => {
		const { api, runtime } = await createDeviceWithExpiredToken();
		const lateRefusal = createDeferred<Response>();
		api.setReply('GET /me', jest.fn().mockReturnValueOnce(lateRefusal.promise));
		const slowCall = runtime.api.GET('/me');

		await runtime.api.GET('/badges');
		lateRefusal.resolve(UNAUTHENTICATED);
		await slowCall;

		expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
	});

	test('a second 401 is not retried', async () => {
		const { api, runtime } = await createTestDevice();
		api.setReply('GET /badges', UNAUTHENTICATED);

		await expect(runtime.api.GET('/badges')).rejects.toMatchObject({ status: 401 });
		expect(api.getRequests('GET /badges')).toHaveLength(2);
	});

	test('a refused refresh signs out', async () => {
		const { api, runtime, services } = await createDeviceWithExpiredToken();
		api.setReply('POST /auth/refresh', UNAUTHENTICATED);

		await expect(runtime.api.GET('/badges')).rejects.toMatchObject({ status: 401 });

		expect(selectIsSignedIn(runtime.store.getState())).toBe(false);
		expect(await services.tokenStorage.loadTokens()).toBeNull();
	});

	test.each([
		['an unreachable server', failConnection],
		['a server error', createErrorResponse(503, 'service_unavailable')],
		['a rate limit', createErrorResponse(429, 'rate_limited')],
		['a 401 from a proxy', new Response('Sign in to this network', { status: 401 })],
	])('%s during the refresh keeps the session', async (_description, reply) => {
		const { api, runtime } = await createDeviceWithExpiredToken();
		api.setReply('POST /auth/refresh', reply);

		await expect(runtime.api.GET('/badges')).rejects.toThrow();

		expect(selectIsSignedIn(runtime.store.getState())).toBe(true);
	});

	test('the next request repeats a refresh that failed', async () => {
		const { api, runtime } = await createDeviceWithExpiredToken();
		api.setReply('POST /auth/refresh', failConnection);
		await expect(runtime.api.GET('/badges')).rejects.toThrow();
		api.setReply('POST /auth/refresh', buildSessionTokens(2));

		await expect(runtime.api.GET('/badges')).resolves.toMatchObject({ data: buildBadges() });
	});
});

describe('when the session ends during a request', () => {
	test.each([
		['its result is discarded', buildBadges()],
		['it is not repeated as the next account', UNAUTHENTICATED],
	])('%s', async (_title, reply) => {
		const { api, runtime } = await createTestDevice();
		const lateReply = createDeferred<typeof reply>();
		api.setReply('GET /badges', () => lateReply.promise);
		const call = runtime.api.GET('/badges');

		await runtime.store.dispatch(signOut());
		await runtime.store.dispatch(signIn(buildSessionTokens(9)));
		lateReply.resolve(reply);

		await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
		expect(api.getRequests('GET /badges')).toMatchObject([{ authorization: 'Bearer access-1' }]);
	});

	test('a refresh in flight does not store its tokens', async () => {
		const { api, runtime, services } = await createDeviceWithExpiredToken();
		const refresh = createDeferred<ReturnType<typeof buildSessionTokens>>();
		api.setReply('POST /auth/refresh', () => refresh.promise);
		const call = runtime.api.GET('/badges');
		await waitFor(() => expect(api.getRequests('POST /auth/refresh')).toHaveLength(1));

		await runtime.store.dispatch(signOut());
		refresh.resolve(buildSessionTokens(2));

		await expect(call).rejects.toThrow();
		expect(await services.tokenStorage.loadTokens()).toBeNull();
	});
});

test('withAccessToken rejects without a session', async () => {
	const { runtime } = await createTestDevice({ me: null });

	await expect(runtime.tokenManager.withAccessToken(jest.fn())).rejects.toMatchObject({
		status: 401,
	});
});
