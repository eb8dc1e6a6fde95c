import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceivedInterests } from '../../api/interests';
import { getItems } from '../../api/pagination';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { radii } from '../../theme';
import { InterestCard } from './InterestCard';

export function InterestsScreen({ navigation }: ScreenProps<'Interests'>): ReactElement {
	const { t } = useTranslation(['interests', 'friends']);
	const query = useReceivedInterests();
	const hasInterests = getItems(query.data).length > 0;

	return (
		<Screen title={t('title')}>
			<PagedList
				query={query}
				header={hasInterests && <Notice icon="incognito" message={t('explanation')} />}
				getItemKey={({ id }) => id}
				renderItem={(interest) => <InterestCard {...interest} />}
				skeleton={
					<Skeleton>
						{[0, 1, 2].map((index) => (
							<SkeletonBlock key={index} height={76} radius={radii.xl} />
						))}
					</Skeleton>
				}
				empty={
					<EmptyState
						emoji="💌"
						color="rose"
						title={t('emptyTitle')}
						message={t('emptyMessage')}
						action={{
							label: t('friends:list.emptyAction'),
							onPress: () => navigation.popTo('Friends', { section: 'discover' }),
						}}
					/>
				}
			/>
		</Screen>
	);
}
