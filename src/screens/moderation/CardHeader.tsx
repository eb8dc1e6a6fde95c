import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

interface CardHeaderProps {
	title: string;
	subtitle?: string;
	time: string;
	leading?: ReactNode;
}

export function CardHeader({ title, subtitle, time, leading }: CardHeaderProps): ReactElement {
	const { formatRelativeTime } = useFormatters();

	return (
		<View style={styles.header}>
			{leading}
			<View style={styles.fill}>
				<View style={styles.titleLine}>
					<AppText role="heading" variant="bodyStrong" style={styles.fill}>
						{title}
					</AppText>
					<AppText variant="caption" color="supportingText">
						{formatRelativeTime(time)}
					</AppText>
				</View>
				{!!subtitle && (
					<AppText variant="small" color="supportingText" numberOfLines={1}>
						{subtitle}
					</AppText>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
	titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
	fill: { flex: 1 },
});
