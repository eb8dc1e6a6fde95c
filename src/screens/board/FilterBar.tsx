import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PostFilter } from '../../api/posts';
import { Chip } from '../../components/Chip';
import { IconLabel } from '../../components/IconLabel';
import { PressableScale } from '../../components/PressableScale';
import { getHitSlop, radii, spacing, useAppTheme } from '../../theme';
import { POST_CATEGORIES } from './categories';
import { useBoardPermissions } from './useBoardPermissions';

interface FilterBarProps {
	filter: PostFilter;
	onChange(filter: PostFilter): void;
	onSearch(): void;
}

const SCHOOL_FILTERS: PostFilter[] = ['all', ...POST_CATEGORIES];
const SEARCH_BUTTON_HEIGHT = 36;

export function FilterBar({ filter, onChange, onSearch }: FilterBarProps): ReactElement {
	const { t } = useTranslation('board');
	const { colors } = useAppTheme();
	const { isStudent } = useBoardPermissions();

	return (
		<>
			<View style={styles.row}>
				<PressableScale
					aria-label={t('search.label')}
					hitSlop={getHitSlop(SEARCH_BUTTON_HEIGHT)}
					onPress={onSearch}
					style={[styles.search, { backgroundColor: colors.card, borderColor: colors.border }]}
				>
					<IconLabel icon="magnify" label={t('search.label')} />
				</PressableScale>
				{isStudent && (
					<Chip
						icon="account-outline"
						label={t('filters.mine')}
						isSelected={filter === 'mine'}
						onPress={() => onChange('mine')}
					/>
				)}
			</View>
			<View style={styles.row}>
				{SCHOOL_FILTERS.map((option) => (
					<Chip
						key={option}
						label={t(`filters.${option}`)}
						isSelected={option === filter}
						onPress={() => onChange(option)}
					/>
				))}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
	search: {
		flexGrow: 1,
		justifyContent: 'center',
		minHeight: SEARCH_BUTTON_HEIGHT,
		paddingHorizontal: spacing.md,
		borderWidth: 1,
		borderRadius: radii.pill,
	},
});
