import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../theme';
import { getTextLength } from '../utils/graphemes';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
	label: string;
	value: string;
	/** Keeps `label` as the accessible name only, where a heading already names the field. */
	isLabelHidden?: boolean;
	error?: string;
	hint?: string;
	/** Shows a counter. Longer text is flagged and never cut, so a paste loses nothing. */
	maxGraphemes?: number;
	trailing?: ReactNode;
	ref?: Ref<TextInput>;
}

export function TextField({
	label,
	isLabelHidden,
	error,
	hint,
	maxGraphemes,
	trailing,
	onFocus,
	onBlur,
	style,
	...inputProps
}: TextFieldProps): ReactElement {
	const { colors } = useAppTheme();
	const [isFocused, setIsFocused] = useState(false);
	const { multiline, value } = inputProps;

	return (
		<View style={styles.container}>
			{!isLabelHidden && (
				<AppText aria-hidden variant="smallStrong">
					{label}
				</AppText>
			)}
			<View
				style={[
					styles.box,
					!multiline && styles.singleLineBox,
					{ backgroundColor: colors.card, borderColor: colors.border },
				]}
			>
				<AppTextInput
					aria-label={label}
					{...inputProps}
					onFocus={(event) => {
						setIsFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setIsFocused(false);
						onBlur?.(event);
					}}
					style={[styles.input, multiline ? styles.multilineInput : styles.singleLineInput, style]}
				/>
				<View style={[styles.accessories, multiline && styles.multilineAccessories]}>
					{trailing}
					{maxGraphemes !== undefined && (
						<LengthCounter length={getTextLength(value)} maxLength={maxGraphemes} />
					)}
				</View>
				{(isFocused || !!error) && (
					<View
						style={[styles.outline, { borderColor: error ? colors.errorText : colors.primary }]}
					/>
				)}
			</View>
			<FieldError message={error} />
			{!error && !!hint && (
				<AppText variant="small" color="supportingText">
					{hint}
				</AppText>
			)}
		</View>
	);
}

function LengthCounter({ length, maxLength }: { length: number; maxLength: number }): ReactElement {
	const isOverLimit = length > maxLength;

	return (
		<AppText
			variant={isOverLimit ? 'captionStrong' : 'caption'}
			color={isOverLimit ? 'errorText' : 'supportingText'}
		>
			{`${length} / ${maxLength}`}
		</AppText>
	);
}

const styles = StyleSheet.create({
	container: { gap: 6 },
	box: { borderWidth: 1, borderRadius: radii.md },
	singleLineBox: { flexDirection: 'row', alignItems: 'center' },
	input: { paddingHorizontal: spacing.lg },
	singleLineInput: { flex: 1, minHeight: 52 },
	// The maximum keeps the whole field visible above the keyboard of a small phone.
	multilineInput: { minHeight: 124, maxHeight: 196, paddingTop: 14, textAlignVertical: 'top' },
	accessories: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.sm,
		paddingRight: spacing.lg,
	},
	multilineAccessories: {
		justifyContent: 'flex-end',
		paddingTop: spacing.xs,
		paddingBottom: spacing.md,
	},
	// Drawn over the border, so that the thicker line does not move the text.
	outline: {
		position: 'absolute',
		inset: -1,
		borderWidth: 2,
		borderRadius: radii.md,
		pointerEvents: 'none',
	},
});
