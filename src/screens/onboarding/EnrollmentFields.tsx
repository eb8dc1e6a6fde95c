import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { type Control, useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { number, object } from 'yup';
import { useCurrentUser } from '../../api/account';
import type { School } from '../../api/schools';
import type { Enrollment } from '../../api/verifications';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FieldGroup } from '../../components/FieldGroup';
import { PickerRow } from '../../components/PickerRow';
import { Row } from '../../components/Row';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MIN_TOUCH_TARGET } from '../../theme';

type EnrollmentValues = Pick<Enrollment, 'grade' | 'classNo'>;

const GRADE_OPTIONS = createNumberOptions(6);
const CLASS_OPTIONS = createNumberOptions(20);

function createNumberOptions(maxValue: number): Array<{ value: number; label: string }> {
	return Array.from({ length: maxValue }, (_, index) => ({
		value: index + 1,
		label: String(index + 1),
	}));
}

/** Starts with the grade and the class that the student last gave for `school`, if any. */
export function useEnrollmentForm(school: School): UseFormReturn<EnrollmentValues> {
	const { t } = useTranslation('onboarding');
	const { school: currentSchool, grade, classNo } = useCurrentUser();
	const schema = object({
		grade: number().required(t('proof.gradeAndClassRequired')),
		classNo: number().required(t('proof.gradeAndClassRequired')),
	});

	return useForm<EnrollmentValues>({
		defaultValues: currentSchool?.id === school.id && grade && classNo ? { grade, classNo } : {},
		resolver: yupResolver(schema),
	});
}

interface EnrollmentFieldsProps {
	school: School;
	control: Control<EnrollmentValues>;
}

export function EnrollmentFields({ school, control }: EnrollmentFieldsProps): ReactElement {
	const { t } = useTranslation('onboarding');
	const { requiresPhotoVerification } = useCurrentUser();
	const navigation = useAppNavigation();
	const grade = useController({ control, name: 'grade' });
	const classNo = useController({ control, name: 'classNo' });

	return (
		<>
			<FieldGroup>
				<Row
					icon="school-outline"
					title={school.name}
					subtitle={school.address}
					actions={
						!requiresPhotoVerification && (
							<Button
								variant="text"
								size="small"
								label={t('proof.change')}
								aria-label={t('proof.changeSchool')}
								onPress={() => navigation.popTo('SchoolSearch')}
								style={styles.changeButton}
							/>
						)
					}
				/>
				<PickerRow
					title={t('proof.grade')}
					options={GRADE_OPTIONS}
					columnCount={3}
					value={grade.field.value}
					onChange={grade.field.onChange}
				/>
				<PickerRow
					title={t('proof.class')}
					options={CLASS_OPTIONS}
					columnCount={5}
					value={classNo.field.value}
					onChange={classNo.field.onChange}
				/>
			</FieldGroup>
			<FieldError message={(grade.fieldState.error ?? classNo.fieldState.error)?.message} />
		</>
	);
}

const styles = StyleSheet.create({
	changeButton: { minWidth: MIN_TOUCH_TARGET, paddingHorizontal: 0 },
});
