import { VoteScreen } from '../../screens/vote/VoteScreen';
import { Stack } from '../Stack';

export type VoteParamList = {
	Vote: undefined;
};

export const voteTabScreens = <Stack.Screen name="Vote" component={VoteScreen} />;
