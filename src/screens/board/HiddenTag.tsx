import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';

export function HiddenTag(): ReactElement {
	const { t } = useTranslation('board');
	return <Tag label={t('hidden')} tone="warning" icon="eye-off-outline" />;
}
