import { ModerationHistoryScreen } from '../../screens/moderation/ModerationHistoryScreen';
import { ModerationScreen } from '../../screens/moderation/ModerationScreen';
import { Stack } from '../Stack';

export type ModerationParamList = {
	Moderation: undefined;
	ModerationHistory: undefined;
};

export const moderationTabScreens = (
	<>
		<Stack.Screen name="Moderation" component={ModerationScreen} />
		<Stack.Screen name="ModerationHistory" component={ModerationHistoryScreen} />
	</>
);
