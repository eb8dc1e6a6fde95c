export const friends = {
	title: 'Friends',
	mutualFriends_one: '{{count}} mutual friend',
	mutualFriends_other: '{{count}} mutual friends',
	inYourClass: 'In your class',
	sections: {
		friends: 'Friends',
		requests: 'Requests',
		discover: 'Discover',
	},
	search: {
		label: 'Search your school',
		emptyTitle: 'Nobody by that nickname',
		emptyMessage: 'Check the spelling, or invite them if they haven’t joined yet.',
	},
	list: {
		emptyTitle: 'Add your first friend',
		emptyMessage: 'Polls, Asks and chat all start with friends from your school.',
		emptyAction: 'Find friends',
	},
	requests: {
		received: 'Waiting for you',
		sent: 'Sent by you',
		showMore: 'Show more',
		sentLoadError: 'The requests you sent didn’t load.',
		emptyTitle: 'No new requests',
		emptyMessage: 'When someone wants to be your friend, you’ll see it here.',
	},
	suggestions: {
		title: 'People you may know',
		emptyTitle: 'No suggestions yet',
		emptyMessage: 'Classmates and friends of friends will show up here as they join.',
	},
	buttons: {
		add: 'Add',
		sent: 'Sent',
		accept: 'Accept',
		decline: 'Decline',
	},
	labels: {
		add: 'Add {{nickname}}',
		sent: 'Sent to {{nickname}}. Cancel request',
		accept: 'Accept {{nickname}}',
		decline: 'Decline {{nickname}}',
		message: 'Message {{nickname}}',
		moreOptions: 'More options for {{nickname}}',
	},
	actions: {
		send: 'Send friend request',
		cancel: 'Cancel request',
		accept: 'Accept request',
		decline: 'Decline request',
		remove: 'Remove friend',
		message: 'Send a message',
		block: 'Block',
		unblock: 'Unblock',
	},
	dialogs: {
		cancel: {
			title: 'Cancel your request to {{nickname}}?',
			message: 'It will disappear from their requests.',
			dismiss: 'Keep request',
		},
		decline: {
			title: 'Decline {{nickname}}?',
			message:
				'They won’t be told, and you won’t get another request from them. You can still add them yourself.',
			dismiss: 'Decide later',
		},
		remove: {
			title: 'Remove {{nickname}}?',
			message:
				'You’ll leave each other’s polls and Asks, and your chat becomes read-only. They won’t get a notification.',
			dismiss: 'Stay friends',
		},
		block: {
			title: 'Block {{nickname}}?',
			message:
				'You won’t see each other in search, polls, Asks, chat or named posts. They won’t get a notification.\n\nAny friendship and votes between you are deleted, even if you unblock later.',
		},
		unblock: {
			title: 'Unblock {{nickname}}?',
			message:
				'They’ll be able to find you and see your named posts again. Your friendship and votes won’t come back.',
		},
	},
	toasts: {
		send: 'Request sent to {{nickname}}',
		cancel: 'Request canceled',
		accept: 'You and {{nickname}} are now friends',
		decline: 'Request declined',
		remove: 'Removed {{nickname}}',
		block: 'Blocked {{nickname}}',
		unblock: 'Unblocked {{nickname}}',
	},
	inviteCard: {
		title: 'Invite friends',
		message: 'Your link opens only for students at your school.',
		action: 'Share my invite',
		sharedText: 'Add me on Hallnote! {{url}}',
	},
	invite: {
		title: 'Invite',
		unavailableTitle: 'This invite won’t open',
		unavailableMessage:
			'Invites work only within one school. If you go to the same one, check that you have the whole link.',
		status: {
			none: 'goes to your school and invited you to be friends.',
			request_sent: 'Request sent. You’ll be friends once they accept.',
			request_received: 'already sent you a friend request.',
			friend: 'You two are friends.',
			self: 'This is your own invite. Pass it on!',
		},
		benefits: {
			title: 'As friends, you can',
			vote: 'Pick each other in kind polls',
			ask: 'Answer each other’s Asks',
			chat: 'Chat one to one',
		},
	},
};
