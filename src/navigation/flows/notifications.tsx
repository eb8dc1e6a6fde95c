import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { Stack } from '../Stack';

export type NotificationsParamList = {
	Notifications: undefined;
	NotificationSettings: undefined;
};

export const notificationsScreens = (
	<>
		<Stack.Screen name="Notifications" component={NotificationsScreen} />
		<Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
	</>
);
