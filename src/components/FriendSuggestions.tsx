import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Schoolmate, useFriendSuggestions } from '../api/friends';
import { FieldGroup } from './FieldGroup';
import { SchoolmateRow } from './SchoolmateRow';

interface FriendSuggestionsProps {
	maxCount?: number;
	onSelect?(student: Schoolmate): void;
}

/** A titled card of students to add. It draws nothing until there is someone to suggest. */
export function FriendSuggestions({
	maxCount,
	onSelect,
}: FriendSuggestionsProps): ReactElement | null {
	const { t } = useTranslation('friends');
	const suggestions = useFriendSuggestions().data?.items ?? [];

	if (suggestions.length === 0) {
		return null;
	}
	return (
		<FieldGroup title={t('suggestions.title')}>
			{suggestions.slice(0, maxCount).map((student) => (
				<SchoolmateRow key={student.id} student={student} onSelect={onSelect} />
			))}
		</FieldGroup>
	);
}
