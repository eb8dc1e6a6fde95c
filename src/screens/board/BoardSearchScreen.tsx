import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePostSearch } from '../../api/posts';
import { TEXT_LIMITS } from '../../api/textLimits';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { ListControls } from '../../components/ListControls';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from '../../components/SearchField';
import { SkeletonCards } from '../../components/Skeleton';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getTextLength } from '../../utils/graphemes';
import { PostCard } from './PostCard';

export function BoardSearchScreen(): ReactElement {
	const { t } = useTranslation('board', { keyPrefix: 'search' });
	const [inputText, setInputText] = useState('');
	const searchText = useDebouncedValue(inputText.trim());
	const isTooLong = getTextLength(searchText) > TEXT_LIMITS.searchQuery.max;

	return (
		<Screen title={t('title')}>
			<ListControls>
				<SearchField autoFocus label={t('label')} value={inputText} onChangeText={setInputText} />
				{isTooLong && <FieldError message={t('tooLong', TEXT_LIMITS.searchQuery)} />}
			</ListControls>
			{searchText && !isTooLong ? (
				<SearchResults searchText={searchText} />
			) : (
				<ScrollContent>
					<EmptyState
						emoji="🔍"
						color="blue"
						title={t('promptTitle')}
						message={t('promptMessage')}
					/>
				</ScrollContent>
			)}
		</Screen>
	);
}

function SearchResults({ searchText }: { searchText: string }): ReactElement {
	const { t } = useTranslation('board', { keyPrefix: 'search' });
	const query = usePostSearch(searchText);

	return (
		<PagedList
			query={query}
			renderItem={(post) => <PostCard post={post} />}
			getItemKey={(post) => post.id}
			skeleton={<SkeletonCards />}
			empty={
				<EmptyState emoji="🤔" color="teal" title={t('emptyTitle')} message={t('emptyMessage')} />
			}
		/>
	);
}
