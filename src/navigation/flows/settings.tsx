import { PasskeyOfferScreen } from '../../screens/passkeys/PasskeyOfferScreen';
import { PasskeysScreen } from '../../screens/passkeys/PasskeysScreen';
import { modalOptions, Stack } from '../Stack';

export type SettingsParamList = {
	Settings: undefined;
	EditProfile: undefined;
	Passkeys: undefined;
	PasskeyOffer: undefined;
	ChangeSchool: undefined;
	DeleteAccount: undefined;
};

export const settingsScreens = (
	<>
		<Stack.Screen name="Passkeys" component={PasskeysScreen} />
		<Stack.Screen name="PasskeyOffer" component={PasskeyOfferScreen} options={modalOptions} />
	</>
);
