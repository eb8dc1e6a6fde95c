import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { useOpenTab } from '../../hooks/useOpenTab';

/** The server does not say whether an Ask is deleted or has another audience, so this covers both. */
export function UnavailableAsk(): ReactElement {
	const { t } = useTranslation('ask', { keyPrefix: 'unavailable' });
	const openTab = useOpenTab();

	return (
		<FormScreen backButton="close">
			<EmptyState
				emoji="🔒"
				color="violet"
				title={t('title')}
				message={t('message')}
				action={{ label: t('action'), onPress: () => openTab('AskTab') }}
			/>
		</FormScreen>
	);
}
