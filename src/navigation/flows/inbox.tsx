import { BlankTabScreen } from '../BlankScreens';
import { Stack } from '../Stack';

export type InboxParamList = {
	Inbox: undefined;
	ReceivedVote: { voteId: string };
};

export const inboxTabScreens = <Stack.Screen name="Inbox" component={BlankTabScreen} />;

export const inboxScreens = <></>;
