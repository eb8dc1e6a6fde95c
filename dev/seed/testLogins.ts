export interface TestLogin {
	name: string;
	description: string;
	email: string;
}

/** Seeded accounts that the preview's panel offers. On a phone, type the email and read its code in the terminal. */
export const testLogins = {
	active: { name: 'Yuna', description: 'Active student', email: 'yuna@hanbit.example' },
	prime: { name: 'Minseo', description: 'Prime member', email: 'minseo@hanbit.example' },
	threeFriends: { name: 'Sora', description: 'Has 3 friends', email: 'sora@hanbit.example' },
	suspended: { name: 'Taeho', description: 'Suspended', email: 'taeho@hanbit.example' },
	moderator: { name: 'Ms. Park', description: 'Moderator', email: 'moderator@hanbit.example' },
} satisfies Record<string, TestLogin>;
