import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppConfig } from './src/config';
import { AppNavigation } from './src/navigation/AppNavigation';
import { AppProviders } from './src/providers/AppProviders';
import type { Services } from './src/services';

interface AppProps {
	services: Services;
	config: AppConfig;
}

export default function App({ services, config }: AppProps): ReactElement {
	return (
		<SafeAreaProvider initialMetrics={initialWindowMetrics}>
			<AppProviders services={services} config={config}>
				<AppNavigation />
			</AppProviders>
		</SafeAreaProvider>
	);
}
