import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../navigation/types';
import { EnrollmentFields, useEnrollmentForm } from './EnrollmentFields';
import { IdPhotoSheet } from './IdPhotoSheet';
import { LocationFailureSheet } from './LocationFailureSheet';
import { LocationPermissionNotice } from './LocationPermissionNotice';
import { OnboardingScreen } from './OnboardingScreen';
import { type ProofMethod, ProofMethodChoice } from './ProofMethodChoice';
import { type LocationFailure, type PermissionRefusal, useLocationCheck } from './useLocationCheck';

export function SchoolProofScreen({ route, navigation }: ScreenProps<'SchoolProof'>): ReactElement {
	const { school } = route.params;
	const { t } = useTranslation('onboarding');
	const user = useCurrentUser();
	const form = useEnrollmentForm(school);
	const checkLocation = useLocationCheck();
	const [selectedMethod, setSelectedMethod] = useState<ProofMethod>('location');
	const [permissionRefusal, setPermissionRefusal] = useState<PermissionRefusal>();
	const [locationFailure, setLocationFailure] = useState<LocationFailure>();
	const [openSheet, setOpenSheet] = useState<'idPhoto' | 'locationFailure'>();

	const enrollment = { schoolId: school.id, ...form.watch() };
	const isLocationOffered =
		school.allowsLocationCheck && !user.requiresPhotoVerification && !permissionRefusal;
	const method = isLocationOffered ? selectedMethod : 'photo';

	const submitForm = useSubmitForm(form, async () => {
		if (method === 'photo') {
			setOpenSheet('idPhoto');
			return;
		}
		const outcome = await checkLocation(enrollment);
		if (outcome === 'denied' || outcome === 'blocked') {
			setPermissionRefusal(outcome);
		} else if (outcome !== 'verified') {
			setLocationFailure(outcome);
			setOpenSheet('locationFailure');
		}
	});

	function returnToStatus(): void {
		// The root navigator resets the stack only when the status changes.
		if (user.status === 'pending') {
			navigation.popTo('VerificationStatus');
		}
	}

	return (
		<OnboardingScreen
			step="proof"
			heading={t('proof.title')}
			subheading={t('proof.message')}
			footer={
				<>
					<FieldError message={form.formState.errors.root?.message} />
					<Button
						label={t(method === 'location' ? 'location.check' : 'idPhoto.add')}
						isLoading={form.formState.isSubmitting}
						onPress={submitForm}
					/>
				</>
			}
		>
			<EnrollmentFields school={school} control={form.control} />
			{!school.allowsLocationCheck && <Notice message={t('location.disabledForSchool')} />}
			{permissionRefusal && (
				<LocationPermissionNotice
					refusal={permissionRefusal}
					onReset={() => setPermissionRefusal(undefined)}
				/>
			)}
			<ProofMethodChoice
				method={method}
				isLocationOffered={isLocationOffered}
				hasModerator={school.hasModerator}
				onChange={setSelectedMethod}
			/>
			{locationFailure && (
				<LocationFailureSheet
					isOpen={openSheet === 'locationFailure'}
					failure={locationFailure}
					onRetry={submitForm}
					onUsePhoto={() => setSelectedMethod('photo')}
					onClose={() => setOpenSheet(undefined)}
				/>
			)}
			<IdPhotoSheet
				isOpen={openSheet === 'idPhoto'}
				enrollment={enrollment}
				hasModerator={school.hasModerator}
				onSubmitted={returnToStatus}
				onClose={() => setOpenSheet(undefined)}
			/>
		</OnboardingScreen>
	);
}
