export const share = {
	ask: {
		title: 'Share your Ask',
		caption: '{{nickname}} wants to know',
		invitation: 'Answer me on Hallnote 👀',
		message: 'Answer my Ask without your name: {{url}}',
	},
	vote: {
		title: 'Share this compliment',
		caption: 'A friend picked {{nickname}}',
		invitation: 'This made my day 💛',
	},
	colors: {
		label: 'Card color',
		rose: 'Rose',
		violet: 'Violet',
		blue: 'Blue',
		teal: 'Teal',
		orange: 'Orange',
	},
	shareImage: 'Share image',
	shareError: 'The image couldn’t be shared. Try again.',
	copyLink: 'Copy link',
	linkCopied: 'Link copied. It opens only for friends who got this Ask.',
};
