import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import { type Answer, useAnswers, useMarkAnswersRead } from '../../api/answers';
import { type OwnAsk, useAsk } from '../../api/asks';
import { hasErrorCode } from '../../api/errors';
import { getItems, type PagedQuery } from '../../api/pagination';
import { Button } from '../../components/Button';
import { CoinChip } from '../../components/CoinChip';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { NotEnoughCoinsSheet } from '../../components/NotEnoughCoinsSheet';
import { PagedList } from '../../components/PagedList';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { AnswerCard } from './AnswerCard';
import { AskSkeleton } from './AskSkeleton';
import { OwnAskCard } from './OwnAskCard';
import { OwnAskMenu } from './OwnAskMenu';
import { UnavailableAsk } from './UnavailableAsk';

export function AskAnswersScreen({ route, navigation }: ScreenProps<'AskAnswers'>): ReactElement {
	const { t } = useTranslation('ask', { keyPrefix: 'answers' });
	const { coins } = useCurrentUser();
	const askQuery = useAsk(route.params.askId);
	const answersQuery = useAnswers(route.params.askId);
	const detail = askQuery.data;

	if (hasErrorCode(askQuery.error, 'not_found') || detail?.viewer === 'recipient') {
		return <UnavailableAsk />;
	}
	if (!detail) {
		return (
			<FormScreen title={t('title')}>
				<QueryFallback query={askQuery} skeleton={<AskSkeleton cardCount={3} />} />
			</FormScreen>
		);
	}

	const { id, text, color, shareUrl, hidden } = detail.ask;
	return (
		<Screen
			title={t('title')}
			headerActions={
				<>
					<CoinChip coins={coins} onPress={() => navigation.navigate('Store')} />
					<OwnAskMenu askId={id} />
				</>
			}
			footer={
				!hidden && (
					<Button
						label={t('share')}
						icon="share-variant-outline"
						variant="secondary"
						onPress={() => navigation.navigate('ShareCard', { kind: 'ask', text, color, shareUrl })}
					/>
				)
			}
		>
			<AnswerList ask={detail.ask} query={answersQuery} onRefresh={askQuery.refetch} />
		</Screen>
	);
}

interface AnswerListProps {
	ask: OwnAsk;
	query: PagedQuery<Answer>;
	onRefresh(): unknown;
}

function AnswerList({ ask, query, onRefresh }: AnswerListProps): ReactElement {
	const { t } = useTranslation('ask');
	const [refusedPrice, setRefusedPrice] = useState<number | null>(null);
	useMarkShownAnswersRead(ask.id, getItems(query.data));

	return (
		<>
			<PagedList
				query={query}
				onRefresh={onRefresh}
				getItemKey={({ id }) => id}
				renderItem={(answer) => (
					<AnswerCard
						key={answer.id}
						answer={answer}
						canMuteSender={ask.audience === 'all'}
						onNotEnoughCoins={setRefusedPrice}
					/>
				)}
				header={
					<>
						<OwnAskCard ask={ask} />
						{ask.answerCount > 0 && (
							<SectionHeader title={t('own.answerCount', { count: ask.answerCount })} />
						)}
					</>
				}
				skeleton={<SkeletonCards />}
				empty={
					<EmptyState
						emoji="📬"
						color={ask.color}
						title={t('own.noAnswers')}
						message={t('answers.emptyMessage')}
					/>
				}
			/>
			<NotEnoughCoinsSheet price={refusedPrice} onClose={() => setRefusedPrice(null)} />
		</>
	);
}

function useMarkShownAnswersRead(askId: string, answers: Answer[]): void {
	const isOnline = useIsOnline();
	const { mutate: markRead } = useMarkAnswersRead(askId);
	const lastUnreadVisibleAt = answers.find(({ isRead }) => !isRead)?.visibleAt;

	useEffect(() => {
		if (isOnline && lastUnreadVisibleAt) {
			markRead(lastUnreadVisibleAt);
		}
	}, [isOnline, lastUnreadVisibleAt, markRead]);
}
