import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

interface QueryFallbackProps {
	query: Pick<UseQueryResult<unknown, unknown>, 'error' | 'isError' | 'refetch'>;
	skeleton: ReactElement;
	errorState?: ReactElement;
}

/** What a query without data shows: the offline state, its error, or the skeleton. */
export function QueryFallback({ query, skeleton, errorState }: QueryFallbackProps): ReactElement {
	const { t } = useTranslation();
	const isOnline = useIsOnline();

	if (!isOnline) {
		return (
			<EmptyState
				emoji="📡"
				color="teal"
				title={t('offline.stateTitle')}
				message={t('offline.stateMessage')}
			/>
		);
	}
	if (!query.isError) {
		return skeleton;
	}
	return errorState ?? <ErrorState error={query.error} onRetry={() => query.refetch()} />;
}
