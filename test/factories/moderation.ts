import type {
	ModerationAction,
	PendingVerification,
	ReportCase,
	ReportSnapshot,
} from '../../src/api/moderation';
import { FakeApi } from '../fakeApi';
import { buildPage } from './pagination';

const CREATED_AT = '2027-01-05T09:00:00Z';

export function buildSnapshot(overrides: Partial<ReportSnapshot> = {}): ReportSnapshot {
	return {
		authorNickname: null,
		title: null,
		text: 'Just quit',
		parentText: null,
		photos: [],
		...overrides,
	};
}

export function buildReportCase(overrides: Partial<ReportCase> = {}): ReportCase {
	return {
		id: 'case-1',
		targetType: 'comment',
		isAnonymous: true,
		isUrgent: false,
		createdAt: CREATED_AT,
		reportCount: 3,
		reasons: ['bullying'],
		visibility: 'hidden',
		snapshots: [buildSnapshot()],
		...overrides,
	};
}

function buildPendingVerification(): PendingVerification {
	return {
		id: 'verification-1',
		photoUrl: 'https://hallnote.invalid/uploads/id/full',
		grade: 2,
		classNo: 7,
		isRequiredByModerator: false,
		createdAt: CREATED_AT,
	};
}

export function buildSuspensionAction(overrides: Partial<ModerationAction> = {}): ModerationAction {
	return {
		id: 'action-1',
		kind: 'suspend',
		moderatorEmail: 'park@hanbit.example',
		reportCase: buildReportCase(),
		reason: 'Repeated bullying',
		suspensionEndsAt: null,
		isSuspensionActive: true,
		createdAt: CREATED_AT,
		...overrides,
	};
}

export function createModerationApi(cases: ReportCase[] = []): FakeApi {
	return new FakeApi()
		.setReply('GET /moderation/counts', { caseCount: cases.length, verificationCount: 1 })
		.setReply('GET /moderation/cases', buildPage(cases))
		.setReply('GET /moderation/verifications', buildPage([buildPendingVerification()]));
}
