import { screen } from '@testing-library/react-native';
import { buildNewAccount } from '../../../test/factories/account';
import { buildApplicant } from '../../../test/factories/verifications';
import { FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

test('the rules cannot be accepted before the configured minimum age is confirmed', async () => {
	await renderApp({ me: buildNewAccount({ minimumAge: 16 }) });

	expect(screen.getByRole('checkbox', { name: 'I’m 16 or older' })).not.toBeChecked();
	expect(screen.getByRole('button', { name: 'I agree to the rules' })).toBeDisabled();
});

test('accepting the rules leads to the school search', async () => {
	const api = new FakeApi().setReply('POST /me/rules-acceptance', buildApplicant());
	const { user } = await renderApp({ api, me: buildNewAccount() });

	await user.press(screen.getByRole('checkbox'));
	await user.press(screen.getByRole('button', { name: 'I agree to the rules' }));

	expect(await screen.findByText('Find your school')).toBeOnTheScreen();
});
