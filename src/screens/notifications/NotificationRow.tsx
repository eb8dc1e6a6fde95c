import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Notification } from '../../api/notifications';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { UnreadDot } from '../../components/UnreadDot';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { type Destination, findDestination } from '../../navigation/notificationLinks';
import { NotificationPicture } from './NotificationPicture';
import { useNotificationText } from './useNotificationText';

interface NotificationRowProps {
	notification: Notification;
	isNew: boolean;
	onOpen(): void;
}

export function NotificationRow({
	notification,
	isNew,
	onOpen,
}: NotificationRowProps): ReactElement {
	const { t } = useTranslation('notifications');
	const navigation = useAppNavigation();
	const { title, body } = useNotificationText()(notification);
	const time = useFormatters().formatRelativeTime(notification.visibleAt);
	const destination = findDestination(notification.kind, notification.itemId ?? '');
	const chevron = destination && <Icon name="chevron-right" size={22} color="supportingText" />;

	function openDestination({ name, params }: Destination): void {
		onOpen();
		navigation.dispatch(CommonActions.navigate(name, params));
	}

	return (
		<Row
			aria-label={[isNew && t('new'), title, body, time].filter(Boolean).join(', ')}
			leading={<NotificationPicture notification={notification} />}
			title={title}
			titleVariant={isNew ? 'bodyStrong' : 'body'}
			subtitle={
				<>
					{!!body && (
						<AppText
							variant="small"
							color={isNew ? 'text' : 'supportingText'}
							numberOfLines={destination && 2}
						>
							{body}
						</AppText>
					)}
					<AppText
						variant={isNew ? 'captionStrong' : 'caption'}
						color={isNew ? 'accentText' : 'supportingText'}
						style={styles.time}
					>
						{time}
					</AppText>
				</>
			}
			trailing={isNew ? <UnreadDot /> : chevron}
			onPress={destination && (() => openDestination(destination))}
		/>
	);
}

const styles = StyleSheet.create({
	time: { marginVertical: 2 },
});
