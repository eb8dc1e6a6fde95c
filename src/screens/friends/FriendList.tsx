import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Schoolmate, useFriends } from '../../api/friends';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { RelationshipButton } from '../../components/RelationshipButton';
import { SchoolmateRow } from '../../components/SchoolmateRow';
import { SkeletonRows } from '../../components/Skeleton';
import { StudentMenuButton } from './StudentMenuButton';

interface FriendListProps {
	onSelect(student: Schoolmate): void;
	onFindFriends(): void;
}

export function FriendList({ onSelect, onFindFriends }: FriendListProps): ReactElement {
	const { t } = useTranslation('friends');
	const friends = useFriends();

	return (
		<PagedList
			query={friends}
			layout="grouped"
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
