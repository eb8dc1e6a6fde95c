import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/errors';
import type { Post } from '../../api/posts';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { SkeletonCards } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface PostFallbackProps {
	title: string;
	query: UseQueryResult<Post>;
}

/** The screen for a post that is loading, failed to load or is gone. */
export function PostFallback({ title, query }: PostFallbackProps): ReactElement {
	const { t } = useTranslation(['board', 'common']);
	const navigation = useAppNavigation();

	return (
		<FormScreen title={title}>
			{hasErrorCode(query.error, 'not_found') ? (
				<EmptyState
					emoji="🍃"
					color="teal"
					title={t('post.unavailableTitle')}
					message={t('post.unavailableMessage')}
					action={{ label: t('common:close'), onPress: () => navigation.goBack() }}
				/>
			) : (
				<QueryFallback query={query} skeleton={<SkeletonCards count={2} />} />
			)}
		</FormScreen>
	);
}
