import { fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { renderInApp } from '../../test/renderApp';
import { useConfirm } from '../hooks/useConfirm';
import { useToast } from '../hooks/useToast';
import { Button } from './Button';
import { OverflowMenu } from './OverflowMenu';
import { Sheet } from './Sheet';

function DeleteButton({ onResult }) {
	const confirm = useConfirm();
	return (
		<Button
			label="Delete post"
			onPress={() => confirm({ title: 'Delete this post?', confirmLabel: 'Delete' }).then(onResult)}
		/>
	);
}

function ToastButton({ message }) {
	const { showToast } = useToast();
	return <Button label={`Show ${message}`} onPress={() => showToast(message)} />;
}

function getButton(name) {
	return screen.getByRole('button', { name });
}

function pressAndroidBack() {
	fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

async function renderDialogOverSheet() {
	const onClose = jest.fn();
	const { user } = await renderInApp(
		<Sheet isOpen title="Post" onClose={onClose}>
			<DeleteButton onResult={jest.fn()} />
		</Sheet>,
	);
	await user.press(getButton('Delete post'));
	return { onClose };
}

test.each([
	['Delete', true],
	['Cancel', false],
])('pressing %s resolves the confirmation to %s', async (buttonName, expected) => {
	const onResult = jest.fn();
	const { user } = await renderInApp(<DeleteButton onResult={onResult} />);

	await user.press(getButton('Delete post'));
	await user.press(getButton(buttonName));

	expect(onResult).toHaveBeenCalledWith(expected);
});

test('a dialog hides the screen behind it from screen readers', async () => {
	const { user } = await renderInApp(<DeleteButton onResult={jest.fn()} />);

	await user.press(getButton('Delete post'));

	expect(screen.queryByRole('button', { name: 'Delete post' })).toBeNull();
});

test('a dialog opened from a sheet is drawn inside the modal of that sheet', async () => {
	await renderDialogOverSheet();

	expect(within(screen.UNSAFE_getByType(Modal)).getByText('Delete this post?')).toBeOnTheScreen();
});

test('Android back closes a dialog before the sheet under it', async () => {
	const { onClose } = await renderDialogOverSheet();

	pressAndroidBack();

	expect(await screen.findByRole('button', { name: 'Delete post', busy: false })).toBeOnTheScreen();
	expect(onClose).not.toHaveBeenCalled();
});

test('Android back closes an action sheet without running an action', async () => {
	const onPress = jest.fn();
	const { user } = await renderInApp(
		<OverflowMenu actions={[{ label: 'Report', icon: 'flag', onPress }]} />,
	);
	await user.press(getButton('More options'));

	pressAndroidBack();

	expect(screen.queryByText('Report')).toBeNull();
	expect(onPress).not.toHaveBeenCalled();
});

test('an action sheet runs the chosen action once', async () => {
	const onPress = jest.fn();
	const { user } = await renderInApp(
		<OverflowMenu actions={[{ label: 'Report', icon: 'flag', onPress }]} />,
	);

	await user.press(getButton('More options'));
	await user.press(getButton('Report'));
	await user.press(getButton('More options'));
	await user.press(getButton('Close'));

	expect(onPress).toHaveBeenCalledTimes(1);
});

test('a new toast replaces the current one', async () => {
	const { user } = await renderInApp(
		<>
			<ToastButton message="Saved" />
			<ToastButton message="Sent" />
		</>,
	);

	await user.press(getButton('Show Saved'));
	await user.press(getButton('Show Sent'));

	expect(screen.getByRole('alert')).toHaveTextContent(/Sent/);
});

test('a sheet calls the onClosed of the render that closed it', async () => {
	const onClosed = jest.fn();
	function ClosableSheet() {
		const [isOpen, setIsOpen] = useState(true);
		return (
			<Sheet
				isOpen={isOpen}
				title="Post"
				onClose={() => setIsOpen(false)}
				onClosed={() => onClosed({ isOpen })}
			/>
		);
	}
	const { user } = await renderInApp(<ClosableSheet />);

	await user.press(getButton('Close'));

	expect(onClosed.mock.calls).toEqual([[{ isOpen: false }]]);
});
