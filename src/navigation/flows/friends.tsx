export type FriendsParamList = {
	Friends: undefined;
	Invite: { inviteCode: string };
};

export const friendsScreens = <></>;
