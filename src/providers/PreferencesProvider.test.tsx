import { screen } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';
import { renderInApp } from '../../test/renderApp';
import { Button } from '../components/Button';
import { usePreferences } from './PreferencesProvider';

function KoreanButton() {
	const { t } = useTranslation();
	const { updatePreferences } = usePreferences();
	return <Button label={t('save')} onPress={() => updatePreferences({ language: 'ko' })} />;
}

test('a chosen language applies at once', async () => {
	const { user } = await renderInApp(<KoreanButton />);

	await user.press(screen.getByRole('button', { name: 'Save' }));

	expect(await screen.findByRole('button', { name: '저장' })).toBeOnTheScreen();
});

test('a chosen language remains after a restart', async () => {
	const { user, restartApp } = await renderInApp(<KoreanButton />);
	await user.press(screen.getByRole('button', { name: 'Save' }));

	await restartApp();

	expect(screen.getByRole('button', { name: '저장' })).toBeOnTheScreen();
});
