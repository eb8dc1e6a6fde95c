import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { renderApp } from '../../test/renderApp';

test.each([
	[false, 'slide_from_bottom'],
	[true, 'fade'],
])('with Reduce Motion %s, a form opens with the %s animation', async (isEnabled, expected) => {
	AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isEnabled);

	await renderApp({ route: { name: 'EditProfile' } });

	await waitFor(() =>
		expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.stackAnimation).toBe(expected),
	);
});
