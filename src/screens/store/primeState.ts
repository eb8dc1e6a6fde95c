import type { QueryStatus } from '@tanstack/react-query';
import type { Me } from '../../api/account';
import type { BillingStatus } from '../../services/billing';

export type PrimeState =
	| 'loading'
	/** `BillingService.getStatus` rejected. */
	| 'unreachable'
	| 'unavailable'
	| 'inactive'
	| 'pending'
	| 'failed'
	/** The store reports a purchase whose receipt the server refused. */
	| 'refused'
	| 'active'
	| 'lapsed';

interface PrimeStateSources {
	user: Pick<Me, 'isPrime' | 'primeUntil'>;
	statusQuery: { data?: BillingStatus; isError: boolean };
	receiptQuery: { status: QueryStatus };
}

/** Only the server makes a membership active; the store's status explains why one is not. */
export function getPrimeState({ user, statusQuery, receiptQuery }: PrimeStateSources): PrimeState {
	if (user.isPrime) {
		return 'active';
	}
	if (!statusQuery.data) {
		return statusQuery.isError ? 'unreachable' : 'loading';
	}
	const { state } = statusQuery.data;
	if (state === 'unavailable' || state === 'pending' || state === 'failed') {
		return state;
	}
	if (state === 'active' && receiptQuery.status !== 'success') {
		return receiptQuery.status === 'error' ? 'refused' : 'pending';
	}
	return user.primeUntil ? 'lapsed' : 'inactive';
}
