import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function EmergencyNotice(): ReactElement {
	const { t } = useTranslation('safety', { keyPrefix: 'emergency' });
	return (
		<Notice tone="warning" icon="phone-alert-outline" title={t('title')} message={t('message')} />
	);
}
