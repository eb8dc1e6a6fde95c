export type SettingsParamList = {
	Settings: undefined;
	EditProfile: undefined;
	Passkeys: undefined;
	ChangeSchool: undefined;
	DeleteAccount: undefined;
};

export const settingsScreens = <></>;
