import { randomUUID } from 'node:crypto';
import type { Me } from '../../src/api/account';
import type { CoinTransaction } from '../../src/api/coins';
import type { ReceivedInterest } from '../../src/api/interests';
import type { BillingStatus } from '../../src/services/billing';
import { buildMe } from './account';

const RENEWAL_TIME = '2099-03-10T12:00:00';

export function buildPrimeMember(overrides: Partial<Me> = {}): Me {
	return buildMe({ isPrime: true, primeUntil: RENEWAL_TIME, primeCoins: 30, ...overrides });
}

export function buildActiveStatus(receipt = 'receipt-1'): BillingStatus {
	return { state: 'active', price: '₩3,900', receipt, renewsAt: RENEWAL_TIME };
}

export function buildCoinTransaction(overrides: Partial<CoinTransaction> = {}): CoinTransaction {
	const createdAt = new Date().toISOString();
	return { id: randomUUID(), amount: 5, currency: 'coin', reason: 'vote', createdAt, ...overrides };
}

export function buildInterest(overrides: Partial<ReceivedInterest> = {}): ReceivedInterest {
	return { id: randomUUID(), gradeHint: 2, visibleAt: new Date().toISOString(), ...overrides };
}
