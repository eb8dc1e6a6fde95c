export const store = {
	title: 'Store',
	offline: 'Connect to buy or restore.',
	buy: 'Buy Prime · {{price}} a week',
	suspended: 'You can buy Prime once your suspension ends. Most perks don’t work until then.',
	anonymityNote: 'Prime never tells you anyone’s name.',
	currencies: { coin: 'Coins', prime: 'Prime Coins' },
	amounts: {
		coin_one: '{{count}} coin',
		coin_other: '{{count}} coins',
		prime_one: '{{count}} Prime Coin',
		prime_other: '{{count}} Prime Coins',
	},
	prime: {
		title: 'Hallnote Prime',
		terms: 'Renews weekly. Cancel any time.',
		renewsOn: 'Renews on {{date}} for {{price}}',
		activeUntil: 'Active until {{date}}',
	},
	tags: { active: 'Active', pending: 'Pending', lapsed: 'Ended' },
	perks: {
		doubleCoins: { title: 'Double coins', description: '10 coins for every vote' },
		weeklyGrant: { title: '30 Prime Coins a week', description: 'When you join and renew' },
		interest: { title: 'Show your interest', description: 'Without showing your name' },
		askHints: { title: 'Free Ask hints', description: 'See the grade behind an answer' },
	},
	states: {
		active: {
			title: 'You’re a Prime member',
			message: 'You can cancel any time in your phone’s subscription settings.',
		},
		pending: {
			title: 'Confirming your purchase',
			message: 'Your perks start as soon as it’s confirmed. You don’t have to wait here.',
		},
		failed: {
			title: 'The purchase didn’t go through',
			message: 'Check your payment method, then try again.',
		},
		refused: {
			title: 'We couldn’t confirm your purchase',
			message: 'Don’t buy it again. If this keeps happening, write to {{supportEmail}}.',
		},
		unreachable: {
			title: 'We can’t reach the app store',
			message: 'Check your connection, then try again.',
		},
		lapsed: {
			title: 'Your Prime ended on {{date}}',
			message: 'You keep any Prime Coins, and can spend them when you rejoin.',
		},
		unavailable: {
			title: 'Prime isn’t on sale here',
			message: 'Purchases aren’t available in this app right now. You still earn coins by voting.',
		},
	},
	restore: {
		action: 'Restore purchase',
		found: 'We found your purchase.',
		notFound: 'There’s no purchase to restore.',
	},
	history: {
		link: 'History',
		title: 'Coin history',
		emptyTitle: 'No coins yet',
		emptyMessage: 'Every vote earns coins. What you earn and spend shows up here.',
		emptyAction: 'Vote to earn',
		reasons: {
			vote: 'Voted in a poll',
			hint: 'Class hint',
			guess: 'Nickname letter',
			ask_hint: 'Ask hint',
			interest: 'Showed interest',
			weekly_grant: 'Weekly Prime Coins',
			refund: 'Prime was refunded',
		},
	},
};
