import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useApi } from '../../api/ApiContext';
import { buildReceiptQuery } from '../../api/billing';
import { getReceipt, setCachedBillingStatus, useBillingStatus } from '../../hooks/useBillingStatus';
import { useServices } from '../../providers/ServicesProvider';

function appendNewReceipt(receipts: string[], receipt: string | undefined): string[] {
	return receipt && !receipts.includes(receipt) ? [...receipts, receipt] : receipts;
}

/** Sends the server every receipt that the store reports, on launch or later, whichever screen is open. */
export function ReceiptForwarder({ accountId }: { accountId: string }): null {
	const api = useApi();
	const queryClient = useQueryClient();
	const { billing } = useServices();
	const currentReceipt = getReceipt(useBillingStatus(accountId).data);
	// A list, because a renewal must not displace an earlier receipt that is still unconfirmed.
	const [receipts, addReceipt] = useReducer(appendNewReceipt, []);

	useEffect(() => addReceipt(currentReceipt), [currentReceipt]);
	useEffect(
		() =>
			billing.onUpdate((status) => {
				addReceipt(getReceipt(status));
				setCachedBillingStatus(queryClient, status);
			}),
		[billing, queryClient],
	);
	useQueries({ queries: receipts.map((receipt) => buildReceiptQuery(api, receipt)) });

	return null;
}
