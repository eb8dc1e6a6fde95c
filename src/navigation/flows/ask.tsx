import { AnswerAskScreen } from '../../screens/ask/AnswerAskScreen';
import { AskAnswersScreen } from '../../screens/ask/AskAnswersScreen';
import { AskScreen } from '../../screens/ask/AskScreen';
import { CreateAskScreen } from '../../screens/ask/CreateAskScreen';
import { getModalOptions, Stack } from '../Stack';

export type AskParamList = {
	Ask: undefined;
	CreateAsk: undefined;
	AskAnswers: { askId: string };
	AnswerAsk: { askId: string };
};

export const askTabScreens = <Stack.Screen name="Ask" component={AskScreen} />;

export const askScreens = (
	<>
		<Stack.Screen name="CreateAsk" component={CreateAskScreen} options={getModalOptions} />
		<Stack.Screen name="AskAnswers" component={AskAnswersScreen} />
		<Stack.Screen
			name="AnswerAsk"
			component={AnswerAskScreen}
			options={getModalOptions}
			// Otherwise opening another Ask would reuse the screen and address its draft to another friend.
			getId={({ params }) => params.askId}
		/>
	</>
);
