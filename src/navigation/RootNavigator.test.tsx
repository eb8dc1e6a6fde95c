import { screen } from '@testing-library/react-native';
import {
	buildBadges,
	buildMe,
	buildModerator,
	buildNewAccount,
	buildSuspendedMe,
} from '../../test/factories/account';
import { FakeApi } from '../../test/fakeApi';
import { renderApp } from '../../test/renderApp';
import { getAccountStage } from './accountStage';

test.each([
	['an account that has not loaded', 'loading', undefined],
	['a new account', 'onboarding', buildNewAccount()],
	['a student with a pending verification', 'onboarding', buildMe({ status: 'pending' })],
	['a verified student without a nickname', 'onboarding', buildMe({ nickname: null })],
	['a verified student', 'student', buildMe()],
	['a suspended student', 'student', buildSuspendedMe()],
	['a moderator', 'moderator', buildModerator()],
])('%s is in the %s stage', (_description, expected, me) => {
	expect(getAccountStage(true, me)).toBe(expected);
});

test('a cached account is ignored after sign-out', () => {
	expect(getAccountStage(false, buildMe())).toBe('signedOut');
});

test.each([
	['a student', buildMe(), ['Vote', 'Inbox', 'Ask', 'Board', 'Chat']],
	['a moderator', buildModerator(), ['Moderation', 'Board']],
	['an unverified account', buildNewAccount(), []],
	['a signed-out user', null, []],
])('%s gets only the permitted tabs', async (_description, me, expected) => {
	await renderApp({ me });

	const tabs = screen.queryAllByLabelText(/^(Vote|Inbox|Ask|Board|Chat|Moderation)$/);
	expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expected);
});

test.each([
	['unreadVoteCount', 'Inbox, 3 new'],
	['unreadMessageCount', 'Chat, 3 new'],
	['friendRequestCount', 'Friends, 3 new'],
	['unreadNotificationCount', 'Notifications, 3 new'],
])('%s appears as "%s"', async (countName, expected) => {
	await renderApp({ api: new FakeApi().setReply('GET /badges', buildBadges({ [countName]: 3 })) });

	expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

test('the header shows the coin balance', async () => {
	await renderApp({ me: buildMe({ coins: 1245 }) });

	expect(screen.getByRole('button', { name: '1245 coins' })).toHaveTextContent('1,245');
});
