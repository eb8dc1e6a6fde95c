export const interests = {
	title: 'Interested in you',
	seeAll: 'See all',
	explanation:
		'Each one is from a real student at your school. Their grade is hidden if it has fewer than 3 students here. You can turn these off in Settings.',
	emptyTitle: 'Nothing here yet',
	emptyMessage: 'When someone at your school shows interest in you, it appears here.',
	card: {
		title: 'Someone is interested in\u00A0you',
		grade: 'Grade {{grade}}',
		gradeHidden: 'Grade hidden',
	},
	send: {
		title: 'Show interest',
		description: 'Anonymous, with Prime',
		preview: '{{nickname}} will see only this:',
		anonymousTitle: 'Your name is never shown',
		anonymousMessage: 'Nor is your grade, if it has fewer than 3 students here.',
		limitTitle: 'Once a week per person',
		limitMessage: 'It arrives within a few minutes and can’t be taken back.',
		balance: 'You have {{primeCoins}} Prime Coins.',
		lowBalance: 'Not enough Prime Coins: you have {{primeCoins}} of {{price}}.',
		primeRequired: 'This needs Prime and {{price}} Prime Coins.',
		submit: 'Send for {{price}} Prime Coins',
		openStore: 'Open the Store',
		sent: 'Your interest is on its way.',
	},
};
