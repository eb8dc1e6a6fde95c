import { randomUUID } from 'node:crypto';
import { createNetworkStandIn } from '../../dev/stand-ins/networkStatus';
import { createAppConfig } from '../../src/config';
import type { Services } from '../../src/services';
import type { Fetch } from '../../src/services/http';
import type { Tokens, TokenStorage } from '../../src/services/tokenStorage';
import { buildLocalPhoto } from '../factories/photos';
import { failConnection, type FakeApi } from '../fakeApi';
import { createTestDatabase } from './database';

export const TEST_CONFIG = createAppConfig('https://hallnote.invalid');

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

function createTokenStorageStandIn(): jest.Mocked<TokenStorage> {
	let storedTokens: Tokens | null = null;
	return {
		loadTokens: jest.fn(async () => storedTokens),
		saveTokens: jest.fn(async (tokens) => {
			storedTokens = tokens;
		}),
		clearTokens: jest.fn(async () => {
			storedTokens = null;
		}),
	};
}

/**
 * A device whose requests go to `api`. Storage and network status keep state; every other method is
 * a Jest mock that succeeds, which a test can inspect or override.
 */
export async function createTestServices(api: FakeApi) {
	const networkStatus = createNetworkStandIn();
	const fetch: Fetch = async (request) =>
		networkStatus.isOnline() ? api.fetch(request) : failConnection();
	const mockResolved = (value?: unknown) => jest.fn().mockResolvedValue(value);
	const mockSubscription = () => jest.fn().mockReturnValue(() => {});

	return {
		fetch,
		networkStatus,
		database: await createTestDatabase(),
		tokenStorage: createTokenStorageStandIn(),
		upload: jest.fn(({ url, headers, body, signal }) =>
			fetch(new Request(url, { method: 'POST', headers, body, signal })),
		),
		// It never connects; `createChatBackend` supplies one that does.
		openSocket: jest.fn().mockReturnValue({ send: jest.fn(), close: jest.fn() }),
		billing: {
			getStatus: mockResolved({ state: 'inactive', price: '₩3,900' }),
			buy: mockResolved({ state: 'pending', price: '₩3,900' }),
			restore: mockResolved({ state: 'inactive', price: '₩3,900' }),
			onUpdate: mockSubscription(),
		},
		clipboard: { copyText: mockResolved() },
		haptics: { playHaptic: jest.fn() },
		locale: { getLanguageTags: jest.fn(() => ['en-US']) },
		location: {
			getCurrentLocation: mockResolved({
				status: 'located',
				fix: { latitude: 37.5, longitude: 127, accuracyMeters: 15, isMocked: false },
			}),
			openSettings: mockResolved(),
		},
		notifications: {
			getPermission: mockResolved('granted'),
			requestPermission: mockResolved('granted'),
			openSettings: mockResolved(),
			displayNotification: mockResolved(),
			scheduleNotification: mockResolved(),
			cancelNotification: mockResolved(),
			cancelAllNotifications: mockResolved(),
			onTap: mockSubscription(),
		},
		passkeys: {
			isSupported: jest.fn(() => true),
			createPasskey: mockResolved({ status: 'completed', credential: { id: 'credential-1' } }),
			getPasskey: mockResolved({ status: 'completed', credential: { id: 'credential-1' } }),
		},
		photos: {
			pickPhotos: mockResolved({ status: 'picked', photos: [buildLocalPhoto()] }),
			compressPhoto: jest.fn(async (photo) => ({ ...photo, uri: `${photo.uri}.compressed.jpg` })),
			createFormData: mockResolved(new FormData()),
			openSettings: mockResolved(),
		},
		sharing: {
			captureView: mockResolved('file:///cache/card.png'),
			shareImage: mockResolved('shared'),
			shareText: mockResolved('shared'),
			shareJsonFile: mockResolved('shared'),
		},
		splashScreen: { hideSplashScreen: mockResolved() },
		uuid: { createUuid: () => randomUUID() },
	} satisfies Services;
}
