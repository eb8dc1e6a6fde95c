import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';
import { buildSuspendedMe } from '../../test/factories/account';
import { PHONE_METRICS, renderInApp } from '../../test/renderApp';
import { Screen } from './Screen';

test('shows the offline banner only while the device is offline', async () => {
	const { setOnline } = await renderInApp(<Screen title="Store" />);
	expect(screen.queryByText('Offline.')).toBeNull();

	await setOnline(false);

	expect(screen.getByText('Offline.')).toBeOnTheScreen();
});

test('shows a suspended student the end date and the reason', async () => {
	const endsAt = new Date(2099, 2, 4, 15, 0).toISOString();
	await renderInApp(<Screen title="Store" />, {
		me: buildSuspendedMe({ suspension: { reason: 'Spam', endsAt } }),
	});

	expect(screen.getByText('Suspended until Mar 4, 3:00 PM. Reason: Spam')).toBeOnTheScreen();
});

test('the suspension banner opens a sheet with the support address', async () => {
	const { user } = await renderInApp(<Screen title="Store" />, {
		me: buildSuspendedMe({ supportEmail: 'help@example.com' }),
	});

	await user.press(screen.getByRole('button', { name: /Suspended/ }));

	expect(screen.getByText(/help@example.com/)).toBeOnTheScreen();
});

test('pads its bottom by the keyboard height minus the bottom inset', async () => {
	const { frame, insets } = PHONE_METRICS;
	const keyboardHeight = 336;
	await renderInApp(<Screen title="Store" />);
	const container = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');

	await act(async () => {
		fireEvent(container, 'layout', { persist() {}, nativeEvent: { layout: frame } });
		DeviceEventEmitter.emit('keyboardWillShow', {
			endCoordinates: { screenY: frame.height - keyboardHeight },
		});
	});

	expect(container).toHaveStyle({ paddingBottom: keyboardHeight - insets.bottom });
});
