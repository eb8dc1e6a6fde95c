import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { isDecisionConflict } from '../../api/moderation';
import { TEXT_LIMITS } from '../../api/textLimits';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { useToast } from '../../hooks/useToast';
import { createTextSchema } from '../../utils/graphemes';
import { sharedStyles } from './sharedStyles';

export interface SheetState {
	isOpen: boolean;
	onClose(): void;
}

interface ReasonSheetProps extends SheetState {
	title: string;
	submitLabel: string;
	successMessage: string;
	presets: Array<{ label: string; reason: string }>;
	onSubmit(reason: string): Promise<unknown>;
	children: ReactNode;
}

/** The form of a decision whose reason the student will read. */
export function ReasonSheet({
	submitLabel,
	successMessage,
	presets,
	onSubmit,
	children,
	...sheetProps
}: ReasonSheetProps): ReactElement {
	const { t } = useTranslation('moderation', { keyPrefix: 'reasonField' });
	const { showToast, showErrorToast } = useToast();
	const limits = TEXT_LIMITS.moderationReason;
	const form = useForm({
		defaultValues: { reason: '' },
		resolver: yupResolver(object({ reason: createTextSchema(limits, t('invalid', limits)) })),
	});
	const { field, fieldState } = useController({ control: form.control, name: 'reason' });

	const submitForm = useSubmitForm(form, async ({ reason }) => {
		try {
			await onSubmit(reason);
			showToast(successMessage);
		} catch (error) {
			if (!isDecisionConflict(error)) {
				throw error;
			}
			showErrorToast(error);
		}
		sheetProps.onClose();
	});

	return (
		<Sheet
			{...sheetProps}
			footer={
				<>
					<FieldError message={form.formState.errors.root?.message} />
					<Button variant="danger" label={submitLabel} onPress={submitForm} />
				</>
			}
		>
			{children}
			<TextField
				multiline
				label={t('label')}
				placeholder={t('placeholder')}
				value={field.value}
				onChangeText={field.onChange}
				error={fieldState.error?.message}
				maxGraphemes={limits.max}
			/>
			<View style={sharedStyles.wrappingRow}>
				{presets.map(({ label, reason }) => (
					<Chip
						key={label}
						label={label}
						isSelected={field.value === reason}
						onPress={() => field.onChange(reason)}
					/>
				))}
			</View>
		</Sheet>
	);
}
