import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '../../api/threads';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconLabel } from '../../components/IconLabel';
import { PersonRow } from '../../components/PersonRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { describeItem, isOwnItem } from './timeline';
import { useThreadOutbox } from './useThreadOutbox';

export function ThreadRow({ thread }: { thread: Thread }): ReactElement {
	const { t } = useTranslation('chat');
	const navigation = useAppNavigation();
	const { formatClockTime, formatDay } = useFormatters();
	const entries = useThreadOutbox(thread.id);
	const { peer, lastMessage, unreadCount } = thread;
	const isUnread = unreadCount > 0;

	const lastItem = entries.at(-1) ?? lastMessage;
	const content = lastItem ? describeItem(lastItem, t) : '';
	const preview =
		lastItem && isOwnItem(lastItem, peer.id) ? t('message.ownLabel', { content }) : content;

	const hasFailure = entries.some((entry) => entry.failure);
	const outboxStatus = entries.length > 0 && t(hasFailure ? 'message.failed' : 'message.waiting');
	const sentAt = lastMessage?.createdAt;
	const time = sentAt && (isToday(sentAt) ? formatClockTime(sentAt) : formatDay(sentAt));
	const labelParts = [
		peer.nickname,
		isUnread && t('list.unreadCount', { unreadCount }),
		preview,
		outboxStatus || time,
	];

	return (
		<PersonRow
			person={peer}
			aria-label={labelParts.filter(Boolean).join(', ')}
			onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
			titleAccessory={
				<View style={styles.status}>
					{outboxStatus ? (
						<IconLabel
							variant="caption"
							icon={hasFailure ? 'alert-circle' : 'clock-outline'}
							color={hasFailure ? 'errorText' : 'supportingText'}
							label={outboxStatus}
						/>
					) : (
						<AppText variant="caption" color="supportingText">
							{time}
						</AppText>
					)}
				</View>
			}
			subtitle={
				<View style={styles.previewLine}>
					<AppText
						variant={isUnread ? 'smallStrong' : 'small'}
						color={isUnread ? 'text' : 'supportingText'}
						numberOfLines={1}
						style={styles.preview}
					>
						{preview}
					</AppText>
					<Badge count={unreadCount} />
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	status: { marginLeft: 'auto' },
	previewLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 24 },
	preview: { flex: 1 },
});
