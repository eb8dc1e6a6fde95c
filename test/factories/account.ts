import { randomUUID } from 'node:crypto';
import type { Badges, Me } from '../../src/api/account';
import type { Schemas } from '../../src/api/types';

export function buildSchool(overrides: Partial<Schemas['School']> = {}): Schemas['School'] {
	return {
		id: randomUUID(),
		name: 'Maple Hill High School',
		address: '12 Maple Street',
		allowsLocationCheck: true,
		allowsAnonymousPosts: true,
		hasModerator: true,
		...overrides,
	};
}

/** A verified student with a profile and no Prime membership. */
export function buildMe(overrides: Partial<Me> = {}): Me {
	return {
		id: randomUUID(),
		email: 'mina@example.com',
		role: 'student',
		status: 'verified',
		hasAcceptedRules: true,
		requiresPhotoVerification: false,
		rejectionReason: null,
		suspension: null,
		school: buildSchool(),
		grade: 2,
		classNo: 3,
		nickname: 'Mina',
		avatarUrl: null,
		gender: 'f',
		suggestToClassmates: false,
		acceptsInterest: true,
		coins: 0,
		primeCoins: 0,
		isPrime: false,
		primeUntil: null,
		minimumAge: 14,
		supportEmail: 'support@example.com',
		...overrides,
	};
}

/** An account directly after its first sign-in. */
export function buildNewAccount(overrides: Partial<Me> = {}): Me {
	return buildMe({
		status: 'unverified',
		hasAcceptedRules: false,
		school: null,
		grade: null,
		classNo: null,
		nickname: null,
		gender: null,
		...overrides,
	});
}

export function buildSuspendedMe(overrides: Partial<Me> = {}): Me {
	return buildMe({
		status: 'suspended',
		suspension: { reason: 'Unkind comments', endsAt: null },
		...overrides,
	});
}

export function buildModerator(overrides: Partial<Me> = {}): Me {
	return buildNewAccount({
		role: 'moderator',
		status: 'verified',
		school: buildSchool(),
		...overrides,
	});
}

export function buildBadges(overrides: Partial<Badges> = {}): Badges {
	return {
		unreadVoteCount: 0,
		friendRequestCount: 0,
		unreadMessageCount: 0,
		unreadNotificationCount: 0,
		...overrides,
	};
}

/** The tokens `access-N` and `refresh-N`, where N is `generation`. */
export function buildSessionTokens(generation = 1): Schemas['SessionTokens'] {
	return {
		userId: randomUUID(),
		accessToken: `access-${generation}`,
		refreshToken: `refresh-${generation}`,
	};
}
