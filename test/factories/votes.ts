import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types';
import type { Poll, PollQuestion } from '../../src/api/votes';

function buildProfiles(nicknames: string[]): Array<Schemas['PublicProfile']> {
	return nicknames.map((nickname) => ({ id: `id-${nickname}`, nickname, avatarUrl: null }));
}

export function buildQuestion(overrides: Partial<PollQuestion> = {}): PollQuestion {
	return {
		id: 1,
		emoji: '🎧',
		color: 'violet',
		textEn: 'Who has the best playlists?',
		textKo: '플레이리스트가 가장 좋은 친구는?',
		...overrides,
	};
}

/** An option's ID is its nickname after `id-`. */
export function buildPoll(overrides: Partial<Poll> = {}) {
	return {
		kind: 'poll' as const,
		id: randomUUID(),
		question: buildQuestion(),
		options: buildProfiles(['Minseo', 'Jun', 'Haneul', 'Dohyun']),
		roundVoteCount: 4,
		roundSize: 12,
		coinsPerVote: 5,
		hasVotedBefore: true,
		...overrides,
	};
}

export function buildCooldown(overrides: Partial<Schemas['VoteCooldown']> = {}) {
	return {
		kind: 'cooldown' as const,
		remainingSeconds: 3600,
		durationSeconds: 3600,
		roundVoteCount: 12,
		earnedCoins: 60,
		...overrides,
	};
}

export function buildFriendShortage(nicknames: string[]) {
	return {
		kind: 'needs_friends' as const,
		friends: buildProfiles(nicknames),
		requiredFriendCount: 4,
	};
}
