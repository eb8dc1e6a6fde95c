import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
	type ColorName,
	MAX_FONT_SCALE,
	type TextVariant,
	typography,
	useAppTheme,
} from '../theme';

export interface AppTextProps extends TextProps {
	variant?: TextVariant;
	color?: ColorName;
	align?: 'left' | 'center' | 'right';
}

export function AppText({
	variant = 'body',
	color = 'text',
	align,
	style,
	...textProps
}: AppTextProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<Text
			lineBreakStrategyIOS="hangul-word"
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			{...textProps}
			style={[typography[variant], { color: colors[color], textAlign: align }, style]}
		/>
	);
}
