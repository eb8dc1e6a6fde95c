import { BlankTabScreen } from '../BlankScreens';
import { Stack } from '../Stack';

export type ModerationParamList = {
	Moderation: undefined;
	ModerationHistory: undefined;
};

export const moderationTabScreens = <Stack.Screen name="Moderation" component={BlankTabScreen} />;
