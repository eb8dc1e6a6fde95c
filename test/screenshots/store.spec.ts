import { addCoinTransaction } from '../../dev/seed/coinLedger';
import { getPastTime } from '../../dev/seed/sql';
import { openStore } from '../e2e/support/primeSteps';
import { captureScreen, test } from './support/fixtures';

test('purchase', async ({ openApp, createStudent }) => {
	const phone = await openApp(await createStudent({ coins: 145 }), { purchaseResult: 'failed' });
	await openStore(phone, 145);
	await captureScreen(phone, 'inactive');
	await phone.tapButton(/₩/);
	await captureScreen(phone, 'failed');
	await phone.updateSettings({ purchaseResult: 'pending' });
	await phone.tapButton(/₩/);
	await captureScreen(phone, 'pending');
	await phone.updateSettings({ purchaseResult: 'active' });
	await phone.getByText(phone.t('store:tags.active')).waitFor();
	await captureScreen(phone, 'active');
});

test('lapsed', async ({ openApp, createStudent, database }) => {
	const student = await createStudent({ coins: 1400, primeCoins: 30 });
	const primeUntil = getPastTime({ days: 3 });
	await database.query('update users set prime_until = $2 where id = $1', [student.id, primeUntil]);
	await addCoinTransaction(database, student, {
		amount: -10,
		currency: 'prime',
		reason: 'interest',
	});
	await addCoinTransaction(database, student, { amount: -30, reason: 'hint' });
	await addCoinTransaction(database, student, { amount: -100, reason: 'guess' });
	const phone = await openApp(student);
	await openStore(phone, 1270);
	await captureScreen(phone);
	await phone.tapButton(phone.t('store:history.link'));
	await captureScreen(phone, 'history');
	await phone.tapButton(phone.t('back'));
	await phone.updateSettings({ isOnline: false });
	await captureScreen(phone, 'offline');
});

test('unavailable', async ({ openApp, createStudent }) => {
	const phone = await openApp(await createStudent(), { purchaseResult: 'unavailable' });
	await openStore(phone);
	await captureScreen(phone);
	await phone.forceState('/coins/history', 'error');
	await phone.tapButton(phone.t('store:history.link'));
	await captureScreen(phone, 'history-error');
	await phone.clearForcedStates();
	await phone.tapButton(phone.t('retry'));
	await captureScreen(phone, 'history-empty');
});

test('suspended', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.taeho, {
		forcedStates: { '/coins/history': 'loading' },
	});
	await openStore(phone, 35);
	await captureScreen(phone);
	await phone.tapButton(phone.t('store:history.link'));
	await captureScreen(phone, 'history-loading');
});

for (const [name, purchaseResult] of [
	['loading', 'unresponsive'],
	['unreachable', 'unreachable'],
] as const) {
	test(name, async ({ openApp, createStudent }) => {
		const phone = await openApp(await createStudent(), { purchaseResult });
		await openStore(phone);
		await captureScreen(phone);
	});
}

test('refused', async ({ openApp, createStudent }) => {
	const phone = await openApp(await createStudent());
	await phone.page.route('**/billing/receipt', (route) =>
		route.fulfill({
			status: 422,
			json: { code: 'invalid_receipt', message: 'Forced by the test' },
		}),
	);
	await openStore(phone);
	await phone.tapButton(/₩/);
	await phone.getByText(phone.t('store:states.refused.title')).waitFor();
	await captureScreen(phone);
});
