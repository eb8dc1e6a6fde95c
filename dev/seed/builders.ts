import { randomUUID } from 'node:crypto';
import { addCoinTransaction, grantVoteCoins } from './coinLedger';
import { SCHOOL_COORDINATES } from './coordinates';
import { getFutureTime, getPastTime, insertRow, type Queryable } from './sql';

export interface School {
	id: string;
	name: string;
}

export interface SchoolOptions {
	name?: string;
	kind?: 'middle' | 'high';
	address?: string;
	coordinates?: typeof SCHOOL_COORDINATES;
}

export interface Account {
	id: string;
	email: string;
	schoolId: string;
}

export interface Student extends Account {
	nickname: string;
	gender: 'm' | 'f' | 'x';
	grade: number;
	classNo: number;
}

export interface StudentOptions extends Partial<Omit<Student, 'id' | 'schoolId'>> {
	coins?: number;
	primeCoins?: number;
	isPrime?: boolean;
	suggestToClassmates?: boolean;
}

function createRandomSuffix(): string {
	return randomUUID().slice(0, 6);
}

export function createUniqueEmail(): string {
	return `${randomUUID()}@students.example`;
}

export async function createSchool(
	database: Queryable,
	options: SchoolOptions = {},
): Promise<School> {
	const {
		name = `School ${createRandomSuffix()}`,
		kind = 'high',
		address = 'Mapo-gu, Seoul',
		coordinates = SCHOOL_COORDINATES,
	} = options;
	const { id } = await insertRow(database, 'schools', {
		school_code: randomUUID(),
		office_code: 'SAMPLE',
		name,
		kind,
		address,
		lat: coordinates.latitude,
		lng: coordinates.longitude,
	});
	return { id, name };
}

/** Creates a verified student who has finished Profile Setup. */
export async function createStudent(
	database: Queryable,
	school: School,
	options: StudentOptions = {},
): Promise<Student> {
	const {
		email = createUniqueEmail(),
		nickname = `user${createRandomSuffix()}`,
		gender = 'f',
		grade = 2,
		classNo = 7,
	} = options;
	const createdAt = getPastTime({ days: 45 });
	const { id } = await insertRow(database, 'users', {
		email,
		status: 'verified',
		rules_accepted_at: createdAt,
		school_id: school.id,
		grade,
		class_no: classNo,
		nickname,
		nickname_key: nickname.normalize('NFKC').toLowerCase(),
		gender,
		suggest_to_classmates: options.suggestToClassmates ?? false,
		prime_until: options.isPrime ? getFutureTime({ days: 5 }) : null,
		created_at: createdAt,
	});
	const student = { id, email, schoolId: school.id, nickname, gender, grade, classNo };

	if (options.coins) {
		await grantVoteCoins(database, student, options.coins);
	}
	if (options.primeCoins) {
		await addCoinTransaction(database, student, {
			amount: options.primeCoins,
			currency: 'prime',
			reason: 'weekly_grant',
			createdAt: getPastTime({ days: 2 }),
		});
	}
	return student;
}

export async function createModerator(
	database: Queryable,
	school: School,
	email = createUniqueEmail(),
): Promise<Account> {
	const { id } = await insertRow(database, 'users', {
		email,
		role: 'moderator',
		status: 'verified',
		school_id: school.id,
		created_at: getPastTime({ days: 60 }),
	});
	return { id, email, schoolId: school.id };
}

/** Makes `student` a friend of each of `friends`. Existing friendships stay as they are. */
export async function createFriendships(
	database: Queryable,
	student: Student,
	friends: Student[],
): Promise<void> {
	await database.query(
		`insert into friendships (user_id, friend_id, created_at)
		select direction.*, $3::timestamptz
		from unnest($2::uuid[]) as friend (id),
			lateral (values ($1::uuid, friend.id), (friend.id, $1)) as direction
		on conflict do nothing`,
		[student.id, friends.map(({ id }) => id), getPastTime({ days: 40 })],
	);
}

export async function createFriendRequest(
	database: Queryable,
	requester: Student,
	addressee: Student,
): Promise<void> {
	await insertRow(database, 'friend_requests', {
		requester_id: requester.id,
		addressee_id: addressee.id,
		created_at: getPastTime({ hours: 3 }),
	});
}

export async function suspendStudent(
	database: Queryable,
	student: Student,
	reason = 'Unkind comments on the board',
): Promise<void> {
	await insertRow(database, 'suspensions', {
		user_id: student.id,
		reason,
		ends_at: getFutureTime({ days: 29 }),
		created_at: getPastTime({ days: 1 }),
	});
}
