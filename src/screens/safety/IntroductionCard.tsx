import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Emoji } from '../../components/Emoji';
import { GradientCard } from '../../components/GradientCard';
import { type CardColor, spacing } from '../../theme';

interface IntroductionCardProps {
	color: CardColor;
	emoji: string;
	title: string;
	message: string;
}

export function IntroductionCard({
	color,
	emoji,
	title,
	message,
}: IntroductionCardProps): ReactElement {
	return (
		<GradientCard color={color} style={styles.card}>
			<Emoji emoji={emoji} size={40} />
			<AppText role="heading" variant="title" color="onPrimary">
				{title}
			</AppText>
			<AppText color="onPrimary">{message}</AppText>
		</GradientCard>
	);
}

const styles = StyleSheet.create({
	card: { alignItems: 'flex-start', gap: spacing.xs, padding: 20 },
});
