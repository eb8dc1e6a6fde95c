import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone, tones, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
	label: string;
	tone?: Tone;
	icon?: IconName;
}

export function Tag({ label, tone = 'info', icon }: TagProps): ReactElement {
	const { colors } = useAppTheme();
	const { text, surface } = tones[tone];

	return (
		<View style={styles.container}>
			<View style={[styles.tag, { backgroundColor: colors[surface] }]}>
				{icon && <Icon name={icon} size={14} color={text} />}
				<AppText variant="captionStrong" color={text} style={styles.label}>
					{label}
				</AppText>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	// Keeps the tag at its content width in a column without overriding `alignItems` in a row.
	container: { flexDirection: 'row' },
	tag: {
		flexShrink: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.xs,
		paddingVertical: 3,
		paddingHorizontal: spacing.sm,
		borderRadius: radii.sm,
	},
	label: { flexShrink: 1 },
});
