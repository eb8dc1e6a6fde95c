import type { ReportTargetType } from '../../api/reports';
import { AnonymityScreen } from '../../screens/safety/AnonymityScreen';
import { BlockedUsersScreen } from '../../screens/safety/BlockedUsersScreen';
import { HelpScreen } from '../../screens/safety/HelpScreen';
import { MutedScreen } from '../../screens/safety/MutedScreen';
import { ReportScreen } from '../../screens/safety/ReportScreen';
import { sheetOptions, Stack } from '../Stack';

export type SafetyParamList = {
	Report: {
		targetType: ReportTargetType;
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
		<Stack.Screen name="Report" component={ReportScreen} options={sheetOptions} />
		<Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
		<Stack.Screen name="Muted" component={MutedScreen} />
		<Stack.Screen name="Help" component={HelpScreen} />
		<Stack.Screen name="Anonymity" component={AnonymityScreen} />
	</>
);
