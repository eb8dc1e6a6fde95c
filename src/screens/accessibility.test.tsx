import { QueryClientProvider } from '@tanstack/react-query';
import { isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';
import { Pressable, TextInput } from 'react-native';
import { buildModerator, buildNewAccount, buildSchool } from '../../test/factories/account';
import { buildApplicant, buildEnrolledStudent } from '../../test/factories/verifications';
import { createPopulatedApi, OWN_ASK_ID } from '../../test/populatedApi';
import { renderApp, renderInApp } from '../../test/renderApp';
import { Icon } from '../components/Icon';
import { Skeleton } from '../components/Skeleton';

const CONTROL_ROLE = /^(button|link|tab|radio|checkbox|switch)$/;
/** An icon is a character of a private use area, so it does not count as a name. */
const READABLE_NAME = /[\p{L}\p{N}]/u;

const SCREENS = {
	Welcome: { me: null },
	EmailSignIn: { me: null },
	EmailCode: { me: null, params: { email: 'mina@example.com', resendAvailableAt: 0 } },
	CommunityRules: { me: buildNewAccount() },
	SchoolSearch: { me: buildApplicant() },
	SchoolProof: { me: buildApplicant(), params: { school: buildSchool() } },
	VerificationStatus: { me: buildEnrolledStudent('pending') },
	ProfileSetup: { me: buildEnrolledStudent('verified') },
	Vote: { tab: 'VoteTab' },
	Inbox: { tab: 'InboxTab' },
	ReceivedVote: { params: { voteId: 'vote-1' } },
	Ask: { tab: 'AskTab' },
	CreateAsk: {},
	AskAnswers: { params: { askId: OWN_ASK_ID } },
	AnswerAsk: { params: { askId: 'ask-1' } },
	ShareCard: { params: { kind: 'vote', emoji: '🎧', text: 'Best playlists', color: 'rose' } },
	Board: { tab: 'BoardTab' },
	BoardSearch: {},
	Post: { params: { postId: 'post-1' } },
	ComposePost: {},
	PhotoViewer: { params: { photoUrls: ['file:///1.jpg', 'file:///2.jpg'] } },
	Chat: { tab: 'ChatTab' },
	NewChat: {},
	Thread: { params: { threadId: 'thread-1' } },
	Friends: {},
	Invite: { params: { inviteCode: 'code-1' } },
	Notifications: {},
	NotificationSettings: {},
	Store: {},
	CoinHistory: {},
	Interests: {},
	SendInterest: { params: { targetId: 'minseo', nickname: 'Minseo' } },
	Settings: {},
	EditProfile: {},
	Passkeys: {},
	PasskeyOffer: {},
	ChangeSchool: {},
	DeleteAccount: {},
	Report: { params: { targetType: 'post', targetId: 'post-1' } },
	BlockedUsers: {},
	Muted: {},
	Help: {},
	Anonymity: {},
	Moderation: { me: buildModerator(), tab: 'ModerationTab' },
};

async function renderLoadedScreen(name, { params, ...options }) {
	const route = options.tab ? undefined : { name, params };
	await renderApp({ ...options, route, api: createPopulatedApi() });
	const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
	await waitFor(() => expect(client.isFetching()).toBe(0));
	await waitFor(() => expect(screen.UNSAFE_queryAllByType(Skeleton).length).toBe(0));

	expect(screen.UNSAFE_root.findAll(({ props }) => props.route?.name === name)).not.toHaveLength(0);
	expect(screen.queryByText('That didn’t load')).toBeNull();
}

/** The host views that take presses or text, and that a screen reader can reach. */
function listControls() {
	return screen.UNSAFE_root.findAll(
		(element) =>
			typeof element.type === 'string' &&
			(element.type === 'TextInput' || !!(element.props.onClick ?? element.props.onPress)) &&
			!isHiddenFromAccessibility(element),
	);
}

function listInaccessibleControls() {
	const accessibleControls = [
		...screen.queryAllByRole(CONTROL_ROLE, { name: READABLE_NAME }),
		...screen.queryAllByLabelText(READABLE_NAME).filter(({ type }) => type === 'TextInput'),
	];
	return listControls()
		.filter((control) => !accessibleControls.includes(control))
		.map(({ type, props }) => ({ type, role: props.role, label: props.accessibilityLabel }));
}

test.each(Object.entries(SCREENS))(
	'each control of %s has a role and a name',
	async (name, options) => {
		await renderLoadedScreen(name, options);

		expect(listInaccessibleControls()).toEqual([]);
	},
);

test.each([
	['a button without a role', <Pressable aria-label="Close" onPress={jest.fn()} />],
	[
		'an icon without a label',
		<Pressable role="button" onPress={jest.fn()}>
			<Icon name="close" />
		</Pressable>,
	],
	['an input without a label', <TextInput />],
])('the check reports %s', async (_description, element) => {
	await renderInApp(element);

	expect(listInaccessibleControls()).toHaveLength(1);
});
