import { screen } from '@testing-library/react-native';
import { renderInApp } from '../../test/renderApp';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { Stack } from '../navigation/Stack';
import { StackNavigator } from '../navigation/StackNavigator';
import { useDiscardGuard } from './useDiscardGuard';

function DraftScreen({ navigation, route }) {
	const disableDiscardGuard = useDiscardGuard(route.params.hasDraft);

	function saveDraft() {
		disableDiscardGuard();
		navigation.goBack();
	}

	return <Screen title="Draft" footer={<Button label="Save" onPress={saveDraft} />} />;
}

function ListScreen({ navigation }) {
	return <Button label="Write" onPress={() => navigation.navigate('CreateAsk')} />;
}

async function openDraftScreen({ hasDraft }) {
	const { user } = await renderInApp(
		<StackNavigator>
			<Stack.Screen name="Ask" component={ListScreen} />
			<Stack.Screen name="CreateAsk" component={DraftScreen} initialParams={{ hasDraft }} />
		</StackNavigator>,
	);
	const pressButton = (name) => user.press(screen.getByRole('button', { name }));
	await pressButton('Write');
	return { pressButton };
}

test('leaves without a question when there is no draft', async () => {
	const { pressButton } = await openDraftScreen({ hasDraft: false });

	await pressButton('Back');

	expect(screen.getByRole('button', { name: 'Write' })).toBeOnTheScreen();
});

test('stays on the screen when the user keeps editing', async () => {
	const { pressButton } = await openDraftScreen({ hasDraft: true });

	await pressButton('Back');
	await pressButton('Keep editing');

	expect(screen.getByRole('heading', { name: 'Draft' })).toBeOnTheScreen();
});

test('leaves when the user discards the draft', async () => {
	const { pressButton } = await openDraftScreen({ hasDraft: true });

	await pressButton('Back');
	await pressButton('Discard');

	expect(screen.getByRole('button', { name: 'Write' })).toBeOnTheScreen();
});

test('leaves without a question after the draft is saved', async () => {
	const { pressButton } = await openDraftScreen({ hasDraft: true });

	await pressButton('Save');

	expect(screen.getByRole('button', { name: 'Write' })).toBeOnTheScreen();
});
