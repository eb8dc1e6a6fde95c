import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type School, useSchoolSearch } from '../../api/schools';
import { EmptyState } from '../../components/EmptyState';
import { FieldGroup } from '../../components/FieldGroup';
import { NavigationRow } from '../../components/NavigationRow';
import { QueryView } from '../../components/QueryView';
import { SkeletonRows } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface SchoolResultsProps {
	query: string;
	onSelect(school: School): void;
}

export function SchoolResults({ query, onSelect }: SchoolResultsProps): ReactElement {
	const { t } = useTranslation('onboarding');
	const navigation = useAppNavigation();
	const search = useSchoolSearch(query);

	return (
		<QueryView query={search} skeleton={<SkeletonRows count={4} leading="tile" />}>
			{({ items: schools, hasMore }) =>
				schools.length === 0 ? (
					<EmptyState
						emoji="🔍"
						color="teal"
						title={t('search.empty.title')}
						message={t('search.empty.message')}
						action={{
							label: t('search.empty.action'),
							variant: 'secondary',
							onPress: () => navigation.navigate('Help'),
						}}
					/>
				) : (
					<FieldGroup footnote={hasMore ? t('search.hasMore') : undefined}>
						{schools.map((school) => (
							<NavigationRow
								key={school.id}
								icon="school-outline"
								title={school.name}
								subtitle={school.address}
								onPress={() => onSelect(school)}
							/>
						))}
					</FieldGroup>
				)
			}
		</QueryView>
	);
}
