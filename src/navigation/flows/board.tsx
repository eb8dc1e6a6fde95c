import { BlankTabScreen } from '../BlankScreens';
import { Stack } from '../Stack';

export type BoardParamList = {
	Board: undefined;
	BoardSearch: undefined;
	Post: { postId: string };
	/** With `postId`, edits that post. */
	ComposePost: { postId: string } | undefined;
};

export const boardTabScreens = <Stack.Screen name="Board" component={BlankTabScreen} />;

export const boardScreens = <></>;
