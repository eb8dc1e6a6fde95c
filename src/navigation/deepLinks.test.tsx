import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Linking, View } from 'react-native';
import { TEST_CONFIG } from '../../test/stand-ins/services';
import { ServicesProvider } from '../providers/ServicesProvider';
import { parseDeepLink } from './deepLinks';
import { Stack } from './Stack';
import { StackNavigator } from './StackNavigator';
import { useDeepLinks } from './useDeepLinks';

const navigationRef = createNavigationContainerRef();

function EmptyScreen() {
	return <View />;
}

function GatedNavigator({ isSignedIn }) {
	useDeepLinks(isSignedIn);
	const routeNames = isSignedIn ? ['Home', 'AnswerAsk', 'Invite'] : ['Welcome'];
	return (
		<StackNavigator>
			{routeNames.map((name) => (
				<Stack.Screen key={name} name={name} component={EmptyScreen} />
			))}
		</StackNavigator>
	);
}

function NavigationProviders({ children }) {
	return (
		<ServicesProvider services={{}} config={TEST_CONFIG}>
			<NavigationContainer ref={navigationRef}>{children}</NavigationContainer>
		</ServicesProvider>
	);
}

function launchWithUrl(url, { isSignedIn }) {
	jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
	return renderAsync(<GatedNavigator isSignedIn={isSignedIn} />, { wrapper: NavigationProviders });
}

function getRouteNames() {
	return navigationRef.getRootState().routes.map((route) => route.name);
}

test.each([
	['hallnote://links/ask/a-1', { name: 'AnswerAsk', params: { askId: 'a-1' } }],
	[
		'https://hallnote.invalid/links/invite/K7Q2?source=story',
		{ name: 'Invite', params: { inviteCode: 'K7Q2' } },
	],
])('parses %s', (url, expected) => {
	expect(parseDeepLink(url, TEST_CONFIG.linkPrefixes)).toEqual(expected);
});

test.each([
	'https://hallnote.invalid.example/links/ask/1',
	'hallnote://links/ask/',
	'hallnote://links/ask/../me',
	'hallnote://links/post/1',
])('ignores %s', (url) => {
	expect(parseDeepLink(url, TEST_CONFIG.linkPrefixes)).toBeUndefined();
});

test('the link that launched the app opens above Home', async () => {
	await launchWithUrl('hallnote://links/ask/1', { isSignedIn: true });

	expect(getRouteNames()).toEqual(['Home', 'AnswerAsk']);
});

test('a link received while the app runs opens above Home', async () => {
	jest.mocked(Linking.addEventListener).mockClear();
	await launchWithUrl(null, { isSignedIn: true });

	await act(async () => {
		for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) {
			listener({ url: 'hallnote://links/invite/K7Q2' });
		}
	});

	expect(getRouteNames()).toEqual(['Home', 'Invite']);
});

test('a link opened while signed out is kept until Home exists', async () => {
	await launchWithUrl('hallnote://links/invite/K7Q2', { isSignedIn: false });
	expect(getRouteNames()).toEqual(['Welcome']);

	await screen.rerenderAsync(<GatedNavigator isSignedIn />);

	expect(getRouteNames()).toEqual(['Home', 'Invite']);
});
