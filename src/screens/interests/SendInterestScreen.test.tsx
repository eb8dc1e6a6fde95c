import { screen } from '@testing-library/react-native';
import { buildMe } from '../../../test/factories/account';
import { buildPrimeMember } from '../../../test/factories/prime';
import { createErrorResponse, failConnection, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const BALANCES = { coins: 0, primeCoins: 20 };
const SEND_BUTTON = { name: 'Send for 10 Prime Coins' };

async function renderSheet({ me = buildPrimeMember(), reply = BALANCES } = {}) {
	const api = new FakeApi().setReply('POST /interests', reply);
	const params = { targetId: 'student-1', nickname: 'Dohyun' };
	const { user } = await renderApp({ api, me, route: { name: 'SendInterest', params } });
	return {
		api,
		user,
		pressSend: async () => user.press(await screen.findByRole('button', SEND_BUTTON)),
	};
}

test('the sender sees the grade hint before sending', async () => {
	await renderSheet({ me: buildPrimeMember({ grade: 3 }) });

	expect(await screen.findByText('Grade 3')).toBeOnTheScreen();
});

test('a retry after a lost response repeats the client ID', async () => {
	const { api, pressSend } = await renderSheet({ reply: failConnection });
	await pressSend();
	await screen.findByText(/We can’t reach Hallnote/);

	api.setReply('POST /interests', BALANCES);
	await pressSend();

	await screen.findByText('Your interest is on its way.');
	const [firstBody, secondBody] = api.getRequests('POST /interests').map(({ body }) => body);
	expect(firstBody).toEqual({ targetId: 'student-1', clientId: expect.any(String) });
	expect(secondBody).toEqual(firstBody);
});

test('an opt-out tells the sender that nothing was charged', async () => {
	const { pressSend } = await renderSheet({
		reply: createErrorResponse(403, 'interest_not_accepted'),
	});

	await pressSend();

	expect(await screen.findByText(/You weren’t charged/)).toBeOnTheScreen();
});

test('a lapsed member with Prime Coins is led to the Store', async () => {
	const { user } = await renderSheet({ me: buildMe({ primeCoins: 20 }) });

	await user.press(await screen.findByRole('button', { name: 'Open the Store' }));

	expect(await screen.findByText('Hallnote Prime')).toBeOnTheScreen();
});

test('a member without enough Prime Coins cannot send', async () => {
	await renderSheet({ me: buildPrimeMember({ primeCoins: 0 }) });

	expect(await screen.findByText(/Not enough Prime Coins/)).toBeOnTheScreen();
	expect(screen.queryByRole('button', SEND_BUTTON)).toBeNull();
});
