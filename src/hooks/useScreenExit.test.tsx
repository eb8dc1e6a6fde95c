import { act } from '@testing-library/react-native';
import { renderInApp } from '../../test/renderApp';
import { Stack } from '../navigation/Stack';
import { StackNavigator } from '../navigation/StackNavigator';
import { useScreenExit } from './useScreenExit';

/** Opens CreateAsk, which calls the hook, above Ask. */
async function openForm() {
	let navigation, screenExit;
	function ListScreen(props) {
		navigation ??= props.navigation;
		return null;
	}
	function FormScreen() {
		screenExit = useScreenExit();
		return null;
	}
	await renderInApp(
		<StackNavigator>
			<Stack.Screen name="Ask" component={ListScreen} />
			<Stack.Screen name="CreateAsk" component={FormScreen} />
			<Stack.Screen name="AskAnswers" component={ListScreen} />
			<Stack.Screen name="Notifications" component={ListScreen} />
		</StackNavigator>,
	);
	act(() => navigation.push('CreateAsk'));
	const getRouteNames = () => navigation.getState().routes.map(({ name }) => name);
	return { ...screenExit, navigation, getRouteNames };
}

test('closeScreen keeps a screen that was opened above the caller', async () => {
	const { closeScreen, getRouteNames, navigation } = await openForm();
	act(() => navigation.push('Notifications'));

	act(() => closeScreen());

	expect(getRouteNames()).toEqual(['Ask', 'Notifications']);
});

test('replaceScreen keeps a screen that was opened above the caller', async () => {
	const { getRouteNames, navigation, replaceScreen } = await openForm();
	act(() => navigation.push('Notifications'));

	act(() => replaceScreen('AskAnswers', { askId: 'ask-1' }));

	expect(getRouteNames()).toEqual(['Ask', 'AskAnswers', 'Notifications']);
});

test('replaceScreen does nothing once the caller is closed', async () => {
	const { getRouteNames, navigation, replaceScreen } = await openForm();
	act(() => navigation.goBack());

	act(() => replaceScreen('AskAnswers', { askId: 'ask-1' }));

	expect(getRouteNames()).toEqual(['Ask']);
});
