import { BlankTabScreen } from '../BlankScreens';
import { Stack } from '../Stack';

export type ChatParamList = {
	Chat: undefined;
	NewChat: undefined;
	Thread: { threadId: string };
};

export const chatTabScreens = <Stack.Screen name="Chat" component={BlankTabScreen} />;

export const chatScreens = <></>;
