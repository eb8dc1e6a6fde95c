// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { ko } from './ko';

export const languages = ['en', 'ko'] as const;
export type Language = (typeof languages)[number];

declare module 'i18next' {
	interface CustomTypeOptions {
		defaultNS: 'common';
		resources: typeof en;
	}
}

export function createI18n(language: Language): i18n {
	const instance = createInstance();
	instance.init({
		lng: language,
		fallbackLng: 'en',
		defaultNS: 'common',
		resources: { en, ko },
		initAsync: false,
		// React Native renders strings as text, so HTML escaping would show entities.
		interpolation: { escapeValue: false },
	});
	return instance;
}

/** The first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: string[]): Language {
	const supportedLanguages = languageTags.flatMap((tag) =>
		languages.filter((language) => tag.split('-')[0] === language),
	);
	return supportedLanguages[0] ?? 'en';
}
