import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StartupError } from '../components/StartupError';
import type { AppConfig } from '../config';
import { type AppRuntime, startRuntime } from '../runtime';
import type { Services } from '../services';
import { DEFAULT_PREFERENCES } from '../storage/preferences';
import { DataProvider } from './DataProvider';
import { PreferencesProvider } from './PreferencesProvider';
import { ServicesProvider } from './ServicesProvider';
import { UiProviders } from './UiProviders';

interface AppProvidersProps {
	services: Services;
	config: AppConfig;
	children: ReactNode;
}

/** Renders `children` once the device's data is loaded. The splash screen covers the wait. */
export function AppProviders({ services, config, children }: AppProvidersProps): ReactElement {
	const [runtime, setRuntime] = useState<AppRuntime>();
	const [hasFailed, setHasFailed] = useState(false);
	const hasStarted = useRef(false);

	async function startApp(): Promise<void> {
		try {
			setRuntime(await startRuntime(services, config));
		} catch (error) {
			console.error('Cannot read the database or the token storage', error);
			setHasFailed(true);
			await services.splashScreen.hideSplashScreen();
		}
	}

	useEffect(() => {
		// Strict Mode and Fast Refresh repeat effects, and two runtimes would rotate the same tokens.
		if (!hasStarted.current) {
			hasStarted.current = true;
			void startApp();
		}
	});

	return (
		<ServicesProvider services={services} config={config}>
			{runtime && <DataProvider runtime={runtime}>{children}</DataProvider>}
			{!runtime && hasFailed && (
				<PreferencesProvider initialPreferences={DEFAULT_PREFERENCES}>
					<UiProviders>
						<StartupError onRetry={startApp} />
					</UiProviders>
				</PreferencesProvider>
			)}
		</ServicesProvider>
	);
}
