import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Schoolmate, useFriendRequests } from '../../api/friends';
import { getItems, type PagedQuery } from '../../api/pagination';
import { Button } from '../../components/Button';
import { FieldGroup } from '../../components/FieldGroup';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { SchoolmateRow } from '../../components/SchoolmateRow';
import { SkeletonRows } from '../../components/Skeleton';
import { InviteEmptyState } from './InviteEmptyState';
import { ReceivedRequestCard } from './ReceivedRequestCard';

interface RequestListProps {
	onSelect(student: Schoolmate): void;
}

export function RequestList({ onSelect }: RequestListProps): ReactElement {
	const { t } = useTranslation('friends');
	const receivedRequests = useFriendRequests('received');
	const sentRequests = useFriendRequests('sent');

	return (
		<PagedList
			query={receivedRequests}
			getItemKey={({ id }) => id}
			getSectionTitle={() => t('requests.received')}
			renderItem={(student) => (
				<ReceivedRequestCard key={student.id} student={student} onSelect={onSelect} />
			)}
			skeleton={<SkeletonRows count={3} leading="avatar" />}
			empty={
				<InviteEmptyState
					emoji="📬"
					title={t('requests.emptyTitle')}
					message={t('requests.emptyMessage')}
				/>
			}
			footer={receivedRequests.data && <SentRequests query={sentRequests} onSelect={onSelect} />}
			onRefresh={() => sentRequests.refetch()}
		/>
	);
}

interface SentRequestsProps extends RequestListProps {
	query: PagedQuery<Schoolmate>;
}

function SentRequests({ query, onSelect }: SentRequestsProps): ReactElement {
	const { t } = useTranslation(['friends', 'common']);
	const students = getItems(query.data);

	return (
		<>
			{students.length > 0 && (
				<FieldGroup title={t('requests.sent')}>
					{students.map((student) => (
						<SchoolmateRow key={student.id} student={student} onSelect={onSelect} />
					))}
					{query.hasNextPage && (
						<Button
							label={t('requests.showMore')}
							variant="text"
							onPress={() => query.fetchNextPage()}
						/>
					)}
				</FieldGroup>
			)}
			{query.isError && (
				<Notice
					tone="error"
					message={t('requests.sentLoadError')}
					action={<Button label={t('common:retry')} size="small" onPress={() => query.refetch()} />}
				/>
			)}
		</>
	);
}
