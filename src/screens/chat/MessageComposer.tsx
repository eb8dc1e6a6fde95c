import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { TEXT_LIMITS } from '../../api/textLimits';
import { AppTextInput } from '../../components/AppTextInput';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { formatNumber } from '../../i18n/formatters';
import type { MessageContent } from '../../store/outboxThunks';
import { spacing, useAppTheme } from '../../theme';
import { createTextSchema, getTextLength } from '../../utils/graphemes';
import { SendPhotoButton } from './SendPhotoButton';

interface MessageComposerProps {
	inputRef: Ref<TextInput>;
	recipientNickname: string;
	draft: string;
	onChangeDraft(draft: string): void;
	onSend(content: MessageContent): void;
}

const messageSchema = createTextSchema(TEXT_LIMITS.message);

export function MessageComposer({
	inputRef,
	recipientNickname,
	draft,
	onChangeDraft,
	onSend,
}: MessageComposerProps): ReactElement {
	const { t } = useTranslation('chat', { keyPrefix: 'composer' });
	const { colors } = useAppTheme();
	const maxLength = TEXT_LIMITS.message.max;
	const length = getTextLength(draft);

	function sendDraft(): void {
		onChangeDraft('');
		onSend({ text: draft.trim() });
	}

	return (
		<>
			{length > maxLength && (
				<FieldError
					message={t('tooLong', {
						length: formatNumber(length),
						maxLength: formatNumber(maxLength),
					})}
				/>
			)}
			<View style={styles.row}>
				<SendPhotoButton
					recipientNickname={recipientNickname}
					onSend={(photo) => onSend({ photo })}
				/>
				<AppTextInput
					ref={inputRef}
					multiline
					aria-label={t('label')}
					placeholder={t('label')}
					value={draft}
					onChangeText={onChangeDraft}
					style={[styles.input, { backgroundColor: colors.inputSurface }]}
				/>
				<IconButton
					icon="arrow-up"
					variant="primary"
					label={t('send')}
					disabled={!messageSchema.isValidSync(draft)}
					onPress={sendDraft}
				/>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
	input: {
		flex: 1,
		minHeight: 44,
		maxHeight: 116,
		paddingVertical: 10,
		paddingHorizontal: spacing.lg,
		borderRadius: 22,
	},
});
