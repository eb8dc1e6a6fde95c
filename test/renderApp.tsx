import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppNavigation } from '../src/navigation/AppNavigation';
import { Stack } from '../src/navigation/Stack';
import { StackNavigator } from '../src/navigation/StackNavigator';
import type { AppParamList, TabParamList } from '../src/navigation/types';
import { AppProviders } from '../src/providers/AppProviders';
import { useServices } from '../src/providers/ServicesProvider';
import { UiProviders } from '../src/providers/UiProviders';
import { useAppTheme } from '../src/theme';
import { TEST_CONFIG, type TestServices } from './stand-ins/services';
import { createTestDevice, type TestDeviceOptions } from './testDevice';

export const PHONE_METRICS = {
	frame: { x: 0, y: 0, width: 390, height: 844 },
	insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** React Native loads its modules lazily, so the first launch in a file also compiles them. */
const LAUNCH_TIMEOUT_MS = 180_000;

type TestRoute = {
	[Name in keyof AppParamList]: { name: Name; params?: AppParamList[Name] };
}[keyof AppParamList];

export interface RenderAppOptions extends TestDeviceOptions {
	/** The selected tab. */
	tab?: keyof TabParamList;
	/** A screen to open above the tabs, or a screen of sign-in or onboarding. */
	route?: TestRoute;
}

function buildInitialState({ tab, route }: RenderAppOptions): InitialState {
	// The navigator drops the routes that the account cannot open, such as Home during onboarding.
	const homeRoute = { name: 'Home', params: tab && { screen: tab } };
	return { routes: route ? [homeRoute, route] : [homeRoute] };
}

function assertRouteRegistered({ name }: TestRoute) {
	const navigators = screen.UNSAFE_root.findAll(({ props }) =>
		props.state?.routeNames?.includes(name),
	);
	if (navigators.length === 0) {
		throw new Error(`The root navigator has no route "${name}" for this account.`);
	}
}

async function mountApp(services: TestServices, content: ReactElement) {
	const { hideSplashScreen } = services.splashScreen;
	hideSplashScreen.mockClear();
	render(
		<SafeAreaProvider initialMetrics={PHONE_METRICS}>
			<AppProviders services={services} config={TEST_CONFIG}>
				{content}
			</AppProviders>
		</SafeAreaProvider>,
	);
	await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled(), {
		interval: 1,
		timeout: LAUNCH_TIMEOUT_MS,
	});
}

async function launchApp(content: ReactElement, options: TestDeviceOptions) {
	const { api, services } = await createTestDevice(options);
	await mountApp(services, content);
	return {
		api,
		services,
		user: userEvent.setup(),
		setOnline: (isOnline: boolean) => act(async () => services.networkStatus.setOnline(isOnline)),
		/** A cold start: only the database and the token storage remain. */
		async restartApp() {
			screen.unmount();
			await mountApp(services, content);
		},
	};
}

/** Renders the app's real providers and navigators on stand-ins, and waits for the first screen. */
export async function renderApp(options: RenderAppOptions = {}) {
	const app = await launchApp(<AppNavigation initialState={buildInitialState(options)} />, options);
	if (options.route) {
		assertRouteRegistered(options.route);
	}
	return app;
}

function SingleScreenNavigation({ children }: PropsWithChildren) {
	const { splashScreen } = useServices();
	return (
		<NavigationContainer theme={useAppTheme()} onReady={splashScreen.hideSplashScreen}>
			<StackNavigator>
				<Stack.Screen name="Home">{() => children}</Stack.Screen>
			</StackNavigator>
		</NavigationContainer>
	);
}

/** Like `renderApp`, with `element` as the only screen. */
export function renderInApp(element: ReactElement, options: TestDeviceOptions = {}) {
	return launchApp(
		<UiProviders>
			<SingleScreenNavigation>{element}</SingleScreenNavigation>
		</UiProviders>,
		options,
	);
}
