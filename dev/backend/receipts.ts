import { createPrivateKey, randomUUID } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import { secondsInWeek } from 'date-fns/constants';
import { SignJWT } from 'jose';
import type { IssuedReceipt, ReceiptRequest } from '../toolsClient';

/** Signs a store receipt with `privateKeyPem`, whose public half the server has as BILLING_PUBLIC_KEY. */
export async function issueReceipt(
	privateKeyPem: string,
	request: ReceiptRequest,
): Promise<IssuedReceipt> {
	const purchasedAt = request.purchasedAt ?? getUnixTime(new Date());
	const claims = {
		transactionId: randomUUID(),
		purchasedAt,
		expiresAt: purchasedAt + secondsInWeek,
		...request,
	};
	const receipt = await new SignJWT(claims)
		.setProtectedHeader({ alg: 'ES256' })
		.sign(createPrivateKey(privateKeyPem));
	return { receipt, claims };
}
