import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppTheme } from '../theme';
import { EmptyState } from './EmptyState';

interface StartupErrorProps {
	onRetry: () => Promise<void>;
}

export function StartupError({ onRetry }: StartupErrorProps): ReactElement {
	const { t } = useTranslation(['errors', 'common']);
	const { colors } = useAppTheme();

	return (
		<SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
			<ScrollView contentContainerStyle={styles.content}>
				<EmptyState
					emoji="🙈"
					color="orange"
					title={t('startup.title')}
					message={t('startup.message')}
					action={{ label: t('common:retry'), icon: 'refresh', onPress: onRetry }}
				/>
			</ScrollView>
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	content: { flexGrow: 1 },
});
