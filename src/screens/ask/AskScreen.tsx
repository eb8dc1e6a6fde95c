import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendAsks, useOwnAsks } from '../../api/asks';
import { getItems, type PagedQuery } from '../../api/pagination';
import { EmptyState } from '../../components/EmptyState';
import { ListControls } from '../../components/ListControls';
import { PagedList } from '../../components/PagedList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonCards } from '../../components/Skeleton';
import { TabScreen } from '../../components/TabScreen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ScreenProps } from '../../navigation/types';
import { FriendAskCard } from './FriendAskCard';
import { OwnAskCard } from './OwnAskCard';

const EMPTY_ILLUSTRATIONS = {
	feed: { emoji: '🙋', color: 'teal' },
	own: { emoji: '👀', color: 'rose' },
} as const;

type AskSection = keyof typeof EMPTY_ILLUSTRATIONS;

export function AskScreen({ navigation }: ScreenProps<'Ask'>): ReactElement {
	const { t } = useTranslation(['ask', 'common']);
	const [section, setSection] = useState<AskSection>('feed');
	const friendAsks = useFriendAsks();
	const ownAsks = useOwnAsks();
	useRefetchOnFocus(friendAsks);
	useRefetchOnFocus(ownAsks);
	const unreadCount = getItems(ownAsks.data).reduce((sum, ask) => sum + ask.unreadAnswerCount, 0);

	return (
		<TabScreen title={t('common:tabs.ask')}>
			<ListControls>
				<SegmentedControl
					options={[
						{ value: 'feed', label: t('feed.title') },
						{ value: 'own', label: t('own.title'), badgeCount: unreadCount },
					]}
					value={section}
					onChange={setSection}
				/>
			</ListControls>
			{section === 'feed' ? (
				<AskList
					key={section}
					section={section}
					query={friendAsks}
					renderItem={(ask) => <FriendAskCard ask={ask} />}
				/>
			) : (
				<AskList
					key={section}
					section={section}
					query={ownAsks}
					renderItem={(ask) => (
						<OwnAskCard
							ask={ask}
							onPress={() => navigation.navigate('AskAnswers', { askId: ask.id })}
						/>
					)}
				/>
			)}
		</TabScreen>
	);
}

interface AskListProps<Ask> {
	section: AskSection;
	query: PagedQuery<Ask>;
	renderItem(ask: Ask): ReactElement;
}

function AskList<Ask extends { id: string }>({
	section,
	query,
	renderItem,
}: AskListProps<Ask>): ReactElement {
	const { t } = useTranslation('ask');
	const navigation = useAppNavigation();
	const isSuspended = useIsSuspended();
	const hasAsks = getItems(query.data).length > 0;
	const createAction = isSuspended
		? undefined
		: ({
				label: t('create.title'),
				icon: 'plus',
				onPress: () => navigation.navigate('CreateAsk'),
			} as const);

	return (
		<PagedList
			query={query}
			renderItem={renderItem}
			getItemKey={({ id }) => id}
			skeleton={<SkeletonCards variant="gradient" />}
			empty={
				<EmptyState
					{...EMPTY_ILLUSTRATIONS[section]}
					title={t(`${section}.emptyTitle`)}
					message={t(`${section}.emptyMessage`)}
					action={createAction}
				/>
			}
			floatingAction={hasAsks ? createAction : undefined}
		/>
	);
}
