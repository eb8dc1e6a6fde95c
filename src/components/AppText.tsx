import type { ReactElement } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import {
	type ColorName,
	getMaxFontScale,
	type TextVariant,
	typography,
	useAppTheme,
} from '../theme';
import { joinHangulSyllables } from '../utils/hangul';

export interface AppTextProps extends TextProps {
	variant?: TextVariant;
	color?: ColorName;
	align?: 'left' | 'center' | 'right';
}

/** Android breaks Korean after any syllable, and React Native has no prop to change that. */
function applyHangulWordWrapping(props: TextProps): TextProps {
	const { children, selectable } = props;
	// Copied text would include the word joiners.
	if (Platform.OS !== 'android' || typeof children !== 'string' || selectable) {
		return props;
	}
	const joinedText = joinHangulSyllables(children);
	return joinedText === children
		? props
		: { 'aria-label': children, ...props, children: joinedText };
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
			maxFontSizeMultiplier={getMaxFontScale(variant)}
			{...applyHangulWordWrapping(textProps)}
			style={[typography[variant], { color: colors[color], textAlign: align }, style]}
		/>
	);
}
