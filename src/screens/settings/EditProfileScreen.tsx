import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useCurrentUser } from '../../api/account';
import { useUpdateProfile } from '../../api/profile';
import { AvatarField } from '../../components/AvatarField';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FormScreen } from '../../components/FormScreen';
import { NicknameField, useNicknameSchema } from '../../components/NicknameField';
import { Notice } from '../../components/Notice';
import { useAvatarDraft } from '../../hooks/useAvatarDraft';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { useToast } from '../../hooks/useToast';
import { AvatarRemovalField } from './AvatarRemovalField';

export function EditProfileScreen(): ReactElement {
	const { t } = useTranslation(['settings', 'common']);
	const user = useCurrentUser();
	const savedNickname = user.nickname ?? '';
	const isSuspended = useIsSuspended();
	const { closeScreen } = useScreenExit();
	const { showToast } = useToast();
	const updateProfile = useUpdateProfile();
	const avatarDraft = useAvatarDraft(user.avatarUrl);
	const form = useForm({
		defaultValues: { nickname: savedNickname },
		resolver: yupResolver(object({ nickname: useNicknameSchema() })),
	});
	const { field, fieldState } = useController({ control: form.control, name: 'nickname' });

	const isRenamed = field.value.trim() !== savedNickname;
	const hasChanges = isRenamed || avatarDraft.previewUri !== user.avatarUrl;
	const disableDiscardGuard = useDiscardGuard(hasChanges);

	const submitForm = useSubmitForm(form, async ({ nickname }) => {
		await updateProfile.mutateAsync({
			nickname: isRenamed ? nickname : undefined,
			avatar: avatarDraft.requestValue,
		});
		disableDiscardGuard();
		showToast(t('editProfile.saved'));
		closeScreen();
	});

	return (
		<FormScreen
			title={t('editProfile.title')}
			backButton="close"
			offlineMessage={t('offline')}
			footer={
				<>
					<FieldError message={form.formState.errors.root?.message} />
					<Button
						label={t('common:save')}
						disabled={!hasChanges || !avatarDraft.photos.isReady}
						onPress={submitForm}
					/>
				</>
			}
		>
			{isSuspended ? (
				<AvatarRemovalField draft={avatarDraft} nickname={field.value} />
			) : (
				<AvatarField draft={avatarDraft} nickname={field.value} />
			)}
			<NicknameField
				ref={field.ref}
				value={field.value}
				savedNickname={savedNickname}
				editable={!isSuspended}
				onChangeText={field.onChange}
				error={fieldState.error?.message}
			/>
			{isSuspended ? (
				<Notice tone="neutral" icon="lock-outline" message={t('editProfile.suspended')} />
			) : (
				<Notice icon="incognito" message={t('editProfile.votesNotice')} />
			)}
		</FormScreen>
	);
}
