import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useMe } from '../api/account';
import { Button } from '../components/Button';
import { FocusedStatusBar } from '../components/FocusedStatusBar';
import { GradientFill } from '../components/GradientFill';
import { HallnoteMark } from '../components/HallnoteMark';
import { HeaderlessScreen } from '../components/HeaderlessScreen';
import { QueryFallback } from '../components/QueryFallback';
import { useSignOut } from '../hooks/useSignOut';
import { spacing, useAppTheme } from '../theme';

/** Shown while a session exists but its account is neither cached nor loaded. */
export function AccountLoadingScreen(): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const signOut = useSignOut();
	const query = useMe();

	if (query.isError || query.isPaused) {
		return (
			<HeaderlessScreen>
				<QueryFallback query={query} skeleton={<View />} />
				<Button label={t('signOut')} variant="text" onPress={signOut} />
			</HeaderlessScreen>
		);
	}
	return (
		<View style={styles.screen}>
			<FocusedStatusBar isOnDarkSurface />
			<GradientFill color="blue" />
			<HallnoteMark size={88} />
			<ActivityIndicator aria-label={t('loading')} color={colors.onPrimary} />
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
});
