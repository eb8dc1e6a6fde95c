import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '../../api/threads';
import { AppText } from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';
import type { OutboxEntry } from '../../storage/outbox';
import { spacing } from '../../theme';
import { DeliveryFailure } from './DeliveryFailure';
import { MessageBubble } from './MessageBubble';
import { MessageTime, PendingStatus } from './MessageStatus';
import { isOwnItem, isStored, type RowPosition, type TimelineItem } from './timeline';

interface MessageRowProps extends RowPosition {
	item: TimelineItem;
	peer: Thread['peer'];
	isNewest: boolean;
	onOpenMenu(item: TimelineItem): void;
	onEditEntry(entry: OutboxEntry): void;
}

/** Every prop is a primitive or keeps its identity, so a new message renders only its neighbor. */
export const MessageRow = memo(function MessageRowView({
	item,
	peer,
	isNewest,
	startsDay,
	startsGroup,
	endsGroup,
	onOpenMenu,
	onEditEntry,
}: MessageRowProps): ReactElement {
	const { formatDay } = useFormatters();
	const isOwn = isOwnItem(item, peer.id);

	function renderStatus(): ReactElement {
		if (isStored(item)) {
			return <MessageTime createdAt={item.createdAt} showsSent={isOwn && isNewest} />;
		}
		return item.failure ? (
			<DeliveryFailure
				clientId={item.clientId}
				failure={item.failure}
				onEdit={() => onEditEntry(item)}
			/>
		) : (
			<PendingStatus />
		);
	}

	return (
		<View style={startsGroup ? styles.firstInGroup : styles.continuation}>
			{startsDay && (
				<AppText
					role="heading"
					variant="captionStrong"
					color="supportingText"
					align="center"
					style={styles.day}
				>
					{formatDay(item.createdAt)}
				</AppText>
			)}
			<View style={[styles.message, isOwn && styles.own]}>
				<MessageBubble
					item={item}
					senderNickname={isOwn ? undefined : peer.nickname}
					startsGroup={startsGroup}
					endsGroup={endsGroup}
					onOpenMenu={() => onOpenMenu(item)}
				/>
				{endsGroup && <View style={styles.status}>{renderStatus()}</View>}
			</View>
		</View>
	);
});

const styles = StyleSheet.create({
	firstInGroup: { paddingTop: spacing.md },
	continuation: { paddingTop: spacing.xs },
	day: { paddingTop: spacing.xs, paddingBottom: spacing.md },
	message: { alignItems: 'flex-start', gap: spacing.xs },
	own: { alignItems: 'flex-end' },
	status: { maxWidth: '90%', paddingHorizontal: spacing.xs },
});
