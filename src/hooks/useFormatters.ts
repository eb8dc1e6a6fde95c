import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useLanguage } from './useLanguage';

export function useFormatters(): Formatters {
	const { t } = useTranslation();
	const language = useLanguage();
	return useMemo(() => createFormatters(language, t), [language, t]);
}
