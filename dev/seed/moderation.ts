import { createAnswer, createAsk } from './asks';
import { createComment, createPost } from './board';
import { createThread } from './chat';
import type { SeedContext } from './context';
import { createUpload } from './photos';
import { createAction, createCase, createPendingVerification } from './reports';

async function seedBoardCases(context: SeedContext): Promise<void> {
	const { database } = context;
	const { arin, bomi, dain, geon, leo } = context.students;

	const postTitle = 'Looking for a science project group';
	const post = await createPost(database, bomi, { title: postTitle, age: { days: 6 } });
	const text = 'Nobody wants you in our group project, just quit';
	await createCase(database, {
		targetType: 'comment',
		target: await createComment(database, post, geon, {
			text,
			anonymous: true,
			hidden: true,
			age: { hours: 6 },
		}),
		author: geon,
		isAnonymous: true,
		reports: [
			[arin, 'bullying'],
			[dain, 'bullying'],
			[bomi, 'about_me'],
		],
		content: { text, parent_text: postTitle },
		age: { hours: 5 },
	});

	const title = 'Selling concert tickets';
	const body = 'Half price. Send the money first.';
	const photoIds = [await createUpload(context, leo, 'festival')];
	await createCase(database, {
		targetType: 'post',
		target: await createPost(database, leo, {
			title,
			body,
			photoIds,
			anonymous: true,
			age: { days: 7 },
		}),
		author: leo,
		isAnonymous: true,
		reports: [[dain, 'spam']],
		content: { title, text: body, photo_ids: photoIds },
		age: { hours: 2 },
	});
}

async function seedPrivateCases({ database, students }: SeedContext): Promise<void> {
	const { arin, daniel, hajun, leo, minjae } = students;

	const ask = await createAsk(database, daniel, {
		text: 'Should I run for class president?',
		age: { days: 2 },
	});
	const answer = await createAnswer(database, ask, leo, {
		text: 'Do it and you’ll regret walking home alone',
		age: { hours: 1 },
		isRead: true,
	});
	await createCase(database, {
		targetType: 'answer',
		target: answer,
		author: leo,
		isAnonymous: true,
		isUrgent: true,
		reports: [[daniel, 'threat']],
		content: { text: answer.text, parent_text: ask.text },
		age: { minutes: 25 },
	});

	await createCase(database, {
		targetType: 'user',
		target: minjae,
		author: minjae,
		reports: [
			[arin, 'not_a_student'],
			[hajun, 'not_a_student'],
		],
		age: { minutes: 40 },
	});
}

async function seedHistory({ database, students, moderator }: SeedContext): Promise<void> {
	const { dain, geon, hajun, taeho } = students;

	const title = 'Class 5 is full of losers';
	const suspensionCaseId = await createCase(database, {
		targetType: 'post',
		target: await createPost(database, taeho, { title, hidden: true, age: { days: 8 } }),
		author: taeho,
		state: 'actioned',
		reports: [[dain, 'bullying']],
		content: { title },
		age: { days: 2 },
	});
	const { rows } = await database.query(
		'update suspensions set case_id = $1 where user_id = $2 returning case_id, reason, ends_at as suspension_ends_at',
		[suspensionCaseId, taeho.id],
	);
	await createAction(database, moderator, { days: 1 }, { kind: 'suspend', ...rows[0] });

	const text = 'you’re going down at badminton tomorrow';
	const { messageIds } = await createThread(database, [geon, hajun], [[geon, text, { days: 1 }]]);
	const dismissedCaseId = await createCase(database, {
		targetType: 'message',
		target: { id: messageIds[0]! },
		author: geon,
		state: 'dismissed',
		reports: [[hajun, 'other']],
		content: { text },
		age: { hours: 9 },
	});
	await createAction(
		database,
		moderator,
		{ hours: 8 },
		{ kind: 'dismiss', case_id: dismissedCaseId },
	);
	await createAction(database, moderator, { hours: 7 }, { kind: 'approve' });
	await createAction(
		database,
		moderator,
		{ days: 3 },
		{ kind: 'reject', reason: 'This ID is from a different school.' },
	);
}

export async function seedModeration(context: SeedContext): Promise<void> {
	await seedBoardCases(context);
	await seedPrivateCases(context);
	await seedHistory(context);
	await createPendingVerification(context, { grade: 2, classNo: 7, age: { hours: 3 } });
	await createPendingVerification(context, { grade: 1, classNo: 4, age: { minutes: 12 } });
}
