import { type Me, setCachedMe } from '../src/api/account';
import { startRuntime } from '../src/runtime';
import { setAccountFlag, signIn } from '../src/store/sessionThunks';
import { buildBadges, buildMe, buildSessionTokens } from './factories/account';
import { FakeApi } from './fakeApi';
import { createTestServices, TEST_CONFIG, type TestServices } from './stand-ins/services';

export interface TestDeviceOptions {
	/** The signed-in account, or null for none. Defaults to a verified student. */
	me?: Me | null;
	api?: FakeApi;
	accountFlags?: string[];
	/** Changes the stand-ins before the app starts. */
	configureServices?: (services: TestServices) => unknown;
}

function setDefaultReplies(api: FakeApi, me: Me) {
	const defaultReplies = [
		['GET /me', me],
		['GET /badges', buildBadges()],
		['POST /auth/refresh', buildSessionTokens(2)],
		['POST /auth/sign-out', undefined],
	] as const;
	for (const [route, reply] of defaultReplies) {
		if (!api.hasReply(route)) {
			api.setReply(route, reply);
		}
	}
}

/** Starts the app's data layer without a user interface, and signs `me` in. */
export async function createTestDevice({
	me = buildMe(),
	api = new FakeApi(),
	accountFlags = [],
	configureServices,
}: TestDeviceOptions = {}) {
	setDefaultReplies(api, me ?? buildMe());
	const services = await createTestServices(api);
	const runtime = await startRuntime(services, TEST_CONFIG);
	if (me) {
		await runtime.store.dispatch(signIn(buildSessionTokens()));
		setCachedMe(runtime.queryClient, me);
		for (const name of accountFlags) {
			await runtime.store.dispatch(setAccountFlag(name));
		}
	}
	await configureServices?.(services);
	return { api, services, runtime, restartRuntime: () => startRuntime(services, TEST_CONFIG) };
}
