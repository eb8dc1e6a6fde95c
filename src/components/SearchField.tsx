import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { MIN_TOUCH_TARGET, radii, spacing, useAppTheme } from '../theme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
	/** The accessible name and default placeholder. */
	label: string;
	value: string;
	onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();

	return (
		<View style={[styles.field, { backgroundColor: colors.card, borderColor: colors.border }]}>
			<Icon name="magnify" size={22} color="supportingText" />
			<AppTextInput
				role="searchbox"
				aria-label={label}
				placeholder={label}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				{...inputProps}
				style={styles.input}
			/>
			{inputProps.value !== '' && (
				<IconButton
					icon="close-circle"
					label={t('clearSearch')}
					color="supportingText"
					onPress={() => inputProps.onChangeText('')}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	field: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingLeft: 14,
		borderWidth: 1,
		borderRadius: radii.pill,
	},
	input: { flex: 1, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.sm },
});
