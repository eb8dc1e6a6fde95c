import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FriendSuggestions } from '../../components/FriendSuggestions';
import { Headline } from '../../components/Headline';
import { Icon } from '../../components/Icon';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useShareInvite } from '../../hooks/useShareInvite';
import { radii, spacing, useAppTheme } from '../../theme';

interface NeedsFriendsViewProps {
	shortage: Schemas['FriendShortage'];
	onRefresh(): Promise<unknown>;
}

const AVATAR_SIZE = 56;

export function NeedsFriendsView({
	shortage: { friends, requiredFriendCount },
	onRefresh,
}: NeedsFriendsViewProps): ReactElement {
	const { t } = useTranslation('vote', { keyPrefix: 'needsFriends' });
	const { colors } = useAppTheme();
	const navigation = useAppNavigation();
	const shareInvite = useShareInvite();
	const missingCount = requiredFriendCount - friends.length;

	return (
		<ScrollContent onRefresh={onRefresh}>
			<Card style={styles.card}>
				<View style={styles.avatars}>
					{friends.map(({ id, nickname, avatarUrl }) => (
						<Avatar key={id} nickname={nickname} avatarUrl={avatarUrl} size={AVATAR_SIZE} />
					))}
					{Array.from({ length: missingCount }, (_, index) => (
						<View key={index} style={[styles.missingFriend, { borderColor: colors.accentText }]}>
							<Icon name="plus" size={28} color="accentText" />
						</View>
					))}
				</View>
				<Headline
					title={t(friends.length === 0 ? 'titleWithoutFriends' : 'title', { count: missingCount })}
					message={t('message', { count: requiredFriendCount })}
				/>
				<Button
					label={t('addFriends')}
					onPress={() => navigation.navigate('Friends', { section: 'discover' })}
				/>
				<Button
					label={t('shareInvite')}
					icon="share-variant-outline"
					variant="secondary"
					onPress={shareInvite}
				/>
			</Card>
			<FriendSuggestions maxCount={5} />
		</ScrollContent>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.sm },
	avatars: {
		flexDirection: 'row',
		justifyContent: 'center',
		gap: spacing.sm,
		paddingVertical: spacing.md,
	},
	missingFriend: {
		alignItems: 'center',
		justifyContent: 'center',
		width: AVATAR_SIZE,
		height: AVATAR_SIZE,
		borderWidth: 2,
		borderStyle: 'dashed',
		borderRadius: radii.pill,
	},
});
