import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InboxSummary } from '../../api/inbox';
import { AppText } from '../../components/AppText';
import { Emoji } from '../../components/Emoji';
import { GradientCard } from '../../components/GradientCard';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useQuestionText } from '../../hooks/useQuestionText';
import { radii, spacing } from '../../theme';

const CARD_HEIGHT = 106;

export function WeekSummaryCard({ summary }: { summary: InboxSummary }): ReactElement {
	const { t } = useTranslation('inbox', { keyPrefix: 'summary' });
	const isSmallScreen = useIsSmallScreen();
	const getQuestionText = useQuestionText();

	return (
		<GradientCard color="rose" style={styles.card}>
			<View accessible style={styles.texts}>
				<AppText variant="smallStrong" color="onPrimary">
					{t('period')}
				</AppText>
				<AppText variant={isSmallScreen ? 'title' : 'headline'} color="onPrimary">
					{t('voteCount', { count: summary.voteCount })}
				</AppText>
				<AppText variant="small" color="onPrimary">
					{summary.topQuestion
						? t('topQuestion', { question: getQuestionText(summary.topQuestion) })
						: t('withoutTopQuestion')}
				</AppText>
			</View>
			<Emoji emoji="💌" size={44} />
		</GradientCard>
	);
}

export function WeekSummarySkeleton(): ReactElement {
	return (
		<Skeleton>
			<SkeletonBlock height={CARD_HEIGHT} radius={radii.xl} />
		</Skeleton>
	);
}

const styles = StyleSheet.create({
	card: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.sm,
		minHeight: CARD_HEIGHT,
		paddingHorizontal: 20,
	},
	texts: { flex: 1 },
});
