import { randomUUID } from 'node:crypto';
import type { Duration } from 'date-fns';
import type { CardColor } from '../../src/theme/colors';
import type { Student } from './builders';
import type { SeedContext } from './context';
import type { StudentKey } from './roster';
import { getPastTime, insertRow, type Queryable } from './sql';

interface AskOptions {
	text?: string;
	color?: CardColor;
	age?: Duration;
	/** Defaults to all friends. */
	audience?: Student[];
}

interface AnswerOptions {
	text?: string;
	age?: Duration;
	isRead?: boolean;
}

interface AskRow {
	id: string;
	owner_id: string;
	text: string;
}

export async function createAsk(
	database: Queryable,
	owner: Student,
	{
		text = 'What was your first impression of me?',
		color = 'teal',
		age = { minutes: 12 },
		audience,
	}: AskOptions = {},
): Promise<AskRow> {
	const ask = await insertRow<AskRow>(database, 'asks', {
		owner_id: owner.id,
		school_id: owner.schoolId,
		client_id: randomUUID(),
		text,
		color,
		audience: audience ? 'selected' : 'all',
		created_at: getPastTime(age),
	});
	await database.query(
		`insert into ask_recipients (ask_id, user_id, owner_id, created_at)
		 select id, friend_id, owner_id, asks.created_at
		 from asks join friendships on user_id = owner_id
		 where id = $1 and (audience = 'all' or friend_id = any($2))`,
		[ask.id, audience?.map(({ id }) => id)],
	);
	return ask;
}

/** Creates a delivered answer whose hint is available. */
export function createAnswer(
	database: Queryable,
	ask: AskRow,
	author: Student,
	{
		text = 'Quiet at first, then the funniest person in our row.',
		age = { minutes: 5 },
		isRead = false,
	}: AnswerOptions = {},
): Promise<{ id: string; text: string }> {
	return insertRow(database, 'answers', {
		ask_id: ask.id,
		ask_owner_id: ask.owner_id,
		author_id: author.id,
		client_id: randomUUID(),
		text,
		author_grade: author.grade,
		is_read: isRead,
		visible_at: getPastTime(age),
	});
}

interface SampleAsk extends Omit<AskOptions, 'audience'> {
	owner: StudentKey;
	audience?: StudentKey[];
	/** An answer whose age has only minutes is unread. */
	answers?: [author: StudentKey, age: Duration, text: string][];
}

const sampleAsks: SampleAsk[] = [
	{ owner: 'haneul' },
	{
		owner: 'dohyun',
		text: 'Which club should I join next term?',
		color: 'orange',
		age: { hours: 2 },
		answers: [['yuna', { hours: 1 }, 'Broadcasting! You already narrate every lunch break.']],
	},
	{
		owner: 'minseo',
		text: 'What song reminds you of me?',
		color: 'violet',
		age: { days: 1 },
		answers: [
			['jun', { minutes: 30 }, 'Whatever you were humming all through the math test'],
			['siwoo', { hours: 20 }, 'The one you played at the festival. Still stuck in my head.'],
		],
	},
	{
		owner: 'jiwoo',
		text: '나랑 제일 기억에 남는 일은?',
		color: 'rose',
		age: { days: 2 },
		audience: ['yuna'],
	},
	{
		owner: 'woojin',
		text: '졸업하기 전에 나한테 꼭 해 주고 싶은 말 있어?',
		color: 'blue',
		age: { days: 3 },
	},
	{
		owner: 'yuna',
		text: 'What should I try before we graduate?',
		color: 'rose',
		age: { hours: 5 },
		answers: [
			['minseo', { minutes: 10 }, 'Sing at the festival. We have all heard you in the hallway 🎤'],
			['siwoo', { minutes: 45 }, 'Watch the sunrise from the hill behind the gym. Bring snacks.'],
			['jiwoo', { hours: 3 }, '교복 입고 다 같이 놀이공원 가기!'],
			['rina', { hours: 4 }, 'Run for class president. I am serious.'],
		],
	},
	{
		owner: 'yuna',
		text: 'Describe me in three words',
		color: 'blue',
		age: { days: 4 },
		audience: ['minseo', 'jun', 'haneul', 'seoyeon', 'dohyun'],
		answers: [
			['haneul', { days: 3 }, 'Warm, curious, unstoppable'],
			['jun', { days: 2 }, 'Always has snacks'],
		],
	},
];

export async function seedAsks({ database, students }: SeedContext): Promise<void> {
	for (const { owner, audience, answers = [], ...options } of sampleAsks) {
		const ask = await createAsk(database, students[owner], {
			...options,
			audience: audience?.map((key) => students[key]),
		});
		for (const [author, age, text] of answers) {
			await createAnswer(database, ask, students[author], { text, age, isRead: !age.minutes });
		}
	}
}
