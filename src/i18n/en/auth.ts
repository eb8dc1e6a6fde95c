export const auth = {
	offline: 'Connect to sign in.',
	welcome: {
		title: 'Find out what friends love about\u00A0you',
		message: 'Kind polls, honest answers and chat.\nOnly for students at your school.',
		continueWithEmail: 'Continue with email',
		notes: {
			fun: { title: 'Makes any class fun', hint: 'A friend picked you' },
			music: { title: 'Has the best playlists', hint: 'Someone in grade 2' },
			loyal: { title: 'Always has your back', hint: 'Guess who?' },
		},
	},
	email: {
		title: 'What’s your email?',
		message: 'We’ll send you a code to sign in or join.\nNo password needed.',
		label: 'Email address',
		placeholder: 'you@example.com',
		hint: 'Other students never see it.',
		required: 'Enter your email address.',
		sendCode: 'Send my code',
	},
	code: {
		title: 'Check your email',
		message: 'Enter the 6-digit code we sent to\n{{email}}',
		label: '6-digit code',
		hint: 'It works for 10 minutes.\nCan’t find it? Look in your spam folder.',
		resend: 'Send a new code',
		resendIn: 'New code available in {{countdown}}',
		resent: 'A new code is on its way.',
	},
};
