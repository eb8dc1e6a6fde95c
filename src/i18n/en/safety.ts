export const safety = {
	blocked: {
		title: 'Blocked people',
		unblockLabel: 'Unblock {{nickname}}',
		emptyTitle: 'Nobody is blocked',
		emptyMessage: 'If someone bothers you, find them in Friends, tap their name and choose Block.',
		anonymousTitle: 'Anonymous posts still show',
		anonymousMessage:
			'Hiding them after a block would reveal who wrote them. If one is unkind, report it.',
	},
};
