import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getHitSlop, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface ChipProps {
	label: string;
	onPress(): void;
	/** When given, the chip is a radio button; otherwise it is a plain button. */
	isSelected?: boolean;
	icon?: IconName;
}

const CHIP_HEIGHT = 36;

export function Chip({ label, onPress, isSelected, icon }: ChipProps): ReactElement {
	const { colors } = useAppTheme();
	const textColor = isSelected ? 'card' : 'text';
	const surfaceStyle = isSelected
		? { backgroundColor: colors.text, borderColor: colors.text }
		: { backgroundColor: colors.card, borderColor: colors.border };

	return (
		<PressableScale
			role={isSelected === undefined ? 'button' : 'radio'}
			aria-label={label}
			aria-checked={isSelected}
			hitSlop={getHitSlop(CHIP_HEIGHT)}
			onPress={onPress}
			style={[styles.chip, surfaceStyle]}
		>
			{icon && <Icon name={icon} size={16} color={textColor} />}
			<AppText variant="smallStrong" color={textColor} style={styles.label}>
				{label}
			</AppText>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	chip: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.xs,
		maxWidth: '100%',
		minHeight: CHIP_HEIGHT,
		paddingVertical: spacing.xs,
		paddingHorizontal: 14,
		borderWidth: 1,
		borderRadius: radii.xl,
	},
	label: { flexShrink: 1 },
});
