import type { Unsubscribe } from './subscription';

/** The store's view of the Prime subscription. Perks follow the server, not this status. */
export type BillingStatus =
	/** This build or device cannot make purchases. */
	| { state: 'unavailable' }
	/** `price` is the weekly price, formatted by the store. A cancelled purchase is `inactive`. */
	| { state: 'inactive' | 'pending' | 'failed'; price: string }
	/** `receipt` is the JWS for `POST /billing/receipt`, and `renewsAt` is an ISO 8601 time. */
	| { state: 'active'; price: string; receipt: string; renewsAt: string };

/** `accountId` is the ID of the signed-in user, to which the store binds the purchase. */
export interface BillingService {
	getStatus(accountId: string): Promise<BillingStatus>;
	buy(accountId: string): Promise<BillingStatus>;
	restore(accountId: string): Promise<BillingStatus>;
	/** Reports changes that the store makes later: a confirmation, a failure or a renewal. */
	onUpdate(listener: (status: BillingStatus) => void): Unsubscribe;
}
