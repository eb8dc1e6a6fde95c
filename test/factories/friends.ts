import type { Schoolmate } from '../../src/api/friends';

export function buildSchoolmate(overrides: Partial<Schoolmate> = {}): Schoolmate {
	const { nickname = 'Minseo' } = overrides;
	return {
		id: nickname.toLowerCase(),
		nickname,
		avatarUrl: null,
		relationship: 'friend',
		mutualFriendCount: 0,
		...overrides,
	};
}
