import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBadges } from '../../api/account';
import {
	type ReceivedVote,
	useInboxSummary,
	useMarkInboxRead,
	useReceivedVotes,
} from '../../api/inbox';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SkeletonRows } from '../../components/Skeleton';
import { TabScreen } from '../../components/TabScreen';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { ReceivedVoteRow } from './ReceivedVoteRow';
import { WeekSummaryCard, WeekSummarySkeleton } from './WeekSummaryCard';

/** Fewer votes than this are quicker to open than a further button is to read. */
const MIN_UNREAD_COUNT_TO_MARK_ALL = 5;

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
	const { t } = useTranslation(['inbox', 'common']);
	const votesQuery = useReceivedVotes();
	const summaryQuery = useInboxSummary();
	const badgesQuery = useBadges();
	const unreadCount = badgesQuery.data?.unreadVoteCount ?? 0;
	useRefetchOnFocus(votesQuery);
	useRefetchOnFocus(summaryQuery);

	const summary = summaryQuery.isLoading ? (
		<WeekSummarySkeleton />
	) : (
		!!summaryQuery.data?.voteCount && <WeekSummaryCard summary={summaryQuery.data} />
	);

	return (
		<TabScreen title={t('common:tabs.inbox')}>
			<PagedList
				query={votesQuery}
				layout="grouped"
				header={
					unreadCount < MIN_UNREAD_COUNT_TO_MARK_ALL ? (
						summary
					) : (
						<>
							{summary}
							<MarkAllReadButton unreadCount={unreadCount} />
						</>
					)
				}
				getItemKey={(vote) => vote.id}
				getSectionTitle={(vote) => t(isRecent(vote) ? 'sections.recent' : 'sections.earlier')}
				renderItem={(vote) => (
					<ReceivedVoteRow
						vote={vote}
						onPress={() => navigation.navigate('ReceivedVote', { voteId: vote.id })}
					/>
				)}
				skeleton={<SkeletonRows leading="tile" />}
				empty={
					<EmptyState
						emoji="💌"
						color="rose"
						title={t('empty.title')}
						message={t('empty.message')}
						action={{
							label: t('empty.action'),
							onPress: () => navigation.navigate('Friends', { section: 'discover' }),
						}}
					/>
				}
				onRefresh={() => Promise.all([summaryQuery.refetch(), badgesQuery.refetch()])}
			/>
		</TabScreen>
	);
}

/** Sections follow the time and not `isRead`, so that a vote stays in place once it is opened. */
function isRecent(vote: ReceivedVote): boolean {
	return differenceInHours(Date.now(), vote.visibleAt) < 24;
}

function MarkAllReadButton({ unreadCount }: { unreadCount: number }): ReactElement {
	const { t } = useTranslation('inbox');
	const { showErrorToast } = useToast();
	const markInboxRead = useMarkInboxRead();

	return (
		<Button
			label={t('markAllRead', { count: unreadCount })}
			icon="check-all"
			variant="secondary"
			size="small"
			isLoading={markInboxRead.isPending}
			onPress={() => markInboxRead.mutate(undefined, { onError: showErrorToast })}
		/>
	);
}
