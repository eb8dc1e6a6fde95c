import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { HeaderlessScreen } from './HeaderlessScreen';

interface StartupErrorProps {
	onRetry: () => Promise<void>;
}

export function StartupError({ onRetry }: StartupErrorProps): ReactElement {
	const { t } = useTranslation(['errors', 'common']);

	return (
		<HeaderlessScreen>
			<EmptyState
				emoji="🙈"
				color="orange"
				title={t('startup.title')}
				message={t('startup.message')}
				action={{ label: t('common:retry'), icon: 'refresh', onPress: onRetry }}
			/>
		</HeaderlessScreen>
	);
}
