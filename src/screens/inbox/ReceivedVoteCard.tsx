import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReceivedVote } from '../../api/inbox';
import { AppText } from '../../components/AppText';
import { Emoji } from '../../components/Emoji';
import { GradientCard } from '../../components/GradientCard';
import { IconLabel } from '../../components/IconLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useQuestionText } from '../../hooks/useQuestionText';
import { radii, spacing, useAppTheme } from '../../theme';
import { genderIcons } from './genderIcons';

export function ReceivedVoteCard({ vote }: { vote: ReceivedVote }): ReactElement {
	const { t } = useTranslation('inbox');
	const { colors } = useAppTheme();
	const { formatRelativeTime } = useFormatters();
	const isSmallScreen = useIsSmallScreen();
	const getQuestionText = useQuestionText();

	return (
		<GradientCard color={vote.question.color} style={styles.card}>
			<Emoji emoji={vote.question.emoji} size={isSmallScreen ? 44 : 68} />
			<AppText
				role="heading"
				variant={isSmallScreen ? 'title' : 'headline'}
				color="onPrimary"
				align="center"
			>
				{getQuestionText(vote.question)}
			</AppText>
			<View style={[styles.voter, { backgroundColor: colors.darkOverlay }]}>
				<IconLabel
					icon={genderIcons[vote.voterGender]}
					label={`${t(`vote.pickedBy.${vote.voterGender}`)} · ${formatRelativeTime(vote.visibleAt)}`}
					variant="smallStrong"
					color="onPrimary"
				/>
			</View>
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
	voter: {
		maxWidth: '100%',
		marginTop: spacing.sm,
		paddingVertical: spacing.sm,
		paddingHorizontal: 14,
		borderRadius: radii.pill,
	},
});
