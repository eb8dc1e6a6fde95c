import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import type { ReceivedVote } from '../../src/api/inbox';
import { buildQuestion } from './votes';

type Hints = ReceivedVote['hints'];

export function buildHints(overrides: Partial<Hints> = {}): Hints {
	return {
		grade: 2,
		class: { status: 'locked', price: 30, classNo: null },
		nickname: { status: 'locked', price: 100, letters: [] },
		...overrides,
	};
}

export function buildReceivedVote(overrides: Partial<ReceivedVote> = {}): ReceivedVote {
	return {
		id: randomUUID(),
		question: buildQuestion(),
		voterGender: 'f',
		isRead: true,
		visibleAt: subMinutes(Date.now(), 5).toISOString(),
		hints: buildHints(),
		...overrides,
	};
}
