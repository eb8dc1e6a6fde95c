import { BlockedUsersScreen } from '../../screens/safety/BlockedUsersScreen';
import { MutedScreen } from '../../screens/safety/MutedScreen';
import { Stack } from '../Stack';

export type SafetyParamList = {
	Report: {
		targetType: 'post' | 'comment' | 'ask' | 'answer' | 'message' | 'user';
		targetId: string;
		/** Present for named content only; the sheet then offers to block. */
		author?: { id: string; nickname: string };
		/** True for an answer to an Ask for all friends; the sheet then offers to mute. */
		canMuteSender?: boolean;
	};
	BlockedUsers: undefined;
	Muted: undefined;
	Help: undefined;
	Anonymity: undefined;
};

export const safetyScreens = (
	<>
		<Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
		<Stack.Screen name="Muted" component={MutedScreen} />
	</>
);
