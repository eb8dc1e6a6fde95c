import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getItems } from '../../api/pagination';
import { type PostFilter, usePosts, useUpcomingDates } from '../../api/posts';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SkeletonCards } from '../../components/Skeleton';
import { TabScreen } from '../../components/TabScreen';
import type { ScreenProps } from '../../navigation/types';
import type { CardColor } from '../../theme';
import { POST_CATEGORIES } from './categories';
import { FilterBar } from './FilterBar';
import { PostCard } from './PostCard';
import { UpcomingDates } from './UpcomingDates';
import { useBoardPermissions } from './useBoardPermissions';
import { useTabPress } from './useTabPress';

const emptyIllustrations: Record<PostFilter, { emoji: string; color: CardColor }> = {
	all: { emoji: '📌', color: 'blue' },
	exam: { emoji: '📚', color: 'rose' },
	event: { emoji: '🎉', color: 'teal' },
	general: { emoji: '💬', color: 'blue' },
	mine: { emoji: '📝', color: 'violet' },
};

export function BoardScreen({ navigation }: ScreenProps<'Board'>): ReactElement {
	const { t } = useTranslation(['board', 'common']);
	const { canWrite } = useBoardPermissions();
	const [filter, setFilter] = useState<PostFilter>('all');
	const postsQuery = usePosts(filter);
	const upcomingDatesQuery = useUpcomingDates();

	// A refetch on focus would shift the feed under a student who returns from a post.
	useTabPress(() => {
		void postsQuery.refetch({ cancelRefetch: false });
		void upcomingDatesQuery.refetch({ cancelRefetch: false });
	});

	const upcomingDates = (upcomingDatesQuery.data ?? []).filter(
		({ category }) => filter === 'all' || filter === category,
	);
	const hasPosts = getItems(postsQuery.data).length > 0;

	function openComposer(): void {
		navigation.navigate('ComposePost', {
			category: POST_CATEGORIES.find((category) => category === filter),
		});
	}

	const writeAction = { icon: 'pencil-outline', onPress: openComposer } as const;
	return (
		<TabScreen title={t('common:tabs.board')}>
			<PagedList
				query={postsQuery}
				renderItem={(post) => <PostCard post={post} />}
				getItemKey={(post) => post.id}
				onRefresh={upcomingDatesQuery.refetch}
				header={
					<>
						<FilterBar
							filter={filter}
							onChange={setFilter}
							onSearch={() => navigation.navigate('BoardSearch')}
						/>
						{upcomingDates.length > 0 && <UpcomingDates dates={upcomingDates} />}
					</>
				}
				skeleton={<SkeletonCards />}
				empty={
					<EmptyState
						{...emptyIllustrations[filter]}
						title={t(`empty.${filter}.title`)}
						message={t(`empty.${filter}.message`)}
						action={canWrite ? { ...writeAction, label: t('writePost') } : undefined}
					/>
				}
				floatingAction={canWrite && hasPosts ? { ...writeAction, label: t('write') } : undefined}
			/>
		</TabScreen>
	);
}
