export type NotificationsParamList = {
	Notifications: undefined;
};

export const notificationsScreens = <></>;
