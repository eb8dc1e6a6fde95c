import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS } from '../../api/textLimits';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { OnboardingScreen } from './OnboardingScreen';
import { SchoolResults } from './SchoolResults';

export function SchoolSearchScreen({ navigation }: ScreenProps<'SchoolSearch'>): ReactElement {
	const { t } = useTranslation('onboarding');
	const [text, setText] = useState('');
	const query = useDebouncedValue(text.trim());

	return (
		<OnboardingScreen step="school" heading={t('search.title')}>
			<SearchField
				label={t('search.label')}
				value={text}
				onChangeText={setText}
				maxLength={TEXT_LIMITS.searchQuery.max}
				autoFocus
			/>
			{query === '' ? (
				<EmptyState
					emoji="🏫"
					color="blue"
					title={t('search.intro.title')}
					message={t('search.intro.message')}
				/>
			) : (
				<SchoolResults
					query={query}
					onSelect={(school) => navigation.navigate('SchoolProof', { school })}
				/>
			)}
		</OnboardingScreen>
	);
}
