export const passkeys = {
	title: 'Passkeys',
	explanation: 'A passkey signs you in with your face, fingerprint or screen lock.',
	privacyNote:
		'Hallnote never sees your face or fingerprint. Signing in by email always works too.',
	offline: 'Connect to change passkeys.',
	unsupported: 'This phone can’t create passkeys. You can keep signing in by email.',
	emptyTitle: 'No passkeys yet',
	add: 'Add a passkey',
	added: 'Passkey added.',
	alreadyRegistered: 'This phone already has your passkey.',
	platforms: { ios: 'iPhone passkey', android: 'Android passkey' },
	addedOn: 'Added {{date}}',
	lastUsed: 'Last used {{date}}',
	neverUsed: 'Not used yet',
	offer: { title: 'Skip the code next time' },
	signIn: {
		action: 'Sign in with a passkey',
		notFound: 'There’s no Hallnote passkey on this phone. Continue with email.',
	},
	remove: {
		label: 'Remove {{name}}, added {{date}}',
		title: 'Remove this passkey?',
		message: 'It won’t sign you in anymore. Phones that are already signed in stay signed in.',
		confirm: 'Remove',
		done: 'Passkey removed.',
	},
};
