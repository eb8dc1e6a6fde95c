import { screen } from '@testing-library/react-native';
import { buildMe, buildSuspendedMe } from '../../../test/factories/account';
import { buildActiveStatus, buildPrimeMember } from '../../../test/factories/prime';
import { createErrorResponse, FakeApi, neverRespond } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const BUY_BUTTON = { name: 'Buy Prime · ₩3,900 a week' };

async function renderStore(options = {}) {
	const me = buildMe();
	const member = buildPrimeMember({ id: me.id });
	const api = new FakeApi().setReply('POST /billing/receipt', member);
	const app = await renderApp({ api, me, route: { name: 'Store' }, ...options });
	const pressButton = async (name) => app.user.press(await screen.findByRole('button', { name }));

	async function buyPrime(status) {
		app.services.billing.buy.mockResolvedValue(status);
		await pressButton(BUY_BUTTON.name);
	}

	return { ...app, member, pressButton, buyPrime };
}

test('a confirmed purchase shows the renewal date and the new balance', async () => {
	const { buyPrime } = await renderStore();

	await buyPrime(buildActiveStatus());

	expect(await screen.findByText('Renews on Mar 10, 2099 for ₩3,900')).toBeOnTheScreen();
	expect(screen.getByLabelText('30 Prime Coins')).toBeOnTheScreen();
});

test.each([
	['the store', { state: 'pending', price: '₩3,900' }],
	['the server', buildActiveStatus()],
])('a purchase that %s has not confirmed is pending and cannot be repeated', async (_, status) => {
	const { api, buyPrime } = await renderStore();
	api.setReply('POST /billing/receipt', neverRespond);

	await buyPrime(status);

	expect(await screen.findByText('Pending')).toBeOnTheScreen();
	expect(screen.queryByRole('button', BUY_BUTTON)).toBeNull();
});

test('a failed purchase can be tried again', async () => {
	const { buyPrime } = await renderStore();

	await buyPrime({ state: 'failed', price: '₩3,900' });

	expect(await screen.findByText('The purchase didn’t go through')).toBeOnTheScreen();
	expect(screen.getByRole('button', BUY_BUTTON)).toBeOnTheScreen();
});

test('a refused receipt is sent again on request', async () => {
	const { api, member, buyPrime, pressButton } = await renderStore();
	api.setReply('POST /billing/receipt', createErrorResponse(422, 'invalid_receipt'));
	await buyPrime(buildActiveStatus());
	await screen.findByText('We couldn’t confirm your purchase');

	api.setReply('POST /billing/receipt', member);
	await pressButton('Try again');

	expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('restoring activates an earlier purchase', async () => {
	const { services, pressButton } = await renderStore();
	services.billing.restore.mockResolvedValue(buildActiveStatus());

	await pressButton('Restore purchase');

	expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('restoring without a purchase says so', async () => {
	const { pressButton } = await renderStore();

	await pressButton('Restore purchase');

	expect(await screen.findByText('There’s no purchase to restore.')).toBeOnTheScreen();
});

test('a lapsed member sees the end date', async () => {
	await renderStore({ me: buildMe({ primeUntil: '2020-03-10T12:00:00' }) });

	expect(await screen.findByText('Your Prime ended on Mar 10, 2020')).toBeOnTheScreen();
});

test('a build without billing offers neither Buy nor Restore', async () => {
	await renderStore({
		configureServices: ({ billing }) =>
			billing.getStatus.mockResolvedValue({ state: 'unavailable' }),
	});

	expect(await screen.findByText('Prime isn’t on sale here')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: /Buy|Restore/ })).toBeNull();
});

test('an unreachable store can be asked again', async () => {
	const { services, pressButton } = await renderStore({
		configureServices: ({ billing }) => billing.getStatus.mockRejectedValue(new Error('timeout')),
	});
	await screen.findByText('We can’t reach the app store');

	services.billing.getStatus.mockResolvedValue({ state: 'inactive', price: '₩3,900' });
	await pressButton('Try again');

	expect(await screen.findByRole('button', BUY_BUTTON)).toBeOnTheScreen();
});

test('Prime is not sold to a suspended student', async () => {
	await renderStore({ me: buildSuspendedMe() });

	expect(await screen.findByText(/once your suspension ends/)).toBeOnTheScreen();
	expect(screen.queryByRole('button', BUY_BUTTON)).toBeNull();
});

test('Buy is disabled offline', async () => {
	const { setOnline } = await renderStore();

	await setOnline(false);

	expect(await screen.findByRole('button', BUY_BUTTON)).toBeDisabled();
});
