import { FriendsScreen } from '../../screens/friends/FriendsScreen';
import { InviteScreen } from '../../screens/friends/InviteScreen';
import { Stack } from '../Stack';

export type FriendsSection = 'friends' | 'requests' | 'discover';

export type FriendsParamList = {
	/** Without `section`, the screen opens on the requests if any are unanswered. */
	Friends: { section?: FriendsSection } | undefined;
	Invite: { inviteCode: string };
};

export const friendsScreens = (
	<>
		<Stack.Screen name="Friends" component={FriendsScreen} />
		<Stack.Screen name="Invite" component={InviteScreen} />
	</>
);
