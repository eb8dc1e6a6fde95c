import { BlankTabScreen } from '../BlankScreens';
import { Stack } from '../Stack';

export type AskParamList = {
	Ask: undefined;
	CreateAsk: undefined;
	AskAnswers: { askId: string };
	AnswerAsk: { askId: string };
};

export const askTabScreens = <Stack.Screen name="Ask" component={BlankTabScreen} />;

export const askScreens = <></>;
