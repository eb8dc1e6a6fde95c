import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedStudents } from '../../api/blocks';
import { getItems } from '../../api/pagination';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { PersonRow } from '../../components/PersonRow';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { useUnblockStudent } from '../../hooks/useBlockStudent';

export function BlockedUsersScreen(): ReactElement {
	const { t } = useTranslation(['safety', 'friends']);
	const blockedStudents = useBlockedStudents();
	const unblockStudent = useUnblockStudent();
	const hasBlocks = getItems(blockedStudents.data).length > 0;

	return (
		<Screen title={t('blocked.title')}>
			<PagedList
				query={blockedStudents}
				layout="grouped"
				getItemKey={({ id }) => id}
				renderItem={(student) => (
					<PersonRow
						person={student}
						actions={
							<Button
								key={student.id}
								label={t('friends:actions.unblock')}
								aria-label={t('blocked.unblockLabel', { nickname: student.nickname })}
								variant="neutral"
								size="small"
								onPress={() => unblockStudent(student)}
							/>
						}
					/>
				)}
				skeleton={<SkeletonRows count={3} leading="avatar" />}
				empty={
					<EmptyState
						emoji="🛡️"
						color="teal"
						title={t('blocked.emptyTitle')}
						message={t('blocked.emptyMessage')}
					/>
				}
				footer={
					hasBlocks && (
						<Notice
							icon="shield-check-outline"
							title={t('blocked.anonymousTitle')}
							message={t('blocked.anonymousMessage')}
						/>
					)
				}
			/>
		</Screen>
	);
}
