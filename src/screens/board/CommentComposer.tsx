import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCurrentUser } from '../../api/account';
import { type Comment, useCreateComment } from '../../api/comments';
import { Chip } from '../../components/Chip';
import { ComposerBar } from '../../components/ComposerBar';
import { FieldError } from '../../components/FieldError';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { spacing } from '../../theme';
import { useBoardPermissions } from './useBoardPermissions';
import type { CommentDraft } from './useCommentDraft';

interface CommentComposerProps {
	postId: string;
	draft: CommentDraft;
	onSent(comment: Comment): void;
}

export function CommentComposer({ postId, draft, onSent }: CommentComposerProps): ReactElement {
	const { t } = useTranslation(['board', 'common']);
	const { nickname } = useCurrentUser();
	const { canBeAnonymous } = useBoardPermissions();
	const { form, clientId, renewClientId } = draft;
	const createComment = useCreateComment(postId);

	const { errors, isSubmitting } = form.formState;
	const { field: text } = useController({ control: form.control, name: 'text' });
	const { field: anonymous } = useController({ control: form.control, name: 'anonymous' });
	const hasDraft = text.value.trim() !== '';
	useDiscardGuard(hasDraft);

	const submitForm = useSubmitForm(form, async (values) => {
		const comment = await createComment.mutateAsync({ ...values, clientId });
		renewClientId();
		// The draft differs if it was edited during the request or before a retry; it then stays.
		if (form.getValues('text').trim() === comment.text) {
			form.reset({ ...form.getValues(), text: '' });
		}
		onSent(comment);
	});

	return (
		<>
			<FieldError message={errors.text?.message ?? errors.root?.message} />
			<ScrollView
				horizontal
				role="radiogroup"
				aria-label={t('comment.identity')}
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="always"
				style={styles.identityRow}
				contentContainerStyle={styles.identities}
			>
				{/* A selected choice stays when the school disables it: only the student may drop anonymity. */}
				{(canBeAnonymous || anonymous.value) && (
					<Chip
						icon="incognito"
						label={t('common:anonymous')}
						isSelected={anonymous.value}
						onPress={() => anonymous.onChange(true)}
					/>
				)}
				<Chip
					icon="account-outline"
					label={nickname ?? ''}
					isSelected={!anonymous.value}
					onPress={() => anonymous.onChange(false)}
				/>
			</ScrollView>
			<ComposerBar
				label={t('comment.label')}
				placeholder={t(
					anonymous.value ? 'comment.anonymousPlaceholder' : 'comment.namedPlaceholder',
				)}
				value={text.value}
				onChangeText={text.onChange}
				sendLabel={t('comment.send')}
				canSend={hasDraft}
				isSending={isSubmitting}
				onSend={submitForm}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	identityRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
	identities: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
