export const onboarding = {
	account: 'Your account',
	help: 'Get help',
	offline: 'Connect to finish joining.',
	rules: {
		title: 'Keep Hallnote kind',
		message: 'Everyone here agrees to four rules.',
		kindness: {
			title: 'Be kind, even anonymously',
			message: 'No bullying, threats, rumors or sexual content.',
		},
		privacy: {
			title: 'Keep private things private',
			message: 'Don’t share anyone’s secrets, number or photos.',
		},
		honesty: {
			title: 'Be yourself',
			message: 'Join your own school, and never pose as someone else.',
		},
		reporting: {
			title: 'Speak up',
			message: 'Report anything hurtful. The author isn’t told who reported it.',
		},
		consequence:
			'Moderators can hide what breaks a rule and suspend its author, even if it was anonymous.',
		confirmAge: 'I’m {{minimumAge}} or older',
		accept: 'I agree to the rules',
	},
	search: {
		title: 'Find your school',
		label: 'School name',
		intro: {
			title: 'Your school, and no one else',
			message: 'You’ll only meet students who’ve verified the same school.',
		},
		empty: {
			title: 'No school by that name',
			message: 'Check the spelling, or try just one word of the name.',
			action: 'My school is missing',
		},
		hasMore: 'More schools match. Add your city or district to narrow it down.',
	},
	proof: {
		title: 'Show that you go here',
		message: 'It keeps your school just for students.',
		change: 'Change',
		changeSchool: 'Change school',
		grade: 'Grade',
		class: 'Class',
		gradeAndClassRequired: 'Choose your grade and class.',
		chooseOne: 'Choose one',
	},
	location: {
		title: 'I’m at school now',
		instant: 'Instant',
		description: 'We check your location once and never save it.',
		check: 'Check my location',
		disabledForSchool: 'This school verifies every student by ID.',
		permission: {
			title: 'Location access is off',
			message: 'That’s fine. You can use your student ID instead.',
			reset: 'Use location after all',
		},
		failures: {
			tooFar: {
				title: 'You’re not at school yet',
				message: 'Try again within 500 m of your school, or use your student ID from anywhere.',
			},
			inaccurate: {
				title: 'Your location wasn’t precise',
				message:
					'Your phone could be off by more than 200 m. Turn on Precise Location, move near a window and try again.',
			},
			mocked: {
				title: 'That location is simulated',
				message: 'Turn off any app that changes your location, then try again.',
			},
			unavailable: {
				title: 'We couldn’t find you',
				message: 'Check that location is turned on, move near a window and try again.',
			},
			rateLimited: {
				title: 'No more checks today',
				message: 'You can check your location again in a day, or use your student ID now.',
			},
		},
	},
	idPhoto: {
		title: 'Use my student ID',
		description: 'A moderator checks the photo, then it’s deleted.',
		noModerator: 'This school has no moderator yet, so your photo will wait until it has one.',
		add: 'Add my ID photo',
		sheetTitle: 'Your student ID',
		preview: 'Photo of your student ID',
		tips: {
			content: 'Show your school, name and picture. You can cover the rest.',
			audience: 'Only your school’s moderators see it.',
			deletion: 'It’s deleted as soon as they decide.',
		},
		send: 'Send for review',
		sending: 'Sending your photo',
		replace: 'Use another photo',
	},
	status: {
		gradeAndClass: 'Grade {{grade}}, class {{classNo}}',
		chooseAnotherSchool: 'Choose another school',
		pending: {
			title: 'Your ID is waiting for review',
			message: 'You can close the app. Check back here to see the decision.',
			tag: 'Pending',
			action: 'At school? Skip the wait',
		},
		rejected: {
			title: 'We couldn’t verify you',
			message: 'Your photo has been deleted. You can try again right away.',
			tag: 'Rejected',
			reason: 'The moderator’s reason',
			action: 'Verify again',
		},
		photoRequired: {
			title: 'Please show your student ID',
			message: 'A moderator asked to confirm that you go here. You keep your friends and coins.',
			tag: 'ID needed',
			action: 'Verify with my ID',
		},
	},
	profile: {
		title: 'Make your profile',
		verified: 'Verified at {{school}}',
		gender: 'Gender',
		genders: { f: 'Girl', m: 'Boy', x: 'Other or prefer not to say' },
		genderFootnote:
			'It’s not on your profile. It steers who appears in polls, and votes you send carry a gender icon.',
		genderRequired: 'Choose one of the gender options.',
		suggest: 'Suggest me to classmates',
		suggestDescription: 'Students in your class will see you with the label “In your class”.',
		submit: 'Enter Hallnote',
	},
	nickname: {
		label: 'Nickname',
		hint: 'Pick one that your friends will recognize.',
		length: 'Use {{min}} to {{max}} characters.',
		available: 'That nickname is available.',
	},
	avatar: {
		title: 'Profile photo',
		add: 'Add a profile photo (optional)',
		change: 'Change profile photo',
		remove: 'Remove photo',
		uploading: 'Uploading profile photo',
	},
};
