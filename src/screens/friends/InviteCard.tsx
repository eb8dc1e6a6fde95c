import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Emoji } from '../../components/Emoji';
import { GradientCard } from '../../components/GradientCard';
import { useShareInvite } from '../../hooks/useShareInvite';
import { spacing } from '../../theme';

export function InviteCard(): ReactElement {
	const { t } = useTranslation('friends');
	const shareInvite = useShareInvite();

	return (
		<GradientCard color="blue" style={styles.card}>
			<View style={styles.introduction}>
				<View style={styles.texts}>
					<AppText role="heading" variant="title" color="onPrimary">
						{t('inviteCard.title')}
					</AppText>
					<AppText variant="small" color="onPrimary">
						{t('inviteCard.message')}
					</AppText>
				</View>
				<View style={styles.emoji}>
					<Emoji emoji="💌" size={52} />
				</View>
			</View>
			<Button
				label={t('inviteCard.action')}
				icon="share-variant-outline"
				variant="paper"
				size="medium"
				onPress={shareInvite}
			/>
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.lg },
	introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
	texts: { flex: 1, gap: spacing.xs },
	emoji: { transform: [{ rotate: '8deg' }] },
});
