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
	muted: {
		title: 'Muted',
		words: {
			title: 'Words',
			label: 'Word or phrase to mute',
			add: 'Add',
			lengthError: 'Write {{min}} to {{max}} characters.',
			unmute: 'Unmute {{word}}',
			footnote:
				'Answers with these words stay hidden until you remove the word. Only you see this list.',
			emptyTitle: 'No muted words',
			emptyMessage: 'Add anything you’d rather not read. Answers that contain it stay hidden.',
		},
		senders: {
			title: 'Senders',
			entry: 'Someone who answered “{{question}}”',
			mutedAt: 'Muted {{time}}',
			unmute: 'Unmute',
			unmuteLabel: 'Unmute someone who answered “{{question}}”',
			dialogTitle: 'Undo this mute?',
			dialogMessage:
				'Their new answers can reach you again, unless you also muted another of their answers. Earlier answers won’t come back.',
			unmuted: 'Mute undone',
			noticeTitle: 'One entry for each muted answer',
			noticeMessage:
				'Two entries could be the same person. Hallnote never shows which, so answers stay anonymous.',
			emptyTitle: 'Nobody is muted',
			emptyMessage: 'If an answer bothers you, open its menu and choose Mute this sender.',
		},
	},
};
