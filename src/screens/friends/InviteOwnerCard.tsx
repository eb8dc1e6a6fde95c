import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schoolmate } from '../../api/friends';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { GradientCard } from '../../components/GradientCard';
import { Tag } from '../../components/Tag';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { radii, spacing, useAppTheme } from '../../theme';

export function InviteOwnerCard({ owner }: { owner: Schoolmate }): ReactElement {
	const { t } = useTranslation('friends');
	const { colors } = useAppTheme();
	const nicknameVariant = useIsSmallScreen() ? 'heading' : 'headline';
	const { nickname, avatarUrl, relationship, mutualFriendCount } = owner;

	return (
		<GradientCard color="blue" style={styles.card}>
			<View style={[styles.avatarRing, { backgroundColor: colors.paper }]}>
				<Avatar nickname={nickname} avatarUrl={avatarUrl} size={96} />
			</View>
			<View style={styles.texts}>
				<AppText role="heading" variant={nicknameVariant} color="onPrimary" align="center">
					{nickname}
				</AppText>
				<AppText color="onPrimary" align="center">
					{t(`invite.status.${relationship}`)}
				</AppText>
			</View>
			{relationship !== 'self' && mutualFriendCount > 0 && (
				<Tag
					icon="account-multiple-outline"
					label={t('mutualFriends', { count: mutualFriendCount })}
				/>
			)}
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xxl },
	avatarRing: { padding: spacing.xs, borderRadius: radii.pill },
	texts: { alignSelf: 'stretch', gap: spacing.xs },
});
