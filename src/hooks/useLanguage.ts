import { useTranslation } from 'react-i18next';
import type { Language } from '../i18n';

/** The language that the interface is displayed in. */
export function useLanguage(): Language {
	return useTranslation().i18n.language as Language;
}
