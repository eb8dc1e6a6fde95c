import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Schoolmate, useFriendSuggestions } from '../../api/friends';
import { EmptyState } from '../../components/EmptyState';
import { FriendSuggestions } from '../../components/FriendSuggestions';
import { QueryView } from '../../components/QueryView';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonRows } from '../../components/Skeleton';
import { InviteCard } from './InviteCard';

interface DiscoverSectionProps {
	onSelect(student: Schoolmate): void;
}

export function DiscoverSection({ onSelect }: DiscoverSectionProps): ReactElement {
	const { t } = useTranslation('friends');
	const suggestions = useFriendSuggestions();

	return (
		<ScrollContent onRefresh={() => suggestions.refetch()}>
			<InviteCard />
			<QueryView query={suggestions} skeleton={<SkeletonRows count={5} leading="avatar" />}>
				{({ items }) =>
					items.length > 0 ? (
						<FriendSuggestions onSelect={onSelect} />
					) : (
						<EmptyState
							emoji="🌱"
							color="teal"
							title={t('suggestions.emptyTitle')}
							message={t('suggestions.emptyMessage')}
						/>
					)
				}
			</QueryView>
		</ScrollContent>
	);
}
