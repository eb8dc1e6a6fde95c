import type { ReactElement, ReactNode, Ref } from 'react';
import { ActivityIndicator, StyleSheet, type TextInput, View } from 'react-native';
import { spacing, useAppTheme } from '../theme';
import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';

interface ComposerBarProps {
	/** The accessible name of the input. */
	label: string;
	placeholder: string;
	value: string;
	onChangeText(text: string): void;
	sendLabel: string;
	canSend: boolean;
	isSending?: boolean;
	onSend(): void;
	leading?: ReactNode;
	ref?: Ref<TextInput>;
}

const BAR_HEIGHT = 44;

/** A growing text input with a send button, for a screen's footer. */
export function ComposerBar({
	label,
	sendLabel,
	canSend,
	isSending,
	onSend,
	leading,
	...inputProps
}: ComposerBarProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<View style={styles.bar}>
			{leading}
			<AppTextInput
				{...inputProps}
				multiline
				aria-label={label}
				style={[styles.input, { backgroundColor: colors.inputSurface }]}
			/>
			{isSending ? (
				<ActivityIndicator
					aria-label={sendLabel}
					color={colors.accentText}
					style={styles.spinner}
				/>
			) : (
				<IconButton
					icon="arrow-up"
					variant="primary"
					label={sendLabel}
					disabled={!canSend}
					onPress={onSend}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
	input: {
		flex: 1,
		minHeight: BAR_HEIGHT,
		maxHeight: 116,
		paddingVertical: 10,
		paddingHorizontal: spacing.lg,
		borderRadius: BAR_HEIGHT / 2,
	},
	spinner: { width: BAR_HEIGHT, height: BAR_HEIGHT },
});
