import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { PostFilter } from '../../api/posts';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme';
import { POST_CATEGORIES } from './categories';
import { useBoardPermissions } from './useBoardPermissions';

interface FilterBarProps {
	filter: PostFilter;
	onChange(filter: PostFilter): void;
	onSearch(): void;
}

const SCHOOL_FILTERS: PostFilter[] = ['all', ...POST_CATEGORIES];
const STUDENT_FILTERS: PostFilter[] = [...SCHOOL_FILTERS, 'mine'];

export function FilterBar({ filter, onChange, onSearch }: FilterBarProps): ReactElement {
	const { t } = useTranslation('board');
	const { isStudent } = useBoardPermissions();

	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			style={styles.bar}
			contentContainerStyle={styles.content}
		>
			<IconButton icon="magnify" variant="secondary" label={t('search.label')} onPress={onSearch} />
			{(isStudent ? STUDENT_FILTERS : SCHOOL_FILTERS).map((option) => (
				<Chip
					key={option}
					label={t(`filters.${option}`)}
					isSelected={option === filter}
					onPress={() => onChange(option)}
				/>
			))}
		</ScrollView>
	);
}

// A scroll view clips touches, so its padding makes room for the chips' hit slop.
const styles = StyleSheet.create({
	bar: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
	content: {
		alignItems: 'center',
		gap: spacing.sm,
		paddingHorizontal: spacing.lg,
		paddingVertical: spacing.sm,
	},
});
