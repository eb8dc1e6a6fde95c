import type { SentCode } from '../../api/emailSignIn';
import { EmailCodeScreen } from '../../screens/auth/EmailCodeScreen';
import { EmailSignInScreen } from '../../screens/auth/EmailSignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { Stack } from '../Stack';

export type AuthParamList = {
	Welcome: undefined;
	EmailSignIn: undefined;
	EmailCode: SentCode;
};

export const authScreens = (
	<>
		<Stack.Screen name="Welcome" component={WelcomeScreen} options={{ animation: 'fade' }} />
		<Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
		<Stack.Screen name="EmailCode" component={EmailCodeScreen} />
	</>
);
