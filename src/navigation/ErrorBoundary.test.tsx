import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderInApp } from '../../test/renderApp';
import { ErrorBoundary } from './ErrorBoundary';

test('the button shown after a render error remounts the children', async () => {
	jest.spyOn(console, 'error').mockImplementation(() => {});
	let shouldThrow = true;
	function UnstableScreen() {
		if (shouldThrow) {
			throw new Error('render failed');
		}
		return <Text>Recovered</Text>;
	}
	const { user } = await renderInApp(
		<ErrorBoundary onError={jest.fn()}>
			<UnstableScreen />
		</ErrorBoundary>,
	);

	shouldThrow = false;
	await user.press(screen.getByRole('button', { name: 'Back to Hallnote' }));

	expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
