import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { TEXT_LIMITS } from '../../api/textLimits';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { GradientCard } from '../../components/GradientCard';
import { type CardColor, fontFamilies, spacing, typography, useAppTheme } from '../../theme';
import { getTextLength } from '../../utils/graphemes';

interface QuestionEditorProps {
	color: CardColor;
	value: string;
	error?: string;
	onChangeText(text: string): void;
	ref: Ref<TextInput>;
}

/** Edits the question on the card that friends will see, with suggested questions below it. */
export function QuestionEditor({
	color,
	value,
	error,
	onChangeText,
	ref,
}: QuestionEditorProps): ReactElement {
	const { t } = useTranslation('ask', { keyPrefix: 'create' });
	const { colors } = useAppTheme();
	const suggestions = Object.values(t('suggestions', { returnObjects: true }));
	// A suggestion replaces the text, so none is offered over the student's own words.
	const canSuggest = value.trim() === '' || suggestions.includes(value);

	return (
		<>
			<GradientCard color={color}>
				<AppText aria-hidden variant="smallStrong" color="onPrimary">
					{t('question')}
				</AppText>
				<View style={styles.field}>
					<AppTextInput
						ref={ref}
						aria-label={t('question')}
						placeholder={t('placeholder')}
						value={value}
						onChangeText={onChangeText}
						multiline
						enterKeyHint="done"
						submitBehavior="blurAndSubmit"
						placeholderTextColor={colors.onPrimary}
						cursorColor={colors.coin}
						selectionColor={colors.coin}
						style={[styles.input, { color: colors.onPrimary }, value === '' && styles.placeholder]}
					/>
				</View>
				<AppText variant="captionStrong" color="onPrimary" align="right">
					{`${getTextLength(value)} / ${TEXT_LIMITS.ask.max}`}
				</AppText>
			</GradientCard>
			<FieldError message={error} />
			{canSuggest && (
				<ScrollView
					horizontal
					showsHorizontalScrollIndicator={false}
					keyboardShouldPersistTaps="handled"
					style={styles.suggestionScroller}
					contentContainerStyle={styles.suggestions}
				>
					{suggestions.map((suggestion) => (
						<Chip
							key={suggestion}
							label={suggestion}
							icon="lightbulb-on-outline"
							onPress={() => onChangeText(suggestion)}
						/>
					))}
				</ScrollView>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	field: { paddingTop: spacing.sm },
	input: { ...typography.title, minHeight: 96, textAlignVertical: 'top' },
	placeholder: { fontFamily: fontFamilies.regular },
	suggestionScroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
	suggestions: { gap: spacing.sm, paddingVertical: 6, paddingHorizontal: spacing.lg },
});
