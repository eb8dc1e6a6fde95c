import { randomInt, randomUUID } from 'node:crypto';
import type { Duration } from 'date-fns';
import type { Student } from './builders';
import { addCoinTransaction, grantVoteCoins } from './coinLedger';
import type { SeedContext } from './context';
import type { StudentKey } from './roster';
import { getFutureTime, getPastTime, insertRow, type Queryable } from './sql';

interface VoteOptions {
	questionId?: number;
	age?: Duration;
	isRead?: boolean;
}

interface RoundOptions {
	voteCount: number;
	/** The question of the open poll. */
	questionId?: number;
	/** The four friends of the open poll. Without them, the server draws the options. */
	options?: Student[];
	/** The time left of the cooldown, for a finished round. */
	cooldown?: Duration;
}

/** Creates a delivered vote from a round before the voter's current one. */
export function createVote(
	database: Queryable,
	voter: Student,
	target: Student,
	{ questionId = 2, age = { minutes: 5 }, isRead = false }: VoteOptions = {},
): Promise<{ id: string }> {
	return insertRow(database, 'votes', {
		question_id: questionId,
		voter_id: voter.id,
		target_id: target.id,
		school_id: voter.schoolId,
		round_number: 0,
		option_ids: [target.id],
		voter_gender: voter.gender,
		voter_grade: voter.grade,
		voter_class_no: voter.classNo,
		voter_nickname: voter.nickname,
		is_read: isRead,
		visible_at: getPastTime(age),
	});
}

/** Puts a student who has voted before at a point of a round, without creating its votes. */
export async function createRound(
	database: Queryable,
	voter: Student,
	{ voteCount, questionId = 1, options = [], cooldown }: RoundOptions,
): Promise<void> {
	await insertRow(database, 'voters', {
		user_id: voter.id,
		question_seed: randomInt(2 ** 32),
		question_id: questionId,
		option_ids: options.map((friend) => friend.id),
		last_voted_poll_id: randomUUID(),
		round_question_ids: Array.from({ length: voteCount }, (_, index) => questionId + index + 1),
		round_earned_coins: voteCount * 5,
		round_locked_until: cooldown && getFutureTime(cooldown),
	});
}

type VoteRow = [voter: StudentKey, target: StudentKey, questionId: number, age: Duration];

const unreadVotes: VoteRow[] = [
	['minseo', 'yuna', 2, { minutes: 5 }],
	['jun', 'yuna', 3, { minutes: 40 }],
	['siwoo', 'minseo', 19, { hours: 2 }],
	['seoyeon', 'haneul', 24, { hours: 1 }],
];

const readVotes: VoteRow[] = [
	['haneul', 'yuna', 4, { hours: 25 }],
	['dohyun', 'yuna', 5, { hours: 28 }],
	['seoyeon', 'yuna', 6, { days: 2 }],
	['jiwoo', 'yuna', 7, { days: 2, hours: 3 }],
	['rina', 'yuna', 3, { days: 3 }],
	['siwoo', 'yuna', 12, { days: 3, hours: 5 }],
	['chaewon', 'yuna', 8, { days: 4 }],
	['eunho', 'yuna', 3, { days: 4, hours: 2 }],
	['woojin', 'yuna', 13, { days: 5 }],
	['taeho', 'yuna', 33, { days: 5, hours: 6 }],
	['jun', 'yuna', 11, { days: 6 }],
	['minseo', 'yuna', 26, { days: 9 }],
	['haneul', 'yuna', 31, { days: 12 }],
	['yuna', 'minseo', 9, { days: 1, hours: 2 }],
	['jun', 'minseo', 29, { days: 2 }],
	['rina', 'minseo', 29, { days: 3 }],
	['yuna', 'jun', 15, { days: 1, hours: 2 }],
	['dohyun', 'taeho', 22, { days: 3 }],
];

export async function seedVotes({ database, students }: SeedContext): Promise<void> {
	for (const row of [...unreadVotes, ...readVotes]) {
		const [voter, target, questionId, age] = row;
		const isRead = readVotes.includes(row);
		await createVote(database, students[voter], students[target], { questionId, age, isRead });
	}
	await createVoteWithBoughtHints(database, students.minseo, students.yuna);
}

/** Grants the price of the hints first, so that the target's balance stays as it was. */
async function createVoteWithBoughtHints(
	database: Queryable,
	voter: Student,
	target: Student,
): Promise<void> {
	const options = { questionId: 14, age: { days: 2, hours: 8 }, isRead: true };
	const { id } = await createVote(database, voter, target, options);
	const purchase = { referenceId: id, createdAt: getPastTime({ hours: 20 }) };

	await grantVoteCoins(database, target, 130);
	await addCoinTransaction(database, target, { ...purchase, amount: -30, reason: 'hint' });
	await addCoinTransaction(database, target, { ...purchase, amount: -100, reason: 'guess' });
	await database.query(
		'update votes set class_hint_open = true, letter_reveal_count = 1 where id = $1',
		[id],
	);
}
