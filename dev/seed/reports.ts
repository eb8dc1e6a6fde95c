import type { Duration } from 'date-fns';
import type { Schemas } from '../../src/api/types';
import { type Account, createUniqueEmail, type Student } from './builders';
import type { SeedContext } from './context';
import { createUpload } from './photos';
import { getPastTime, insertRow, type Queryable } from './sql';

interface CaseOptions {
	targetType: Schemas['ReportTargetType'];
	target: { id: string };
	author: Student;
	isAnonymous?: boolean;
	isUrgent?: boolean;
	state?: 'open' | 'actioned' | 'dismissed';
	reports: [reporter: Student, reason: Schemas['ReportReason']][];
	content?: { title?: string; text?: string; parent_text?: string; photo_ids?: string[] };
	age: Duration;
}

/** Writes a case with its reports and snapshot, and returns the case's ID. */
export async function createCase(database: Queryable, options: CaseOptions): Promise<string> {
	const { author, isAnonymous = false, isUrgent = false, state = 'open' } = options;
	const createdAt = getPastTime(options.age);
	const sharedColumns = {
		target_type: options.targetType,
		target_id: options.target.id,
		state,
		created_at: createdAt,
	};
	const { id } = await insertRow(database, 'report_cases', {
		...sharedColumns,
		school_id: author.schoolId,
		is_anonymous: isAnonymous,
		is_urgent: isUrgent,
	});
	await insertRow(database, 'report_snapshots', {
		...options.content,
		case_id: id,
		author_id: author.id,
		author_nickname: isAnonymous ? null : author.nickname,
		created_at: createdAt,
	});
	for (const [reporter, reason] of options.reports) {
		await insertRow(database, 'reports', {
			...sharedColumns,
			case_id: id,
			reporter_id: reporter.id,
			reason,
		});
	}
	return id;
}

export async function createAction(
	database: Queryable,
	moderator: Account,
	age: Duration,
	columns: {
		kind: Schemas['ModerationActionKind'];
		case_id?: string;
		reason?: string;
		suspension_ends_at?: Date;
	},
): Promise<void> {
	await insertRow(database, 'moderation_actions', {
		...columns,
		school_id: moderator.schoolId,
		moderator_id: moderator.id,
		created_at: getPastTime(age),
	});
}

export async function createPendingVerification(
	context: SeedContext,
	{ grade, classNo, age }: { grade: number; classNo: number; age: Duration },
): Promise<void> {
	const createdAt = getPastTime(age);
	const applicant = await insertRow(context.database, 'users', {
		email: createUniqueEmail(),
		status: 'pending',
		rules_accepted_at: createdAt,
		school_id: context.school.id,
		grade,
		class_no: classNo,
		created_at: createdAt,
	});
	await insertRow(context.database, 'verifications', {
		user_id: applicant.id,
		school_id: context.school.id,
		method: 'photo',
		state: 'pending',
		photo_id: await createUpload(context, applicant, 'studentId'),
		created_at: createdAt,
	});
}
