import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useSendEmailCode } from '../../api/emailSignIn';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { useLanguage } from '../../hooks/useLanguage';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../navigation/types';

export function EmailSignInScreen({ navigation }: ScreenProps<'EmailSignIn'>): ReactElement {
	const { t } = useTranslation(['auth', 'common', 'errors']);
	const language = useLanguage();
	const sendEmailCode = useSendEmailCode();
	const schema = object({
		email: string().trim().required(t('email.required')).email(t('errors:codes.invalid_email')),
	});
	const form = useForm({ defaultValues: { email: '' }, resolver: yupResolver(schema) });
	const { field, fieldState } = useController({ control: form.control, name: 'email' });
	const { errors, isSubmitting } = form.formState;

	const submitForm = useSubmitForm(form, async ({ email }) => {
		navigation.navigate('EmailCode', await sendEmailCode.mutateAsync({ email, language }));
	});

	return (
		<FormScreen
			heading={t('email.title')}
			subheading={t('email.message')}
			offlineMessage={t('offline')}
			footer={
				<>
					<FieldError message={errors.root?.message} />
					<Button
						label={errors.root ? t('common:retry') : t('email.sendCode')}
						isLoading={isSubmitting}
						onPress={submitForm}
					/>
				</>
			}
		>
			<TextField
				ref={field.ref}
				label={t('email.label')}
				placeholder={t('email.placeholder')}
				hint={t('email.hint')}
				error={fieldState.error?.message}
				value={field.value}
				onChangeText={field.onChange}
				onSubmitEditing={submitForm}
				autoFocus
				autoCapitalize="none"
				autoComplete="email"
				autoCorrect={false}
				inputMode="email"
				enterKeyHint="send"
			/>
		</FormScreen>
	);
}
