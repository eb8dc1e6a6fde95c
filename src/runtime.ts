import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';
import { accountKeys, type Me } from './api/account';
import { createApiClient, readData } from './api/client';
import { createQueryClient } from './api/queryClient';
import { TokenManager } from './api/TokenManager';
import { createUploadClient } from './api/uploads';
import type { AppConfig } from './config';
import { RealtimeClient } from './realtime/RealtimeClient';
import type { Services } from './services';
import { enableSecureDelete, migrateDatabase } from './storage/database';
import { loadPreferences, type Preferences } from './storage/preferences';
import { persistQueryCache } from './storage/queryCache';
import { type AppStore, createAppStore, type ThunkDependencies } from './store';
import { selectIsSignedIn, sessionExpired } from './store/sessionSlice';
import { clearSession, restoreSession } from './store/sessionThunks';

/** The objects that live as long as the app does. */
export interface AppRuntime extends ThunkDependencies {
	store: AppStore;
	realtime: RealtimeClient;
	initialPreferences: Preferences;
}

/** Creates the clients and the store, and fills them from the device. It sends no request. */
export async function startRuntime(services: Services, { apiUrl }: AppConfig): Promise<AppRuntime> {
	const { database, fetch, openSocket, tokenStorage } = services;
	const unauthorizedApi = createApiClient({ apiUrl, fetch });
	const tokenManager = new TokenManager({
		tokenStorage,
		exchangeRefreshToken: (refreshToken) =>
			readData(unauthorizedApi.POST('/auth/refresh', { body: { refreshToken } })),
		onSessionExpired: (): void => {
			void store.dispatch(clearSession());
			store.dispatch(sessionExpired());
		},
	});
	const queryClient = createQueryClient();
	const dependencies: ThunkDependencies = {
		services,
		tokenManager,
		api: createApiClient({ apiUrl, fetch, tokenManager }),
		...createUploadClient(apiUrl, services, tokenManager),
		queryClient,
	};
	const store = createAppStore(dependencies);
	const realtime = new RealtimeClient({ apiUrl, openSocket, tokenManager });

	await enableSecureDelete(database);
	await migrateDatabase(database);
	const initialPreferences = await loadPreferences(database);
	await store.dispatch(restoreSession());
	persistQueryCache(
		database,
		queryClient,
		(query) => selectIsSignedIn(store.getState()) && !isModeratorContent(queryClient, query),
	);

	return { ...dependencies, store, realtime, initialPreferences };
}

/** A moderator's Board includes hidden items, so the device stores only the account itself. */
function isModeratorContent(queryClient: QueryClient, query: Query): boolean {
	const me = queryClient.getQueryData<Me>(accountKeys.me);
	return me?.role === 'moderator' && !matchQuery({ queryKey: accountKeys.me, exact: true }, query);
}
