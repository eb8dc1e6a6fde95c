import type { BillingService, BillingStatus } from '../../src/services/billing';
import type { ToolsClient } from '../toolsClient';

export type PurchaseResult =
	'active' | 'pending' | 'failed' | 'cancelled' | 'unavailable' | 'unreachable' | 'unresponsive';

/** The store's pending and active subscriptions, by account ID. */
export type Subscriptions = Record<string, BillingStatus | undefined>;

interface BillingStandInOptions {
	issueReceipt: ToolsClient['issueReceipt'];
	initialPurchaseResult?: PurchaseResult;
	initialSubscriptions?: Subscriptions;
	onSubscriptionsChange?: (subscriptions: Subscriptions) => void;
}

export interface BillingStandIn extends BillingService {
	/** Sets the result of later purchases, and settles pending ones with it through `onUpdate`. */
	setPurchaseResult(result: PurchaseResult): Promise<void>;
}

const price = '₩2,900';

export function createBillingStandIn({
	issueReceipt,
	initialPurchaseResult = 'active',
	initialSubscriptions,
	onSubscriptionsChange,
}: BillingStandInOptions): BillingStandIn {
	const listeners = new Set<(status: BillingStatus) => void>();
	const subscriptions = { ...initialSubscriptions };
	let purchaseResult = initialPurchaseResult;

	async function getStatus(accountId: string): Promise<BillingStatus> {
		if (purchaseResult === 'unavailable') {
			return { state: 'unavailable' };
		}
		if (purchaseResult === 'unreachable') {
			throw new Error('The billing stand-in is set to unreachable');
		}
		if (purchaseResult === 'unresponsive') {
			return new Promise(() => {});
		}
		const status = subscriptions[accountId];
		const hasLapsed = status?.state === 'active' && new Date(status.renewsAt) < new Date();
		return status && !hasLapsed ? status : { state: 'inactive', price };
	}

	async function createPurchaseStatus(accountId: string): Promise<BillingStatus> {
		switch (purchaseResult) {
			case 'active': {
				const { receipt, claims } = await issueReceipt({ sub: accountId });
				const renewsAt = new Date(claims.expiresAt * 1000).toISOString();
				return { state: 'active', price, receipt, renewsAt };
			}
			case 'pending':
			case 'failed':
				return { state: purchaseResult, price };
			case 'cancelled':
				return { state: 'inactive', price };
			case 'unavailable':
			case 'unreachable':
			case 'unresponsive':
				return getStatus(accountId);
		}
	}

	async function buySubscription(accountId: string): Promise<BillingStatus> {
		const status = await createPurchaseStatus(accountId);
		subscriptions[accountId] = ['active', 'pending'].includes(status.state) ? status : undefined;
		onSubscriptionsChange?.(subscriptions);
		return status;
	}

	return {
		getStatus,
		buy: buySubscription,
		restore: getStatus,
		onUpdate: (listener) => {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		setPurchaseResult: async (result) => {
			if (result === purchaseResult) {
				return;
			}
			purchaseResult = result;
			for (const [accountId, subscription] of Object.entries(subscriptions)) {
				if (subscription?.state === 'pending') {
					const status = await buySubscription(accountId);
					listeners.forEach((listener) => listener(status));
				}
			}
		},
	};
}
