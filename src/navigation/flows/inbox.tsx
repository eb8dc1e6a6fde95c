import { InboxScreen } from '../../screens/inbox/InboxScreen';
import { ReceivedVoteScreen } from '../../screens/inbox/ReceivedVoteScreen';
import { Stack } from '../Stack';

export type InboxParamList = {
	Inbox: undefined;
	ReceivedVote: { voteId: string };
};

export const inboxTabScreens = <Stack.Screen name="Inbox" component={InboxScreen} />;

export const inboxScreens = <Stack.Screen name="ReceivedVote" component={ReceivedVoteScreen} />;
