import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { ApiContext } from '../api/ApiContext';
import type { AppRuntime } from '../runtime';
import { PreferencesProvider } from './PreferencesProvider';
import { RealtimeProvider } from './RealtimeProvider';

interface DataProviderProps {
	runtime: AppRuntime;
	children: ReactNode;
}

/** Provides the store, the query cache, the API clients, the socket and the preferences. */
export function DataProvider({ runtime, children }: DataProviderProps): ReactElement {
	const { networkStatus } = runtime.services;

	// A layout effect runs before the passive effects in which descendants start their queries.
	useLayoutEffect(() => {
		onlineManager.setEventListener((setOnline) => networkStatus.subscribe(setOnline));
		focusManager.setEventListener((setFocused) => {
			const subscription = AppState.addEventListener('change', (state) =>
				setFocused(state === 'active'),
			);
			return () => subscription.remove();
		});
	}, [networkStatus]);

	return (
		<StoreProvider store={runtime.store}>
			<QueryClientProvider client={runtime.queryClient}>
				<ApiContext value={runtime}>
					<PreferencesProvider initialPreferences={runtime.initialPreferences}>
						<RealtimeProvider runtime={runtime}>{children}</RealtimeProvider>
					</PreferencesProvider>
				</ApiContext>
			</QueryClientProvider>
		</StoreProvider>
	);
}
