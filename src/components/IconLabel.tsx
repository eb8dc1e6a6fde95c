import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing, type TextVariant, typography } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLabelProps {
	icon: IconName;
	label: string;
	variant?: TextVariant;
	color?: ColorName;
}

/** A line of metadata: a small icon followed by text. */
export function IconLabel({
	icon,
	label,
	variant = 'small',
	color = 'supportingText',
}: IconLabelProps): ReactElement {
	return (
		<View style={styles.container}>
			<Icon name={icon} size={typography[variant].fontSize + 2} color={color} />
			<AppText variant={variant} color={color} style={styles.label}>
				{label}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
	label: { flexShrink: 1 },
});
