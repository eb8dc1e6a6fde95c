import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getItems } from '../../api/pagination';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SkeletonRows } from '../../components/Skeleton';
import { TabScreen } from '../../components/TabScreen';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import type { ScreenProps } from '../../navigation/types';
import { ThreadRow } from './ThreadRow';
import { useThreadList } from './useThreadList';

export function ChatScreen({ navigation }: ScreenProps<'Chat'>): ReactElement {
	const { t } = useTranslation(['chat', 'common']);
	const canSend = !useIsSuspended();
	const threads = useThreadList();
	const hasThreads = getItems(threads.data).length > 0;
	const newChatAction = {
		icon: 'chat-plus-outline',
		onPress: (): void => navigation.navigate('NewChat'),
	} as const;

	return (
		<TabScreen title={t('common:tabs.chat')}>
			<PagedList
				query={threads}
				layout="grouped"
				renderItem={(thread) => <ThreadRow thread={thread} />}
				getItemKey={(thread) => thread.id}
				skeleton={<SkeletonRows />}
				empty={
					<EmptyState
						emoji="💬"
						color="blue"
						title={t('list.emptyTitle')}
						message={t('list.emptyMessage')}
						action={canSend ? { ...newChatAction, label: t('list.emptyAction') } : undefined}
					/>
				}
				floatingAction={
					canSend && hasThreads ? { ...newChatAction, label: t('list.newChat') } : undefined
				}
			/>
		</TabScreen>
	);
}
