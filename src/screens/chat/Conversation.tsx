import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList, TextInput } from 'react-native';
import { EMPTY_HISTORY, getOlderPageBound } from '../../api/messageHistory';
import { useMessageHistory } from '../../api/messages';
import type { ThreadDetails } from '../../api/threads';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { useToast } from '../../hooks/useToast';
import { useConnectionStatus } from '../../realtime/hooks';
import type { OutboxEntry } from '../../storage/outbox';
import { useAppDispatch } from '../../store/hooks';
import { enqueueMessage, type MessageContent, removeOutboxEntry } from '../../store/outboxThunks';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { SkeletonBubbles } from './SkeletonBubbles';
import { ThreadMenu } from './ThreadMenu';
import { buildTimeline, type TimelineItem } from './timeline';
import { useReadMark } from './useReadMark';
import { useThreadOutbox } from './useThreadOutbox';

/** The Thread screen once its thread is known. */
export function Conversation({ thread }: { thread: ThreadDetails }): ReactElement {
	const { t } = useTranslation('chat');
	const { showErrorToast } = useToast();
	const dispatch = useAppDispatch();
	const isSuspended = useIsSuspended();
	const connectionStatus = useConnectionStatus();
	const listRef = useRef<FlatList<TimelineItem>>(null);
	const inputRef = useRef<TextInput>(null);
	const { nickname, avatarUrl } = thread.peer;

	const history = useMessageHistory(thread.id);
	const { messages } = history.data ?? EMPTY_HISTORY;
	const entries = useThreadOutbox(thread.id);
	const timeline = useMemo(() => buildTimeline(messages, entries), [messages, entries]);
	useReadMark(thread, messages);

	const [draft, setDraft] = useState('');
	const hasComposer = !isSuspended && !thread.isReadOnly;
	const disableDiscardGuard = useDiscardGuard(hasComposer && draft.trim() !== '');

	const restoreText = useCallback((text = '') => {
		setDraft((currentDraft) => `${text}\n${currentDraft}`.trim());
		inputRef.current?.focus();
	}, []);

	const editEntry = useCallback(
		(entry: OutboxEntry) => {
			restoreText(entry.text);
			dispatch(removeOutboxEntry(entry.clientId)).catch(showErrorToast);
		},
		[dispatch, restoreText, showErrorToast],
	);

	async function sendContent(content: MessageContent): Promise<void> {
		try {
			await dispatch(enqueueMessage(thread.id, content));
			listRef.current?.scrollToOffset({ offset: 0 });
		} catch (error) {
			showErrorToast(error);
			restoreText('text' in content ? content.text : '');
		}
	}

	const footer = thread.isReadOnly ? (
		<Notice isCompact tone="neutral" icon="lock-outline" message={t('thread.readOnly')} />
	) : (
		<MessageComposer
			inputRef={inputRef}
			recipientNickname={nickname}
			draft={draft}
			onChangeDraft={setDraft}
			onSend={sendContent}
		/>
	);

	return (
		<Screen
			title={nickname}
			titleLeading={<Avatar nickname={nickname} avatarUrl={avatarUrl} size={36} />}
			headerActions={<ThreadMenu peer={thread.peer} onBlocked={disableDiscardGuard} />}
			hasHeaderBorder
			isDisconnected={connectionStatus === 'disconnected'}
			offlineMessage={hasComposer ? t('thread.offline') : undefined}
			footer={!isSuspended && footer}
		>
			{timeline.length > 0 ? (
				<MessageList
					ref={listRef}
					thread={thread}
					timeline={timeline}
					olderPageBound={getOlderPageBound(messages)}
					onEditEntry={editEntry}
				/>
			) : (
				<ScrollContent>
					<QueryView query={history} skeleton={<SkeletonBubbles />}>
						{() => (
							<EmptyState
								emoji="👋"
								color="violet"
								title={t('thread.emptyTitle', { nickname })}
								message={t('thread.emptyMessage')}
							/>
						)}
					</QueryView>
				</ScrollContent>
			)}
		</Screen>
	);
}
