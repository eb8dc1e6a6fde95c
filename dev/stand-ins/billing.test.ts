import { createBillingStandIn } from './billing';

const ACCOUNT_ID = 'account-1';
const FUTURE_EXPIRY = new Date('2100-01-01T00:00:00Z');

function createBilling(initialPurchaseResult, expiry = FUTURE_EXPIRY) {
	return createBillingStandIn({
		initialPurchaseResult,
		issueReceipt: async ({ sub }) => ({
			receipt: `receipt-for-${sub}`,
			claims: { sub, transactionId: '1', purchasedAt: 0, expiresAt: expiry.getTime() / 1000 },
		}),
	});
}

test('a confirmed purchase carries a receipt for the account', async () => {
	const status = await createBilling('active').buy(ACCOUNT_ID);

	expect(status).toMatchObject({
		state: 'active',
		receipt: 'receipt-for-account-1',
		renewsAt: FUTURE_EXPIRY.toISOString(),
	});
});

test.each(['active', 'failed'])('a pending purchase becomes %s through onUpdate', async (state) => {
	const billing = createBilling('pending');
	const listener = jest.fn();
	billing.onUpdate(listener);
	await billing.buy(ACCOUNT_ID);

	await billing.setPurchaseResult(state);

	expect(listener.mock.calls).toEqual([[expect.objectContaining({ state })]]);
});

test('restore returns the earlier purchase', async () => {
	const billing = createBilling('active');
	const purchase = await billing.buy(ACCOUNT_ID);

	expect(await billing.restore(ACCOUNT_ID)).toEqual(purchase);
});

test('restore ignores the purchase of another account', async () => {
	const billing = createBilling('active');
	await billing.buy('account-2');

	expect(await billing.restore(ACCOUNT_ID)).toMatchObject({ state: 'inactive' });
});

test('an expired subscription is inactive', async () => {
	const billing = createBilling('active', new Date('2000-01-01T00:00:00Z'));
	await billing.buy(ACCOUNT_ID);

	expect(await billing.getStatus(ACCOUNT_ID)).toMatchObject({ state: 'inactive' });
});
