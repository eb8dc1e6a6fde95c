import { memo, type ReactElement, type RefObject, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { useLoadOlderMessages } from '../../api/messages';
import type { ThreadDetails } from '../../api/threads';
import { IconButton } from '../../components/IconButton';
import { NextPageStatus } from '../../components/NextPageStatus';
import type { OutboxEntry } from '../../storage/outbox';
import { FLOATING_SHADOW, spacing } from '../../theme';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { getRowPosition, isOwnItem, type TimelineItem } from './timeline';

interface MessageListProps {
	ref: RefObject<FlatList<TimelineItem> | null>;
	thread: ThreadDetails;
	timeline: TimelineItem[];
	olderPageBound?: number;
	onEditEntry(entry: OutboxEntry): void;
}

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

export const MessageList = memo(function MessageListView({
	ref,
	thread,
	timeline,
	olderPageBound,
	onEditEntry,
}: MessageListProps): ReactElement {
	const { t } = useTranslation('chat');
	const olderPage = useLoadOlderMessages(thread.id);
	const [isScrolledBack, setIsScrolledBack] = useState(false);
	// The item stays after closing, since the sheet is visible until its animation ends.
	const [menu, setMenu] = useState<{ item: TimelineItem; isOpen: boolean }>();
	const openMenu = useCallback((item: TimelineItem) => setMenu({ item, isOpen: true }), []);
	const { peer } = thread;

	function loadOlderPage(): void {
		if (olderPageBound !== undefined && !olderPage.isPending) {
			olderPage.mutate(olderPageBound);
		}
	}

	function renderRow({ item, index }: ListRenderItemInfo<TimelineItem>): ReactElement {
		return (
			<MessageRow
				{...getRowPosition(timeline, index)}
				item={item}
				peer={peer}
				isNewest={index === 0}
				onOpenMenu={openMenu}
				onEditEntry={onEditEntry}
			/>
		);
	}

	return (
		<View style={styles.container}>
			<FlatList
				ref={ref}
				testID="message-list"
				inverted
				data={timeline}
				renderItem={renderRow}
				// An outbox entry keeps its row when it is stored. A client ID is unique per sender only.
				keyExtractor={(item) => `${isOwnItem(item, peer.id)}:${item.clientId}`}
				initialNumToRender={20}
				onEndReached={() => !olderPage.isError && loadOlderPage()}
				ListFooterComponent={
					olderPageBound === undefined ? null : (
						<NextPageStatus
							query={{
								isFetchingNextPage: olderPage.isPending,
								isFetchNextPageError: olderPage.isError,
								fetchNextPage: loadOlderPage,
							}}
						/>
					)
				}
				maintainVisibleContentPosition={SCROLL_ANCHOR}
				onScroll={({ nativeEvent }) =>
					setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
				}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
			/>
			{isScrolledBack && (
				<IconButton
					icon="arrow-down"
					variant="secondary"
					label={t('thread.scrollToNewest')}
					onPress={() => ref.current?.scrollToOffset({ offset: 0 })}
					style={styles.scrollButton}
				/>
			)}
			{menu && (
				<MessageMenu {...menu} peer={peer} onClose={() => setMenu({ ...menu, isOpen: false })} />
			)}
		</View>
	);
});

const styles = StyleSheet.create({
	container: { flex: 1 },
	content: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
	scrollButton: {
		position: 'absolute',
		bottom: spacing.md,
		alignSelf: 'center',
		boxShadow: FLOATING_SHADOW,
	},
});
