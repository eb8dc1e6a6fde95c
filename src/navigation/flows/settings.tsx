import { PasskeyOfferScreen } from '../../screens/passkeys/PasskeyOfferScreen';
import { PasskeysScreen } from '../../screens/passkeys/PasskeysScreen';
import { ChangeSchoolScreen } from '../../screens/settings/ChangeSchoolScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { getModalOptions, Stack } from '../Stack';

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
		<Stack.Screen name="Settings" component={SettingsScreen} />
		<Stack.Screen name="EditProfile" component={EditProfileScreen} options={getModalOptions} />
		<Stack.Screen name="ChangeSchool" component={ChangeSchoolScreen} />
		<Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
		<Stack.Screen name="Passkeys" component={PasskeysScreen} />
		<Stack.Screen name="PasskeyOffer" component={PasskeyOfferScreen} options={getModalOptions} />
	</>
);
