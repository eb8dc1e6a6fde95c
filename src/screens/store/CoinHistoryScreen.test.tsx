import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/pagination';
import { buildCoinTransaction } from '../../../test/factories/prime';
import { FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

async function openHistory(transactions) {
	const api = new FakeApi().setReply('GET /coins/history', buildPage(transactions));
	const app = await renderApp({ api, route: { name: 'Store' } });
	await app.user.press(await screen.findByRole('button', { name: 'History' }));
	return app;
}

test('each row states its sign and its currency', async () => {
	await openHistory([
		buildCoinTransaction(),
		buildCoinTransaction({ amount: -10, currency: 'prime', reason: 'interest' }),
	]);

	expect(await screen.findByLabelText('+5 coins')).toBeOnTheScreen();
	expect(await screen.findByLabelText('−10 Prime Coins')).toBeOnTheScreen();
});

test('reopening the history shows a new row', async () => {
	const { api, user } = await openHistory([]);
	await screen.findByText('No coins yet');
	await user.press(screen.getByRole('button', { name: 'Back' }));

	api.setReply('GET /coins/history', buildPage([buildCoinTransaction()]));
	await user.press(await screen.findByRole('button', { name: 'History' }));

	expect(await screen.findByText('Voted in a poll')).toBeOnTheScreen();
});
