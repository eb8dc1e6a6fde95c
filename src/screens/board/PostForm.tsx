import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post, PostContent } from '../../api/posts';
import { TEXT_LIMITS } from '../../api/textLimits';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePhotoAttachments } from '../../hooks/usePhotoAttachments';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { spacing } from '../../theme';
import { POST_CATEGORIES } from './categories';
import { EventDateField } from './EventDateField';
import { IdentityField } from './IdentityField';
import {
	createPostDraftSchema,
	getPostContent,
	hasSamePhotos,
	MAX_PHOTO_COUNT,
	type PostDraft,
} from './postDraft';
import { PostPhotosField } from './PostPhotosField';

interface PostFormProps {
	isEditing?: boolean;
	initialDraft: PostDraft;
	initialPhotos?: Post['photos'];
	onSubmit(content: PostContent, anonymous: boolean): Promise<Post>;
	onSaved(post: Post): void;
}

export function PostForm({
	isEditing,
	initialDraft,
	initialPhotos = [],
	onSubmit,
	onSaved,
}: PostFormProps): ReactElement {
	const { t } = useTranslation('board');
	const photos = usePhotoAttachments(MAX_PHOTO_COUNT, initialPhotos);
	const form = useForm<PostDraft>({
		defaultValues: initialDraft,
		resolver: yupResolver(createPostDraftSchema(t)),
	});
	const { control, formState } = form;
	const { field: category } = useController({ control, name: 'category' });
	const { field: title } = useController({ control, name: 'title' });
	const { field: body } = useController({ control, name: 'body' });
	const { field: eventDate } = useController({ control, name: 'eventDate' });
	const { field: anonymous } = useController({ control, name: 'anonymous' });

	const hasPhotoChanges = !photos.isReady || !hasSamePhotos(initialPhotos, photos.paths);
	const disableDiscardGuard = useDiscardGuard(formState.isDirty || hasPhotoChanges);
	const submitForm = useSubmitForm(form, async (draft) => {
		const post = await onSubmit(getPostContent(draft, photos.paths), draft.anonymous);
		disableDiscardGuard();
		onSaved(post);
	});

	const publishLabel = t(anonymous.value ? 'compose.submitAnonymous' : 'compose.submitNamed');
	return (
		<FormScreen
			title={t(isEditing ? 'compose.editTitle' : 'compose.newTitle')}
			backButton="close"
			footer={
				<>
					<FieldError
						message={
							photos.errorMessage ? t('photos.uploadFailed') : formState.errors.root?.message
						}
					/>
					<Button
						label={isEditing ? t('compose.save') : publishLabel}
						disabled={!photos.isReady}
						onPress={submitForm}
					/>
				</>
			}
		>
			<View role="radiogroup" aria-label={t('compose.category')} style={styles.categories}>
				{POST_CATEGORIES.map((option) => (
					<Chip
						key={option}
						label={t(`filters.${option}`)}
						isSelected={option === category.value}
						onPress={() => category.onChange(option)}
					/>
				))}
			</View>
			<TextField
				ref={title.ref}
				label={t('compose.title')}
				placeholder={t(`compose.titlePlaceholder.${category.value}`)}
				value={title.value}
				onChangeText={title.onChange}
				error={formState.errors.title?.message}
				maxGraphemes={TEXT_LIMITS.postTitle.max}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus('body')}
			/>
			<TextField
				ref={body.ref}
				multiline
				label={t('compose.body')}
				placeholder={t('compose.bodyPlaceholder')}
				value={body.value}
				onChangeText={body.onChange}
				error={formState.errors.body?.message}
				maxGraphemes={TEXT_LIMITS.postBody.max}
			/>
			{category.value !== 'general' && (
				<EventDateField
					label={t(`date.${category.value}`)}
					value={eventDate.value}
					onChange={eventDate.onChange}
				/>
			)}
			<PostPhotosField photos={photos} />
			{isEditing ? (
				<Notice
					icon={anonymous.value ? 'incognito' : 'account-outline'}
					message={t(anonymous.value ? 'identity.staysAnonymous' : 'identity.staysNamed')}
				/>
			) : (
				<IdentityField isAnonymous={anonymous.value} onChange={anonymous.onChange} />
			)}
		</FormScreen>
	);
}

const styles = StyleSheet.create({
	categories: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
