import { act, screen } from '@testing-library/react-native';
import { renderInApp } from '../../test/renderApp';
import { Button } from './Button';

async function renderPendingButton() {
	let resolveAction;
	const onPress = jest.fn(() => new Promise((resolve) => (resolveAction = resolve)));
	const { user } = await renderInApp(<Button label="Send" onPress={onPress} />);
	await user.press(screen.getByRole('button', { name: 'Send' }));
	return { user, onPress, finishAction: () => act(async () => resolveAction()) };
}

test('is busy while the promise of onPress is pending', async () => {
	await renderPendingButton();

	expect(screen.getByRole('button', { name: 'Send' })).toBeBusy();
});

test('ignores a second press while busy', async () => {
	const { user, onPress } = await renderPendingButton();

	await user.press(screen.getByRole('button', { name: 'Send' }));

	expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts presses again once the promise settles', async () => {
	const { user, onPress, finishAction } = await renderPendingButton();

	await finishAction();
	await user.press(screen.getByRole('button', { name: 'Send' }));

	expect(onPress).toHaveBeenCalledTimes(2);
});

test.each(['disabled', 'isLoading'])('ignores presses when %s is set', async (propName) => {
	const onPress = jest.fn();
	const { user } = await renderInApp(
		<Button label="Send" onPress={onPress} {...{ [propName]: true }} />,
	);

	await user.press(screen.getByRole('button', { name: 'Send', disabled: true }));

	expect(onPress).not.toHaveBeenCalled();
});
