import { randomUUID } from 'node:crypto';
import type { Duration } from 'date-fns';
import type { SeedContext } from './context';
import { createUpload } from './photos';
import { getPastTime, insertRow, type Queryable } from './sql';

interface Member {
	id: string;
}

type SeedMessage = [sender: Member, content: string | { photoId: string }, age?: Duration];

/** Creates a thread with `messages`, of which the trailing ones from one sender are unread. */
export async function createThread(
	database: Queryable,
	members: [Member, Member],
	messages: SeedMessage[],
): Promise<{ id: string; messageIds: string[] }> {
	const [firstMemberId, secondMemberId] = members.map((member) => member.id).sort();
	const { id } = await insertRow(database, 'threads', {
		first_member_id: firstMemberId,
		second_member_id: secondMemberId,
	});

	const messageIds: string[] = [];
	for (const [sender, content, age = {}] of messages) {
		const [text, photoId] = typeof content === 'string' ? [content, null] : [null, content.photoId];
		await markThreadRead(database, id, sender);
		// `append_messages` accepts only an unattached upload, and attaches it.
		await database.query(`update uploads set state = 'unattached' where id = $1`, [photoId]);
		const { rows } = await database.query('select * from append_messages($1, $2, $3, $4, $5, $6)', [
			[id],
			[sender.id],
			[randomUUID()],
			[text],
			[photoId],
			getPastTime(age),
		]);
		if (rows[0].outcome !== 'stored') {
			throw new Error(`append_messages returned the outcome ${rows[0].outcome}`);
		}
		messageIds.push(rows[0].message_id);
	}
	return { id, messageIds };
}

async function markThreadRead(
	database: Queryable,
	threadId: string,
	reader: Member,
): Promise<void> {
	await database.query(
		`update threads set
			first_member_unread_count = case when first_member_id = $2 then 0 else first_member_unread_count end,
			second_member_unread_count = case when second_member_id = $2 then 0 else second_member_unread_count end
		where id = $1`,
		[threadId, reader.id],
	);
}

export async function seedChat(context: SeedContext): Promise<void> {
	const { database } = context;
	const { yuna, minseo, jun, haneul, dohyun, jiwoo, woojin, taeho } = context.students;
	const catPhoto = { photoId: await createUpload(context, haneul, 'cat') };
	const notesPhoto = { photoId: await createUpload(context, yuna, 'notes') };

	await createThread(
		database,
		[yuna, minseo],
		[
			[yuna, 'thanks for the umbrella ☔', { days: 1, minutes: 12 }],
			[minseo, 'anytime! bring it back someday lol', { days: 1, minutes: 9 }],
			[minseo, 'did you see the board?', { minutes: 8 }],
			[minseo, 'probability is NOT on the math midterm 🎉', { minutes: 7 }],
			[yuna, 'no way', { minutes: 6 }],
			[yuna, 'I spent all weekend on it 😭', { minutes: 6 }],
			[minseo, 'library at 5? I’ll bring snacks and you explain sequences', { minutes: 4 }],
		],
	);
	await createThread(
		database,
		[yuna, haneul],
		[
			[yuna, 'is the cat by the gym still around?', { hours: 2 }],
			[haneul, catPhoto, { minutes: 42 }],
			[haneul, 'she lives here now', { minutes: 41 }],
		],
	);
	await createThread(
		database,
		[yuna, jiwoo],
		[
			[jiwoo, '내일 체육복 가져가야 돼?', { hours: 3, minutes: 10 }],
			[yuna, '응 3교시 체육이야!', { hours: 3 }],
		],
	);
	await createThread(
		database,
		[yuna, dohyun],
		[
			[dohyun, 'can you send the notes from Tuesday?', { days: 1, hours: 1 }],
			[yuna, notesPhoto, { days: 1 }],
		],
	);
	await createThread(
		database,
		[yuna, woojin],
		[
			[
				woojin,
				'축제 부스 당번표 나왔어. 금요일 점심에 매점 앞에서 잠깐 모일 수 있어?',
				{ days: 3, hours: 1 },
			],
			[yuna, '네! 민서랑 같이 갈게요. 포스터 시안도 두 개 뽑아서 가져갈게요', { days: 3 }],
		],
	);
	await createThread(
		database,
		[jun, taeho],
		[[jun, 'practice moved to Thursday, see you there', { hours: 5 }]],
	);
}
