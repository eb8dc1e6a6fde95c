import { act, waitFor } from '@testing-library/react-native';
import { buildActiveStatus, buildPrimeMember } from '../../../test/factories/prime';
import { createErrorResponse, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

async function launchApp(options = {}) {
	const me = buildPrimeMember();
	const api = new FakeApi().setReply('POST /billing/receipt', me);
	const app = await renderApp({ api, me, ...options });
	const { onUpdate } = app.services.billing;
	await waitFor(() => expect(onUpdate).toHaveBeenCalled());

	return {
		...app,
		reportReceipt: (receipt) =>
			act(async () => onUpdate.mock.lastCall[0](buildActiveStatus(receipt))),
		listSentReceipts: () =>
			api.getRequests('POST /billing/receipt').map(({ body }) => body.receipt),
	};
}

test('the current receipt is sent on launch', async () => {
	const { listSentReceipts } = await launchApp({
		configureServices: ({ billing }) =>
			billing.getStatus.mockResolvedValue(buildActiveStatus('current')),
	});

	await waitFor(() => expect(listSentReceipts()).toEqual(['current']));
});

test('a renewal is sent while the Store is closed', async () => {
	const { reportReceipt, listSentReceipts } = await launchApp();

	await reportReceipt('renewal');

	await waitFor(() => expect(listSentReceipts()).toEqual(['renewal']));
});

test('a receipt is sent again after a server error', async () => {
	const { api, reportReceipt, listSentReceipts } = await launchApp();
	api.setReply('POST /billing/receipt', createErrorResponse(503, 'service_unavailable'));

	await reportReceipt('renewal');

	await waitFor(() => expect(listSentReceipts().length).toBeGreaterThan(1));
});

test('every receipt that was reported offline is sent after reconnecting', async () => {
	const { setOnline, reportReceipt, listSentReceipts } = await launchApp();
	await setOnline(false);
	await reportReceipt('first');
	await reportReceipt('second');

	await setOnline(true);

	await waitFor(() => expect(listSentReceipts().sort()).toEqual(['first', 'second']));
});
