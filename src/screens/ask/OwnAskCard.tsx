import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OwnAsk } from '../../api/asks';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconLabel } from '../../components/IconLabel';
import { radii, spacing, useAppTheme } from '../../theme';
import { AskCard } from './AskCard';

export const AUDIENCE_ICONS = {
	all: 'account-group-outline',
	selected: 'account-check-outline',
} as const;

interface OwnAskCardProps {
	ask: OwnAsk;
	/** Opens the answers. The card then shows how many there are. */
	onPress?(): void;
}

export function OwnAskCard({ ask, onPress }: OwnAskCardProps): ReactElement {
	const { t } = useTranslation('ask');
	const caption = (
		<IconLabel
			icon={ask.hidden ? 'eye-off-outline' : AUDIENCE_ICONS[ask.audience]}
			label={t(ask.hidden ? 'own.hidden' : `audience.${ask.audience}`)}
			variant="smallStrong"
			color="onPrimary"
		/>
	);

	return (
		<AskCard ask={ask} caption={caption} onPress={onPress}>
			{onPress && <AnswerCounts ask={ask} />}
		</AskCard>
	);
}

function AnswerCounts({ ask }: { ask: OwnAsk }): ReactElement {
	const { t } = useTranslation('ask', { keyPrefix: 'own' });
	const { colors } = useAppTheme();
	const { answerCount, unreadAnswerCount } = ask;

	return (
		<View style={[styles.counts, { backgroundColor: colors.darkOverlay }]}>
			<Icon name="message-text-outline" size={20} color="onPrimary" />
			<AppText variant="bodyStrong" color="onPrimary" style={styles.answerCount}>
				{answerCount === 0 ? t('noAnswers') : t('answerCount', { count: answerCount })}
			</AppText>
			{unreadAnswerCount > 0 && (
				<View style={[styles.unreadCount, { backgroundColor: colors.coin }]}>
					<AppText variant="captionStrong" color="onCoin">
						{t('unreadCount', { unreadAnswerCount })}
					</AppText>
				</View>
			)}
			<Icon name="chevron-right" size={20} color="onPrimary" />
		</View>
	);
}

const styles = StyleSheet.create({
	counts: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.sm,
		minHeight: 44,
		paddingLeft: spacing.lg,
		paddingRight: spacing.md,
		borderRadius: radii.pill,
	},
	answerCount: { flex: 1 },
	unreadCount: { paddingVertical: 3, paddingHorizontal: spacing.sm, borderRadius: radii.pill },
});
