import { InterestsScreen } from '../../screens/interests/InterestsScreen';
import { SendInterestScreen } from '../../screens/interests/SendInterestScreen';
import { sheetOptions, Stack } from '../Stack';

export type InterestsParamList = {
	Interests: undefined;
	SendInterest: { targetId: string; nickname: string };
};

export const interestsScreens = (
	<>
		<Stack.Screen name="Interests" component={InterestsScreen} />
		<Stack.Screen name="SendInterest" component={SendInterestScreen} options={sheetOptions} />
	</>
);
