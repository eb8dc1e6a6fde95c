import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldGroup } from '../../components/FieldGroup';
import { NavigationRow } from '../../components/NavigationRow';
import { PickerRow } from '../../components/PickerRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToast } from '../../hooks/useToast';
import { usePreferences } from '../../providers/PreferencesProvider';

/** Each name is in its own language, so that a reader finds it under any setting. */
const LANGUAGE_OPTIONS = [
	{ value: 'en', label: 'English' },
	{ value: 'ko', label: '한국어' },
] as const;

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferencesGroup({
	hasNotifications,
}: {
	hasNotifications: boolean;
}): ReactElement {
	const { t } = useTranslation(['settings', 'common']);
	const navigation = useAppNavigation();
	const { showErrorToast } = useToast();
	const { language, appearance, updatePreferences } = usePreferences();

	return (
		<FieldGroup title={t('preferences.title')}>
			{hasNotifications && (
				<NavigationRow
					icon="bell-outline"
					title={t('common:header.notifications')}
					onPress={() => navigation.navigate('NotificationSettings')}
				/>
			)}
			<PickerRow<typeof language>
				icon="translate"
				title={t('preferences.language')}
				options={[{ value: 'system', label: t('preferences.system') }, ...LANGUAGE_OPTIONS]}
				value={language}
				onChange={(value) => updatePreferences({ language: value }).catch(showErrorToast)}
			/>
			<PickerRow
				icon="theme-light-dark"
				title={t('preferences.appearance')}
				options={APPEARANCES.map((value) => ({ value, label: t(`preferences.${value}`) }))}
				value={appearance}
				onChange={(value) => updatePreferences({ appearance: value }).catch(showErrorToast)}
			/>
		</FieldGroup>
	);
}
