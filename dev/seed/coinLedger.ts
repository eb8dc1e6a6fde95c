import { getPastTime, type Queryable } from './sql';

const COINS_PER_VOTE = 5;

export interface CoinTransaction {
	/** Negative for spending. */
	amount: number;
	reason: 'vote' | 'hint' | 'guess' | 'ask_hint' | 'interest' | 'weekly_grant' | 'refund';
	currency?: 'coin' | 'prime';
	referenceId?: string;
	createdAt?: Date;
}

/** Writes a ledger row and changes the balance by the same amount, so that the two stay equal. */
export async function addCoinTransaction(
	database: Queryable,
	student: { id: string },
	{ amount, reason, currency = 'coin', referenceId, createdAt = new Date() }: CoinTransaction,
): Promise<void> {
	const balanceColumn = currency === 'coin' ? 'coins' : 'prime_coins';
	await database.query(
		`with wallet as (update wallets set ${balanceColumn} = ${balanceColumn} + $2 where user_id = $1)
		insert into coin_transactions (user_id, amount, currency, reason, reference_id, created_at)
		values ($1, $2, $3, $4, $5, $6)`,
		[student.id, amount, currency, reason, referenceId, createdAt],
	);
}

/** Credits `total` coins as the rewards of votes cast before today. */
export async function grantVoteCoins(
	database: Queryable,
	student: { id: string },
	total: number,
): Promise<void> {
	for (let remainder = total; remainder > 0; remainder -= COINS_PER_VOTE) {
		await addCoinTransaction(database, student, {
			amount: Math.min(remainder, COINS_PER_VOTE),
			reason: 'vote',
			createdAt: getPastTime({ days: 1, minutes: remainder }),
		});
	}
}
