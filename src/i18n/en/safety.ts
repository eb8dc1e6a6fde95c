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
	emergency: {
		title: 'Is someone in danger right now?',
		message: 'Call 112 in Korea or 911 in the US, and tell an adult nearby.',
	},
	report: {
		titles: {
			post: 'Report this post',
			comment: 'Report this comment',
			ask: 'Report this Ask',
			answer: 'Report this answer',
			message: 'Report this message',
			user: 'Report this student',
		},
		privacy: 'Your name isn’t shown with the report.',
		reasonLabel: 'Reason',
		reasons: {
			about_me: 'This is about me',
			bullying: 'Bullying or hate',
			threat: 'Threats or violence',
			sexual: 'Sexual content',
			self_harm: 'Self-harm or suicide',
			personal_information: 'Shares private details',
			not_a_student: 'Not from our school',
			spam: 'Spam or a scam',
			other: 'Something else',
		},
		send: 'Send report',
		outcomeTitles: {
			received: 'Thanks for telling us',
			takedown: 'We’re sorry this happened',
			unavailable: 'It’s already gone',
			kept: 'Already reviewed',
		},
		results: {
			received: {
				title: 'It’s hidden for you',
				message: 'A moderator will review it, and we’ll tell you whether it was removed.',
			},
			userReceived: {
				title: 'Your report was sent',
				message: 'A moderator will review it. What happens to someone’s account stays private.',
			},
			takedown: {
				title: 'It’s hidden from other students',
				message: 'It stays hidden until a moderator reviews it. We’ll tell you what they decide.',
			},
			unavailable: {
				title: 'No report was sent',
				message: 'This was hidden or removed before your report arrived.',
			},
			kept: {
				title: 'A moderator kept this',
				message: 'You can’t report it again. If it still worries you, get help below.',
			},
		},
		noModerator:
			'Your school has no moderator yet, so nobody will review it for now. If it’s urgent, write to {{supportEmail}}.',
		block: 'Block {{nickname}}',
		blockDescription: 'They won’t be notified.',
		mute: 'Mute this sender',
		muteDescription: 'For Asks you send to all friends.',
		help: 'Get help',
		helpDescription: 'Talk to someone, any time.',
	},
	help: {
		title: 'Help',
		heading: 'You’re not on your own',
		message: 'If something hurt or worried you, tell an adult you trust or call a helpline.',
		helplinesTitle: 'Helplines, open day and night',
		helplines: {
			schoolViolence: { title: 'School violence', region: 'Korea' },
			youthCounseling: { title: 'Youth counseling', region: 'Korea' },
			crisis: { title: 'Suicide and crisis', region: 'United States' },
		},
		call: 'Call {{phoneNumber}}',
		appTitle: 'About Hallnote',
		contact: 'Write to us',
		openErrors: {
			tel: 'This device can’t make calls. Dial {{address}} on a phone.',
			mailto: 'No mail app opened. Our address is {{address}}.',
		},
	},
	anonymity: {
		title: 'How anonymity works',
		heading: 'Know before you send',
		message: 'What stays hidden, what people can unlock, and what we can’t promise.',
		sections: {
			disclosures: 'What others can learn',
			protections: 'How we protect you',
			limits: 'What can still give you away',
		},
		topics: {
			votes: {
				title: 'Votes',
				message:
					'The friend you pick sees your gender and grade. With coins they can unlock your class and, letter by letter, your whole nickname.',
			},
			answers: {
				title: 'Answers to Asks',
				message: 'Your friend can unlock your grade, and nothing more, even with Prime.',
			},
			board: {
				title: 'Anonymous posts and comments',
				message:
					'No hints, but they appear right away, so people can see when you posted. A label like “Anonymous 2” is yours within one post only.',
			},
			interest: { title: 'Showing interest', message: 'They see your grade, never your name.' },
			named: {
				title: 'Your own Asks and chats',
				message: 'These aren’t anonymous. They show your nickname and photo.',
			},
			moderators: {
				title: 'Moderators don’t see who',
				message:
					'They can hide something anonymous and suspend its author without learning the name.',
			},
			timing: {
				title: 'Delivered a little later',
				message:
					'Votes, answers and interest arrive in batches, and nobody sees when you’re online.',
			},
			smallGrades: {
				title: 'No hint for small grades',
				message:
					'Your grade is a hint only if at least 3 students here share it. A missing hint does show that your grade is small.',
			},
			photos: {
				title: 'Photos are cleaned',
				message: 'We remove the location and camera details from every photo.',
			},
			authenticity: {
				title: 'Everything is real',
				message: 'We never make up a vote, an answer or interest.',
			},
			writing: {
				title: 'What you write',
				message: 'Friends may know your style, a photo, or a detail only you could know.',
			},
			comparison: {
				title: 'Small groups',
				message:
					'Someone with few friends, or an Ask sent to only a few, makes guessing easy. Friends can also compare notes.',
			},
			blocking: {
				title: 'Blocking',
				message:
					'A block removes your votes for each other, which can be noticed. Answers and anonymous posts stay.',
			},
			operator: {
				title: 'Our records',
				message:
					'Hallnote stores who wrote what. The people who run it can look that up, and the law may require them to.',
			},
		},
	},
};
