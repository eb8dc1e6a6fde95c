import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schoolmate } from '../api/friends';
import { PersonRow } from './PersonRow';
import { RelationshipButton } from './RelationshipButton';

interface SchoolmateRowProps {
	student: Schoolmate & { isClassmate?: boolean };
	/** Defaults to the student's `RelationshipButton`. */
	actions?: ReactNode;
	onSelect?(student: Schoolmate): void;
}

export function SchoolmateRow({
	student,
	actions = <RelationshipButton key={student.id} student={student} />,
	onSelect,
}: SchoolmateRowProps): ReactElement {
	const { t } = useTranslation('friends');
	const count = student.mutualFriendCount;
	const mutualFriendsText = count > 0 ? t('mutualFriends', { count }) : undefined;

	return (
		<PersonRow
			person={student}
			subtitle={student.isClassmate ? t('inYourClass') : mutualFriendsText}
			actions={actions}
			onPress={onSelect && (() => onSelect(student))}
		/>
	);
}
