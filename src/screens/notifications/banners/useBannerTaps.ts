import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMarkNotificationRead } from '../../../api/notifications';
import {
	type NotificationLink,
	parseNotificationLink,
} from '../../../navigation/notificationLinks';
import { useServices } from '../../../providers/ServicesProvider';

/** Opens the screen of a tapped banner. Without `canNavigate`, a tap only marks it as read. */
export function useBannerTaps(canNavigate: boolean): void {
	const { notifications } = useServices();
	const navigation = useNavigation();
	const { mutate: markRead } = useMarkNotificationRead();
	// The tap that launched the app arrives on subscription, one render before the navigator is ready.
	const [tappedLink, setTappedLink] = useState<NotificationLink>();

	const openLink = useEffectEvent(
		({ destination: { name, params }, notificationId }: NotificationLink) => {
			if (notificationId) {
				markRead(notificationId);
			}
			if (canNavigate) {
				navigation.dispatch(
					name === 'Home'
						? CommonActions.navigate(name, params, { pop: true })
						: StackActions.push(name, params),
				);
			}
		},
	);

	useEffect(
		() => notifications.onTap((link) => setTappedLink(parseNotificationLink(link))),
		[notifications],
	);
	useEffect(() => {
		if (tappedLink) {
			openLink(tappedLink);
		}
	}, [tappedLink]);
}
