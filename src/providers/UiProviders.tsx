import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n, selectLanguage } from '../i18n';
import { OverlayProvider } from './OverlayProvider';
import { usePreferences } from './PreferencesProvider';
import { useServices } from './ServicesProvider';
import { ThemeProvider } from './ThemeProvider';

/** Language, theme, toast and dialog: what every component may rely on. */
export function UiProviders({ children }: PropsWithChildren): ReactElement {
	const { locale } = useServices();
	const { language, appearance } = usePreferences();
	const i18n = useMemo(
		() => createI18n(language === 'system' ? selectLanguage(locale.getLanguageTags()) : language),
		[language, locale],
	);

	return (
		<I18nextProvider i18n={i18n}>
			<ThemeProvider appearance={appearance}>
				<OverlayProvider>{children}</OverlayProvider>
			</ThemeProvider>
		</I18nextProvider>
	);
}
