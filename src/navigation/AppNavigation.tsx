import { type InitialState, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServices } from '../providers/ServicesProvider';
import { UiProviders } from '../providers/UiProviders';
import { useAppTheme } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';

interface AppNavigationProps {
	initialState?: InitialState;
}

export function AppNavigation(props: AppNavigationProps): ReactElement {
	return (
		<UiProviders>
			<ThemedNavigationContainer {...props} />
		</UiProviders>
	);
}

function ThemedNavigationContainer({ initialState }: AppNavigationProps): ReactElement {
	const theme = useAppTheme();
	const { splashScreen } = useServices();
	const hideSplashScreen = (): Promise<void> => splashScreen.hideSplashScreen();

	return (
		<ErrorBoundary onError={hideSplashScreen}>
			<NavigationContainer theme={theme} initialState={initialState} onReady={hideSplashScreen}>
				<RootNavigator />
			</NavigationContainer>
		</ErrorBoundary>
	);
}
