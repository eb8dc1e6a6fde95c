import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, typography, useAppTheme } from '../theme';

interface AppTextInputProps extends TextInputProps {
	ref?: Ref<TextInput>;
}

/** A `TextInput` in the theme's type and colors. Its container draws the frame and focus state. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
	const { colors, dark } = useAppTheme();

	return (
		<TextInput
			placeholderTextColor={colors.supportingText}
			cursorColor={colors.accentText}
			keyboardAppearance={dark ? 'dark' : 'light'}
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			{...inputProps}
			style={[
				styles.input,
				{ color: colors.text },
				inputProps.multiline && styles.multiline,
				style,
			]}
		/>
	);
}

const { fontFamily, fontSize, lineHeight } = typography.body;

const styles = StyleSheet.create({
	input: { fontFamily, fontSize, minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
	// On iOS a line height pushes the text of a single-line input off center.
	multiline: { lineHeight },
});
