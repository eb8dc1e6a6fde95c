import { randomUUID } from 'node:crypto';
import type { Duration } from 'date-fns';
import type { Student } from './builders';
import type { SeedContext } from './context';
import { createUpload } from './photos';
import { getFutureTime, getPastTime, insertRow, type Queryable } from './sql';

export interface PostOptions {
	title: string;
	body?: string;
	category?: 'exam' | 'event' | 'general';
	anonymous?: boolean;
	hidden?: boolean;
	photoIds?: string[];
	daysUntilEvent?: number;
	likeCount?: number;
	age?: Duration;
}

export interface CommentOptions {
	text: string;
	anonymous?: boolean;
	hasAuthorLabel?: boolean;
	hidden?: boolean;
	age?: Duration;
}

export function createPost(
	database: Queryable,
	author: Student,
	options: PostOptions,
): Promise<{ id: string }> {
	const { daysUntilEvent: days } = options;
	return insertRow(database, 'posts', {
		school_id: author.schoolId,
		author_id: author.id,
		client_id: randomUUID(),
		category: options.category ?? 'general',
		title: options.title,
		body: options.body ?? '',
		photo_ids: options.photoIds ?? [],
		event_date: days === undefined ? null : getFutureTime({ days }),
		anonymous: options.anonymous ?? false,
		hidden: options.hidden ?? false,
		like_count: options.likeCount ?? 0,
		created_at: getPastTime(options.age ?? {}),
	});
}

/** Gives each anonymous comment a new pseudonym, so a student can have one such comment per post. */
export async function createComment(
	database: Queryable,
	post: { id: string },
	author: Student,
	{ text, anonymous = false, hasAuthorLabel = false, hidden = false, age = {} }: CommentOptions,
): Promise<{ id: string }> {
	return insertRow(database, 'comments', {
		post_id: post.id,
		author_id: author.id,
		client_id: randomUUID(),
		text,
		anonymous,
		has_author_label: hasAuthorLabel,
		pseudonym_number:
			anonymous && !hasAuthorLabel ? await createPseudonym(database, post, author) : null,
		hidden,
		created_at: getPastTime(age),
	});
}

async function createPseudonym(
	database: Queryable,
	post: { id: string },
	author: Student,
): Promise<number> {
	const { rows } = await database.query(
		`insert into comment_pseudonyms (post_id, author_id, number)
		select $1, $2, count(*) + 1 from comment_pseudonyms where post_id = $1 returning number`,
		[post.id, author.id],
	);
	return rows[0].number;
}

async function seedExamPosts(context: SeedContext): Promise<void> {
	const { database, students } = context;
	const midtermPost = await createPost(database, students.seoyeon, {
		category: 'exam',
		title: 'Math midterm covers chapters 3 to 5',
		body: 'Sequences are in, probability is out. The worksheet from last Friday is the best practice.',
		anonymous: true,
		daysUntilEvent: 3,
		likeCount: 24,
		age: { minutes: 38 },
	});
	const comments: [Student, CommentOptions][] = [
		[students.jun, { text: 'Are calculators allowed?', anonymous: true }],
		[
			students.seoyeon,
			{ text: 'Only for the last section.', anonymous: true, hasAuthorLabel: true },
		],
		[students.minseo, { text: 'Study group in the library at 5. Everyone is welcome 📚' }],
		[students.rina, { text: '덕분에 살았다, 고마워! 🙏', anonymous: true }],
	];
	for (const [index, [author, options]] of comments.entries()) {
		await createComment(database, midtermPost, author, {
			...options,
			age: { minutes: 30 - index * 7 },
		});
	}

	const notesPost = await createPost(database, students.yuna, {
		category: 'exam',
		title: 'My notes for the science quiz',
		body: 'Everything from this unit on one page. Tell me if I missed anything!',
		photoIds: [await createUpload(context, students.yuna, 'notes')],
		likeCount: 17,
		age: { days: 1 },
	});
	await createComment(database, notesPost, students.haneul, {
		text: 'These are so clear. Thank you!',
		anonymous: true,
		age: { hours: 5 },
	});
}

async function seedEventPosts(context: SeedContext): Promise<void> {
	const { database, students } = context;
	const auditionPost = await createPost(database, students.dohyun, {
		category: 'event',
		title: 'Festival band auditions',
		body: 'Music room, after seventh period. We still need a drummer!',
		photoIds: [await createUpload(context, students.dohyun, 'festival')],
		daysUntilEvent: 12,
		likeCount: 21,
		age: { hours: 1 },
	});
	await createComment(database, auditionPost, students.yuna, {
		text: 'Can beginners try out?',
		age: { minutes: 45 },
	});
	await createComment(database, auditionPost, students.dohyun, {
		text: 'Of course! Bring any song you like.',
		hasAuthorLabel: true,
		age: { minutes: 40 },
	});

	await createPost(database, students.chaewon, {
		category: 'event',
		title: '체육대회 계주 선수 모집',
		body: '반마다 네 명씩 뽑아요. 달리기 좋아하면 금요일까지 반장에게 말해 주세요!',
		daysUntilEvent: 20,
		likeCount: 9,
		age: { days: 2 },
	});
}

async function seedGeneralPosts(context: SeedContext): Promise<void> {
	const { database, students } = context;
	await createPost(database, students.jiwoo, {
		title: 'Found a blue pencil case in the library',
		body: 'I left it at the front desk.',
		anonymous: true,
		likeCount: 6,
		age: { hours: 3 },
	});
	await createPost(database, students.woojin, {
		title: 'The back gate cat is here again',
		photoIds: [await createUpload(context, students.woojin, 'cat')],
		likeCount: 28,
		age: { hours: 7 },
	});
	await createPost(database, students.yuna, {
		title: 'To whoever lent me an umbrella on Monday',
		body: 'You made my whole week. It’s on the hook by the music room ☔',
		anonymous: true,
		likeCount: 15,
		age: { days: 3 },
	});
}

export async function seedBoard(context: SeedContext): Promise<void> {
	await seedExamPosts(context);
	await seedEventPosts(context);
	await seedGeneralPosts(context);
}
