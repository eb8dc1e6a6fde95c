import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import { hasErrorCode } from '../../api/errors';
import { type ReceivedVote, useMarkVoteRead, useReceivedVote } from '../../api/inbox';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CoinChip } from '../../components/CoinChip';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { OverflowMenu } from '../../components/OverflowMenu';
import { QueryView } from '../../components/QueryView';
import { SkeletonCards, SkeletonRows } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useQuestionText } from '../../hooks/useQuestionText';
import type { ScreenProps } from '../../navigation/types';
import { HintPanel } from './HintPanel';
import { ReceivedVoteCard } from './ReceivedVoteCard';

const skeleton = (
	<>
		<SkeletonCards count={1} variant="gradient" />
		<SkeletonRows count={3} leading="tile" />
	</>
);

export function ReceivedVoteScreen({
	route,
	navigation,
}: ScreenProps<'ReceivedVote'>): ReactElement {
	const { t } = useTranslation('inbox', { keyPrefix: 'vote' });
	const isSmallScreen = useIsSmallScreen();
	const isLargeText = useIsLargeText();
	const getQuestionText = useQuestionText();
	const openTab = useOpenTab();
	const query = useReceivedVote(route.params.voteId);
	const isRemoved = hasErrorCode(query.error, 'not_found');
	const question = query.data?.question;

	const shareButton = question && (
		<Button
			label={t('share')}
			icon="share-variant-outline"
			variant="secondary"
			onPress={() =>
				navigation.navigate('ShareCard', {
					kind: 'vote',
					emoji: question.emoji,
					text: getQuestionText(question),
					color: question.color,
				})
			}
		/>
	);

	return (
		<FormScreen
			title={t(isSmallScreen || isLargeText ? 'shortTitle' : 'title')}
			offlineMessage={t('offline')}
			headerActions={<HeaderActions />}
			footer={shareButton}
		>
			{isRemoved ? (
				<EmptyState
					emoji="🍃"
					color="teal"
					title={t('removedTitle')}
					action={{ label: t('removedAction'), onPress: () => openTab('InboxTab') }}
				/>
			) : (
				<QueryView query={query} skeleton={skeleton}>
					{(vote) => <VoteDetails key={vote.id} vote={vote} />}
				</QueryView>
			)}
		</FormScreen>
	);
}

function HeaderActions(): ReactElement {
	const { t } = useTranslation('inbox', { keyPrefix: 'vote' });
	const { coins } = useCurrentUser();
	const navigation = useAppNavigation();

	return (
		<>
			<CoinChip coins={coins} onPress={() => navigation.navigate('Store')} />
			<OverflowMenu
				actions={[
					{
						label: t('anonymity'),
						icon: 'shield-check-outline',
						onPress: () => navigation.navigate('Anonymity'),
					},
					{ label: t('help'), icon: 'lifebuoy', onPress: () => navigation.navigate('Help') },
				]}
			/>
		</>
	);
}

function VoteDetails({ vote }: { vote: ReceivedVote }): ReactElement {
	const { t } = useTranslation('inbox');
	const isOnline = useIsOnline();
	const { mutate: markRead } = useMarkVoteRead(vote.id);

	useEffect(() => {
		if (isOnline && !vote.isRead) {
			markRead();
		}
	}, [isOnline, markRead, vote.isRead]);

	return (
		<>
			<ReceivedVoteCard vote={vote} />
			<HintPanel vote={vote} />
			<AppText variant="small" color="supportingText" align="center">
				{t('vote.authenticity')}
			</AppText>
		</>
	);
}
