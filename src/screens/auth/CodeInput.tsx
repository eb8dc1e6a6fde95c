import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { MAX_COMPACT_FONT_SCALE, radii, spacing, useAppTheme } from '../../theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
	label: string;
	code: string;
	hasError: boolean;
	onChange(code: string): void;
}

/** One invisible input over six boxes, so that paste, autofill and backspace are the system's own. */
export function CodeInput({ label, code, hasError, onChange }: CodeInputProps): ReactElement {
	const { colors } = useAppTheme();
	const [isFocused, setIsFocused] = useState(false);
	const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : undefined;

	function getBorderColor(index: number): string {
		if (hasError) {
			return colors.errorText;
		}
		return index === activeIndex ? colors.primary : colors.controlTrack;
	}

	return (
		<View>
			<View aria-hidden style={styles.boxes}>
				{Array.from({ length: CODE_LENGTH }, (_, index) => (
					<View
						key={index}
						style={[
							styles.box,
							index === activeIndex && styles.activeBox,
							{ backgroundColor: colors.card, borderColor: getBorderColor(index) },
						]}
					>
						<AppText variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
							{code[index]}
						</AppText>
					</View>
				))}
			</View>
			<AppTextInput
				aria-label={label}
				value={code}
				// `maxLength` would truncate a pasted "123 456" before its space is removed.
				onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				autoFocus
				caretHidden
				autoComplete="one-time-code"
				textContentType="oneTimeCode"
				inputMode="numeric"
				selectionColor="transparent"
				style={[StyleSheet.absoluteFill, styles.input]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	boxes: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
	box: {
		flex: 1,
		maxWidth: 56,
		height: 60,
		alignItems: 'center',
		justifyContent: 'center',
		padding: 1,
		borderWidth: 1,
		borderRadius: radii.md,
	},
	activeBox: { padding: 0, borderWidth: 2 },
	// iOS delivers no touches to a view whose opacity is 0.01 or less.
	input: { opacity: 0.02, color: 'transparent' },
});
