import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Me } from '../../api/account';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { GradientCard } from '../../components/GradientCard';
import { IconTile } from '../../components/IconTile';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { spacing } from '../../theme';
import { getTextLength } from '../../utils/graphemes';

/** The number of Hangul syllables that fit on one line in the `title` variant. */
const MAX_TITLE_LENGTH = 9;

/** The header of Settings, for a student or for a moderator, who has no nickname. */
export function ProfileCard({ user }: { user: Me }): ReactElement {
	const { t } = useTranslation(['settings', 'onboarding']);
	const navigation = useAppNavigation();
	const isSmallScreen = useIsSmallScreen();
	const { nickname, avatarUrl, school, grade, classNo } = user;
	const avatarSize = isSmallScreen ? 56 : 72;
	const isNameCompact = isSmallScreen || getTextLength(nickname ?? '') > MAX_TITLE_LENGTH;

	return (
		<GradientCard color={user.isPrime ? 'prime' : 'blue'} style={styles.card}>
			<View style={styles.identity}>
				{nickname === null ? (
					<IconTile icon="shield-check-outline" size={avatarSize} />
				) : (
					<Avatar nickname={nickname} avatarUrl={avatarUrl} size={avatarSize} />
				)}
				<View accessible style={styles.texts}>
					<AppText variant={isNameCompact ? 'heading' : 'title'} color="onPrimary">
						{nickname ?? t('moderator')}
					</AppText>
					<AppText variant="smallStrong" color="onPrimary">
						{school?.name}
					</AppText>
					{grade !== null && (
						<AppText variant="small" color="onPrimary">
							{t('onboarding:status.gradeAndClass', { grade, classNo })}
						</AppText>
					)}
				</View>
			</View>
			{nickname !== null && (
				<Button
					variant="paper"
					size="medium"
					icon="pencil-outline"
					label={t('editProfile.title')}
					onPress={() => navigation.navigate('EditProfile')}
				/>
			)}
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.lg, padding: 20 },
	identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
	texts: { flex: 1 },
});
