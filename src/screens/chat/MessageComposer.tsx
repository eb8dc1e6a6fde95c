import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TEXT_LIMITS } from '../../api/textLimits';
import { ComposerBar } from '../../components/ComposerBar';
import { FieldError } from '../../components/FieldError';
import { formatNumber } from '../../i18n/formatters';
import type { MessageContent } from '../../store/outboxThunks';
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
			<ComposerBar
				ref={inputRef}
				leading={
					<SendPhotoButton
						recipientNickname={recipientNickname}
						onSend={(photo) => onSend({ photo })}
					/>
				}
				label={t('label')}
				placeholder={t('label')}
				value={draft}
				onChangeText={onChangeDraft}
				sendLabel={t('send')}
				canSend={messageSchema.isValidSync(draft)}
				onSend={sendDraft}
			/>
		</>
	);
}
