import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildMe } from '../../../test/factories/account';
import { renderApp } from '../../../test/renderApp';

async function pressHelpButton(name) {
	const { user } = await renderApp({
		me: buildMe({ supportEmail: 'help@school.example' }),
		route: { name: 'Help' },
	});
	await user.press(await screen.findByRole('button', { name }));
}

test.each([
	['Call 117', 'tel:117'],
	['Call 1388', 'tel:1388'],
	['Call 988', 'tel:988'],
	['Write to us', 'mailto:help@school.example'],
])('"%s" opens %s', async (label, url) => {
	jest.mocked(Linking.openURL).mockResolvedValue(undefined);

	await pressHelpButton(label);

	expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test('a device that cannot dial shows the number', async () => {
	jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity handles tel:'));

	await pressHelpButton('Call 1388');

	expect(await screen.findByText(/Dial 1388 on a phone/)).toBeOnTheScreen();
});

test('the anonymity screen discloses that a voter’s nickname can be bought', async () => {
	await pressHelpButton('How anonymity works');

	expect(await screen.findByText(/your whole nickname/)).toBeOnTheScreen();
});
