import createClient from 'openapi-fetch';
import { signInByEmail } from '../../../dev/backend/emailSignIn';
import {
	createFriendships,
	createSchool,
	createStudent,
	type Student,
} from '../../../dev/seed/builders';
import type { paths } from '../../../src/api/schema.generated';
import type { Schemas } from '../../../src/api/types';
import type { Tokens } from '../../../src/services/tokenStorage';
import type { Deployment } from './deployment';

export type SignedInStudent = Student & Tokens;

export function createApi(baseUrl: string, student?: SignedInStudent) {
	return createClient<paths>({
		baseUrl,
		// The proxy chooses a process for each connection.
		headers: { Connection: 'close', Authorization: student && `Bearer ${student.accessToken}` },
	});
}

/** Creates `studentCount` students of a new school who are all friends of each other. */
export async function createFriendGroup(
	{ database, servers: [server] }: Deployment,
	studentCount: number,
): Promise<SignedInStudent[]> {
	const school = await createSchool(database);
	const students: SignedInStudent[] = [];
	while (students.length < studentCount) {
		const student = await createStudent(database, school);
		await createFriendships(database, student, students);
		const tokens = await signInByEmail(server.url, server.smtpSink, student.email);
		students.push({ ...student, ...tokens });
	}
	return students;
}

export async function openThread(
	serverUrl: string,
	student: SignedInStudent,
	friend: SignedInStudent,
): Promise<string> {
	const body = { friendId: friend.id };
	const { data } = await createApi(serverUrl, student).POST('/threads', { body });
	return data!.id;
}

/** Returns every message of the thread, oldest first. */
export async function fetchHistory(
	serverUrl: string,
	student: SignedInStudent,
	threadId: string,
): Promise<Schemas['Message'][]> {
	const messages: Schemas['Message'][] = [];
	let hasMore = true;
	while (hasMore) {
		const { data } = await createApi(serverUrl, student).GET('/threads/{id}/messages', {
			params: { path: { id: threadId }, query: { before: messages.at(-1)?.sequenceNumber } },
		});
		messages.push(...data!.items);
		hasMore = data!.hasMore;
	}
	return messages.reverse();
}
