import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePendingAction } from '../hooks/usePendingAction';
import { type ColorName, getHitSlop, MAX_FONT_SCALE, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface ButtonColors {
	text: ColorName;
	surface?: ColorName;
}

const variants = {
	primary: { text: 'onPrimary', surface: 'primary' },
	secondary: { text: 'accentText', surface: 'accentSurface' },
	neutral: { text: 'text', surface: 'inputSurface' },
	destructive: { text: 'errorText', surface: 'errorSurface' },
	danger: { text: 'onPrimary', surface: 'badge' },
	text: { text: 'accentText' },
	paper: { text: 'paperText', surface: 'paper' },
	overlay: { text: 'onPrimary', surface: 'darkOverlay' },
	coin: { text: 'onCoin', surface: 'coin' },
} satisfies Record<string, ButtonColors>;

const sizes = {
	large: { minHeight: 52, paddingHorizontal: 20, iconSize: 20, textVariant: 'bodyStrong' },
	medium: { minHeight: 44, paddingHorizontal: spacing.md, iconSize: 20, textVariant: 'bodyStrong' },
	small: { minHeight: 36, paddingHorizontal: 14, iconSize: 18, textVariant: 'smallStrong' },
} as const;

export interface ButtonProps {
	label: string;
	/** While a returned promise is pending, the button shows a spinner and ignores presses. */
	onPress(): unknown;
	variant?: keyof typeof variants;
	size?: keyof typeof sizes;
	icon?: IconName;
	/** Drawn before the label, for a picture that is not in the icon font. */
	leading?: ReactNode;
	isLoading?: boolean;
	disabled?: boolean;
	/** For a button in a bar that does not scroll. */
	maxFontSizeMultiplier?: number;
	'aria-label'?: string;
	style?: StyleProp<ViewStyle>;
}

export function Button({
	label,
	onPress,
	variant = 'primary',
	size = 'large',
	icon,
	leading,
	isLoading = false,
	disabled = false,
	maxFontSizeMultiplier = MAX_FONT_SCALE,
	'aria-label': accessibleName = label,
	style,
}: ButtonProps): ReactElement {
	const { colors } = useAppTheme();
	const { isPending, runAction } = usePendingAction(onPress);
	const isBusy = isLoading || isPending;
	const { text, surface }: ButtonColors = variants[variant];
	const { minHeight, paddingHorizontal, iconSize, textVariant } = sizes[size];

	return (
		<PressableScale
			aria-label={accessibleName}
			aria-busy={isBusy}
			disabled={disabled || isBusy}
			isDimmed={disabled && !isBusy}
			hitSlop={getHitSlop(minHeight)}
			onPress={runAction}
			style={[
				styles.button,
				{ minHeight, paddingHorizontal, backgroundColor: surface && colors[surface] },
				style,
			]}
		>
			<View style={[styles.content, isBusy && styles.hidden]}>
				{leading}
				{icon && <Icon name={icon} size={iconSize} color={text} />}
				<AppText
					variant={textVariant}
					color={text}
					align="center"
					maxFontSizeMultiplier={maxFontSizeMultiplier}
					style={styles.label}
				>
					{label}
				</AppText>
			</View>
			{isBusy && (
				<ActivityIndicator aria-hidden color={colors[text]} style={StyleSheet.absoluteFill} />
			)}
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	button: { justifyContent: 'center', paddingVertical: spacing.xs, borderRadius: radii.pill },
	content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
	label: { flexShrink: 1 },
	// The label keeps its space, so the button does not change size around the spinner.
	hidden: { opacity: 0 },
});
