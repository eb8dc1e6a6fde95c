import {
	createFriendRequest,
	createFriendships,
	createModerator,
	createSchool,
	createStudent,
	suspendStudent,
	type Account,
	type School,
	type SchoolOptions,
	type Student,
} from './builders';
import { friendGroups, friendRequests, roster, type StudentKey } from './roster';
import type { Queryable } from './sql';
import { testLogins } from './testLogins';

export interface SeededSchools {
	/** Hanbit High School. */
	school: School;
	students: Record<StudentKey, Student>;
	moderator: Account;
	/** Hanbit Middle School: at the same coordinates, and without a moderator. */
	otherSchool: School;
	/** Five students of `otherSchool` who are all friends. */
	otherStudents: Student[];
}

const schoolsWithoutStudents: SchoolOptions[] = [
	{
		name: 'Hanbit High School',
		address: 'Haeundae-gu, Busan',
		coordinates: { latitude: 35.169, longitude: 129.136 },
	},
	{
		name: 'Hanbit Girls’ High School',
		address: 'Yuseong-gu, Daejeon',
		coordinates: { latitude: 36.362, longitude: 127.356 },
	},
	{
		name: 'Hangaram International School of Arts and Sciences',
		address: 'Yeonsu-gu, Incheon',
		coordinates: { latitude: 37.392, longitude: 126.639 },
	},
	{
		name: '한빛누리고등학교',
		address: '경기도 수원시 영통구',
		coordinates: { latitude: 37.259, longitude: 127.046 },
	},
	{
		name: '한빛누리여자중학교',
		kind: 'middle',
		address: '광주광역시 북구',
		coordinates: { latitude: 35.174, longitude: 126.912 },
	},
];

async function createFriendGroup(database: Queryable, members: Student[]): Promise<void> {
	for (const [index, member] of members.entries()) {
		await createFriendships(database, member, members.slice(index + 1));
	}
}

async function seedRoster(database: Queryable, school: School): Promise<SeededSchools['students']> {
	const students = {} as SeededSchools['students'];
	for (const key of Object.keys(roster) as StudentKey[]) {
		students[key] = await createStudent(database, school, {
			email: `${key}@hanbit.example`,
			suggestToClassmates: true,
			...roster[key],
		});
	}
	for (const keys of friendGroups) {
		await createFriendGroup(
			database,
			keys.map((key) => students[key]),
		);
	}
	for (const [requester, addressee] of friendRequests) {
		await createFriendRequest(database, students[requester], students[addressee]);
	}
	await suspendStudent(database, students.taeho);
	return students;
}

export async function seedSchools(database: Queryable): Promise<SeededSchools> {
	const school = await createSchool(database, { name: 'Hanbit High School' });
	const students = await seedRoster(database, school);
	const moderator = await createModerator(database, school, testLogins.moderator.email);

	const otherSchool = await createSchool(database, {
		name: 'Hanbit Middle School',
		kind: 'middle',
	});
	const otherStudents = [];
	for (const nickname of ['Hana', 'Duri', 'Sena', 'Miso', 'Bada']) {
		const email = `${nickname.toLowerCase()}@hanbit-middle.example`;
		otherStudents.push(await createStudent(database, otherSchool, { nickname, email, grade: 3 }));
	}
	await createFriendGroup(database, otherStudents);

	for (const options of schoolsWithoutStudents) {
		await createSchool(database, options);
	}
	return { school, students, moderator, otherSchool, otherStudents };
}
