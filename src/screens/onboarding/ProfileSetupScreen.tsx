import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { boolean, type InferType, object, string } from 'yup';
import { useCurrentUser } from '../../api/account';
import { useCreateProfile } from '../../api/profile';
import { AppText } from '../../components/AppText';
import { AvatarField } from '../../components/AvatarField';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { FieldGroup } from '../../components/FieldGroup';
import { NicknameField, useNicknameSchema } from '../../components/NicknameField';
import { SwitchRow } from '../../components/SwitchRow';
import { Tag } from '../../components/Tag';
import { useAvatarDraft } from '../../hooks/useAvatarDraft';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { spacing } from '../../theme';
import { OnboardingScreen } from './OnboardingScreen';

const GENDERS = ['f', 'm', 'x'] as const;

export function ProfileSetupScreen(): ReactElement {
	const { t } = useTranslation('onboarding');
	const user = useCurrentUser();
	const createProfile = useCreateProfile();
	const avatarDraft = useAvatarDraft(null);
	const schema = object({
		nickname: useNicknameSchema(),
		gender: string().oneOf(GENDERS).required(t('profile.genderRequired')),
		suggestToClassmates: boolean().required(),
	});
	const form = useForm<InferType<typeof schema>>({
		defaultValues: { nickname: '', gender: user.gender ?? undefined, suggestToClassmates: false },
		resolver: yupResolver(schema),
	});
	const { control, formState } = form;
	const { field: nickname } = useController({ control, name: 'nickname' });
	const { field: gender } = useController({ control, name: 'gender' });
	const { field: suggestToClassmates } = useController({ control, name: 'suggestToClassmates' });

	const submitForm = useSubmitForm(form, (values) =>
		createProfile.mutateAsync({ ...values, avatar: avatarDraft.requestValue }),
	);

	return (
		<OnboardingScreen
			step="profile"
			heading={t('profile.title')}
			footer={
				<>
					{/* On a small phone, the gender field can be scrolled out of view. */}
					<FieldError message={(formState.errors.root ?? formState.errors.gender)?.message} />
					<Button
						label={t('profile.submit')}
						disabled={!avatarDraft.photos.isReady}
						onPress={submitForm}
					/>
				</>
			}
		>
			<View style={styles.verifiedTag}>
				<Tag
					tone="success"
					icon="check-decagram"
					label={t('profile.verified', { school: user.school?.name })}
				/>
			</View>
			<AvatarField draft={avatarDraft} nickname={nickname.value} />
			<NicknameField
				ref={nickname.ref}
				value={nickname.value}
				onChangeText={nickname.onChange}
				error={formState.errors.nickname?.message}
			/>
			<View style={styles.genderField}>
				<AppText variant="smallStrong">{t('profile.gender')}</AppText>
				<View role="radiogroup" style={styles.genderChips}>
					{GENDERS.map((value) => (
						<Chip
							key={value}
							label={t(`profile.genders.${value}`)}
							isSelected={gender.value === value}
							onPress={() => gender.onChange(value)}
						/>
					))}
				</View>
				<AppText variant="small" color="supportingText">
					{t('profile.genderFootnote')}
				</AppText>
			</View>
			<FieldGroup>
				<SwitchRow
					title={t('profile.suggest')}
					subtitle={t('profile.suggestDescription')}
					value={suggestToClassmates.value}
					onChange={suggestToClassmates.onChange}
				/>
			</FieldGroup>
		</OnboardingScreen>
	);
}

const styles = StyleSheet.create({
	verifiedTag: { alignSelf: 'center', maxWidth: '100%' },
	genderField: { gap: spacing.sm, marginVertical: spacing.xs },
	genderChips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
