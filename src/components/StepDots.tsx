import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../theme';

export interface StepDotsProps {
	/** One-based. */
	current: number;
	count: number;
}

export function StepDots({ current, count }: StepDotsProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();

	return (
		<View
			accessible
			role="img"
			aria-label={t('step', { step: current, stepCount: count })}
			style={styles.dots}
		>
			{Array.from({ length: count }, (_, index) => (
				<View
					key={index}
					style={[
						styles.dot,
						index + 1 === current && styles.currentDot,
						{ backgroundColor: index < current ? colors.primary : colors.controlTrack },
					]}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
	dot: { width: 8, height: 8, borderRadius: radii.pill },
	currentDot: { width: 24 },
});
