import { randomUUID } from 'node:crypto';
import type { Answer } from '../../src/api/answers';
import type { FriendAsk, OwnAsk } from '../../src/api/asks';

export function buildFriendAsk(overrides: Partial<FriendAsk> = {}): FriendAsk {
	return {
		id: randomUUID(),
		owner: { id: randomUUID(), nickname: 'Haneul', avatarUrl: null },
		text: 'What was your first impression of me?',
		color: 'teal',
		ownAnswerText: null,
		createdAt: new Date().toISOString(),
		...overrides,
	};
}

export function buildOwnAsk(overrides: Partial<OwnAsk> = {}): OwnAsk {
	const id = randomUUID();
	return {
		id,
		text: 'What should I try before we graduate?',
		color: 'rose',
		audience: 'all',
		hidden: false,
		answerCount: 0,
		unreadAnswerCount: 0,
		shareUrl: `https://hallnote.invalid/links/ask/${id}`,
		createdAt: new Date().toISOString(),
		...overrides,
	};
}

export function buildAnswer(overrides: Partial<Answer> = {}): Answer {
	return {
		id: randomUUID(),
		text: 'Sing at the festival',
		hint: { status: 'locked', price: 20 },
		isRead: true,
		visibleAt: new Date().toISOString(),
		...overrides,
	};
}
