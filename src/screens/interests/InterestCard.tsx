import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Emoji } from '../../components/Emoji';
import { GradientCard } from '../../components/GradientCard';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

interface InterestCardProps {
	gradeHint: number | null;
	/** Absent in the sender's preview. */
	visibleAt?: string;
}

export function InterestCard({ gradeHint, visibleAt }: InterestCardProps): ReactElement {
	const { t } = useTranslation('interests');
	const { formatRelativeTime } = useFormatters();
	const hint = gradeHint === null ? t('card.gradeHidden') : t('card.grade', { grade: gradeHint });

	return (
		<GradientCard color="rose" style={styles.card}>
			<Emoji emoji="💌" size={36} />
			<View accessible style={styles.texts}>
				<AppText variant="bodyStrong" color="onPrimary">
					{t('card.title')}
				</AppText>
				<AppText variant="small" color="onPrimary">
					{visibleAt ? `${hint} · ${formatRelativeTime(visibleAt)}` : hint}
				</AppText>
			</View>
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
	texts: { flex: 1 },
});
