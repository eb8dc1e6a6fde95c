import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
	error: unknown;
	onRetry(): unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
	const { t } = useTranslation();
	const getErrorMessage = useErrorMessage();

	return (
		<EmptyState
			emoji="🙈"
			color="orange"
			title={t('loadError.title')}
			message={getErrorMessage(error)}
			action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
		/>
	);
}
