import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Schoolmate, useFriends } from '../../api/friends';
import { useReceivedInterests } from '../../api/interests';
import { getItems } from '../../api/pagination';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { RelationshipButton } from '../../components/RelationshipButton';
import { SchoolmateRow } from '../../components/SchoolmateRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { RecentInterests } from '../interests/RecentInterests';
import { StudentMenuButton } from './StudentMenuButton';

interface FriendListProps {
	onSelect(student: Schoolmate): void;
	onFindFriends(): void;
}

export function FriendList({ onSelect, onFindFriends }: FriendListProps): ReactElement {
	const { t } = useTranslation('friends');
	const friends = useFriends();
	const interestsQuery = useReceivedInterests();
	const interests = getItems(interestsQuery.data);

	return (
		<PagedList
			query={friends}
			layout="grouped"
			header={
				interests.length > 0 && (
					<>
						<RecentInterests interests={interests} />
						<SectionHeader title={t('sections.friends')} />
					</>
				)
			}
			onRefresh={interestsQuery.refetch}
			getItemKey={({ id }) => id}
			renderItem={(student) => (
				<SchoolmateRow
					student={student}
					onSelect={onSelect}
					actions={
						<>
							<RelationshipButton key={student.id} student={student} />
							<StudentMenuButton student={student} onSelect={onSelect} />
						</>
					}
				/>
			)}
			skeleton={<SkeletonRows count={8} leading="avatar" />}
			empty={
				<EmptyState
					emoji="👋"
					title={t('list.emptyTitle')}
					message={t('list.emptyMessage')}
					action={{ label: t('list.emptyAction'), onPress: onFindFriends }}
				/>
			}
		/>
	);
}
