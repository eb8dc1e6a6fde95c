export const settings = {
	moderator: 'Moderator',
	support: 'Support',
	communityRules: 'Community rules',
	account: 'Account',
	email: 'Email',
	offline: 'Connect to make this change.',
	whatHappens: 'What happens',
	preferences: {
		title: 'App',
		language: 'Language',
		appearance: 'Theme',
		system: 'Automatic',
		light: 'Light',
		dark: 'Dark',
	},
	privacy: {
		title: 'Privacy',
		footnote: 'Your profile never shows your email, gender, grade or class to other students.',
		suggestToClassmates: {
			title: 'Suggest me to classmates',
			description: 'They’ll see “In your class”.',
		},
		acceptsInterest: {
			title: 'Receive interest',
			description: 'Anonymous, from your school.',
		},
	},
	editProfile: {
		title: 'Edit profile',
		saved: 'Profile saved.',
		votesNotice:
			'If you change your nickname, hints on votes you’ve already sent still spell the old one.',
		suspended: 'While you’re suspended, you can only remove your photo.',
	},
	export: {
		title: 'Export my data',
		dialogTitle: 'Export your data?',
		message:
			'The file shows who you voted for and what you wrote anonymously, so keep it to yourself. Its photo links work for about a week.',
		confirm: 'Get my file',
	},
	signOut: {
		title: 'Sign out?',
		message: 'Everything in your account will be here when you’re back.',
		unsent_one: '{{count}} message hasn’t been sent yet. Signing out deletes it.',
		unsent_other: '{{count}} messages haven’t been sent yet. Signing out deletes them.',
	},
	changeSchool: {
		title: 'Change school or class',
		verification: {
			title: 'You verify again',
			message:
				'By location or student ID. Until then you can’t use Hallnote, and your profile is hidden.',
		},
		friends: {
			title: 'Your friends list starts over',
			message: 'At a new school, you lose your friends, your chats and this school’s board.',
		},
		kept: {
			title: 'Coins and votes come along',
			message: 'So does Prime, and your nickname unless it’s taken there.',
		},
		footnote:
			'Just a new grade or class? Choose the same school again and you keep your friends and chats.',
		suspended: 'You can change school once your suspension ends.',
		rateLimited: 'You can change school or class twice in 30 days. Try again later.',
		dialog: {
			title: 'Ready to verify again?',
			message:
				'You can’t use Hallnote until you do. Be at school, or have your student ID with you.',
			confirm: 'Start verification',
		},
	},
	deleteAccount: {
		title: 'Delete account',
		prime: 'This doesn’t cancel Prime. Cancel it in your phone’s subscription settings first.',
		closure: {
			title: 'Your account closes now',
			withProfile: 'You’re signed out everywhere, and everything with your nickname is hidden.',
			withoutProfile: 'You’re signed out everywhere and can’t sign in again.',
		},
		erasure: {
			title: 'Your data is erased in {{days}} days',
			withProfile: 'That includes your email, photos, chats, Asks, posts and coins.',
			withoutProfile: 'That includes your email and your passkeys.',
		},
		votes: {
			title: 'Votes and interest you sent stay',
			message:
				'They keep only your gender and grade. A friend could notice that the other hints are gone.',
		},
		submit: 'Delete my account',
		dialog: {
			title: 'Delete your account?',
			message: 'This can’t be undone, not even before your data is erased.',
			confirm: 'Delete for good',
			cancel: 'Keep my account',
		},
		requested: 'Account closed. Your data will be erased in {{days}} days.',
	},
	anonymousText: {
		title: 'What you wrote anonymously',
		message: 'What should happen to your answers and your anonymous posts and comments?',
		keep: {
			title: 'Leave them',
			message: 'They stay as they are, photos included, linked to nobody.',
		},
		erase: {
			title: 'Erase them too',
			message: 'Classmates who see them disappear could guess they were yours.',
		},
	},
};
