import { BlockedUsersScreen } from '../../screens/safety/BlockedUsersScreen';
import { Stack } from '../Stack';

export type SafetyParamList = {
	Report: {
		targetType: 'post' | 'comment' | 'ask' | 'answer' | 'message' | 'user';
		targetId: string;
		/** Present for named content only; the sheet then offers to block. */
		author?: { id: string; nickname: string };
	};
	BlockedUsers: undefined;
	Muted: undefined;
	Help: undefined;
	Anonymity: undefined;
};

export const safetyScreens = <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />;
