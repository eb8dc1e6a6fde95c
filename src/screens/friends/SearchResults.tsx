import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Schoolmate, useStudentSearch } from '../../api/friends';
import { PagedList } from '../../components/PagedList';
import { SchoolmateRow } from '../../components/SchoolmateRow';
import { SkeletonRows } from '../../components/Skeleton';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { InviteEmptyState } from './InviteEmptyState';

interface SearchResultsProps {
	searchText: string;
	onSelect(student: Schoolmate): void;
}

export function SearchResults({ searchText, onSelect }: SearchResultsProps): ReactElement {
	const { t } = useTranslation('friends');
	const results = useStudentSearch(useDebouncedValue(searchText));

	return (
		<PagedList
			query={results}
			layout="grouped"
			getItemKey={({ id }) => id}
			renderItem={(student) => <SchoolmateRow student={student} onSelect={onSelect} />}
			skeleton={<SkeletonRows count={4} leading="avatar" />}
			empty={
				<InviteEmptyState
					emoji="🔍"
					title={t('search.emptyTitle')}
					message={t('search.emptyMessage')}
				/>
			}
		/>
	);
}
