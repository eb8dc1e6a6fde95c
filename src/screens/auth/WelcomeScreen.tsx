import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { GradientFill } from '../../components/GradientFill';
import { HallnoteMark } from '../../components/HallnoteMark';
import { Notice } from '../../components/Notice';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectHasSessionExpired } from '../../store/sessionSlice';
import { spacing } from '../../theme';
import { PasskeySignInButton } from './PasskeySignInButton';
import { WelcomeNotes } from './WelcomeNotes';

/** Below this height in dp, the full layout would push the buttons off the screen. */
const FULL_LAYOUT_MIN_HEIGHT = 780;
const TWO_NOTES_MIN_HEIGHT = 620;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
	const { t } = useTranslation(['auth', 'common', 'errors']);
	const hasSessionExpired = useAppSelector(selectHasSessionExpired);
	const insets = useSafeAreaInsets();
	const isLargeText = useIsLargeText();
	const { height } = useSafeAreaFrame();
	const isCompact = height < FULL_LAYOUT_MIN_HEIGHT;
	const compactNoteCount = height < TWO_NOTES_MIN_HEIGHT ? 1 : 2;
	const noteCount = isCompact ? compactNoteCount : 3;

	return (
		<View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
			<GradientFill color="blue" />
			<FocusedStatusBar isOnDarkSurface />
			<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
				<View style={styles.brand}>
					<HallnoteMark size={34} />
					<AppText variant="title" color="onPrimary">
						{t('common:appName')}
					</AppText>
				</View>
				<WelcomeNotes noteCount={isLargeText ? 0 : noteCount} />
				<View style={styles.introduction}>
					<AppText role="heading" variant={isCompact ? 'headline' : 'display'} color="onPrimary">
						{t('welcome.title')}
					</AppText>
					{hasSessionExpired ? (
						<Notice isOnGradient icon="logout" message={t('errors:codes.unauthenticated')} />
					) : (
						<AppText color="onPrimary">{t('welcome.message')}</AppText>
					)}
				</View>
				<View style={styles.actions}>
					<Button
						variant="paper"
						icon="email-outline"
						label={t('welcome.continueWithEmail')}
						onPress={() => navigation.navigate('EmailSignIn')}
					/>
					<PasskeySignInButton />
				</View>
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	content: { flexGrow: 1, paddingVertical: spacing.lg, paddingHorizontal: spacing.xl },
	brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
	introduction: { gap: spacing.md },
	actions: { gap: spacing.md, marginTop: spacing.xl },
});
