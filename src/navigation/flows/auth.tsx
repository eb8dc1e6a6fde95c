import { BlankScreen } from '../BlankScreens';
import { Stack } from '../Stack';

export type AuthParamList = {
	Welcome: undefined;
	EmailSignIn: undefined;
	EmailCode: { email: string };
};

export const authScreens = <Stack.Screen name="Welcome" component={BlankScreen} />;
