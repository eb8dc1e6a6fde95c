import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, getHitSlop, radii, useAppTheme } from '../theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonAppearance {
	size: number;
	iconSize: number;
	iconColor: ColorName;
	surface?: ColorName;
	outline?: ColorName;
}

const variants = {
	plain: { size: 48, iconSize: 24, iconColor: 'text' },
	primary: { size: 44, iconSize: 24, iconColor: 'onPrimary', surface: 'primary' },
	secondary: { size: 36, iconSize: 20, iconColor: 'accentText', surface: 'accentSurface' },
	neutral: { size: 36, iconSize: 20, iconColor: 'supportingText', surface: 'inputSurface' },
	overlay: { size: 40, iconSize: 22, iconColor: 'onPrimary', surface: 'scrim' },
	outlined: { size: 40, iconSize: 22, iconColor: 'onPrimary', outline: 'lightOverlay' },
} satisfies Record<string, IconButtonAppearance>;

export interface IconButtonProps {
	icon: IconName;
	/** The accessible name. */
	label: string;
	onPress(): void;
	variant?: keyof typeof variants;
	color?: ColorName;
	badgeCount?: number;
	disabled?: boolean;
	style?: StyleProp<ViewStyle>;
}

export function IconButton({
	icon,
	label,
	onPress,
	variant = 'plain',
	color,
	badgeCount = 0,
	disabled,
	style,
}: IconButtonProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const { size, iconSize, iconColor, surface, outline }: IconButtonAppearance = variants[variant];

	return (
		<PressableScale
			aria-label={badgeCount > 0 ? t('labelWithNewCount', { label, newCount: badgeCount }) : label}
			disabled={disabled}
			isDimmed={disabled}
			hitSlop={getHitSlop(size)}
			onPress={() => onPress()}
			style={[
				styles.button,
				{ width: size, height: size, backgroundColor: surface && colors[surface] },
				outline && [styles.outlined, { borderColor: colors[outline] }],
				style,
			]}
		>
			<Icon name={icon} size={iconSize} color={color ?? iconColor} />
			<Badge count={badgeCount} style={styles.badge} />
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
	outlined: { borderWidth: 1.5 },
	badge: { position: 'absolute', top: -6, right: -6 },
});
