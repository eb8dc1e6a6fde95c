import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useSendAnswer } from '../../api/answers';
import type { AnonymityLevel, FriendAsk } from '../../api/asks';
import { TEXT_LIMITS } from '../../api/textLimits';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useClientId } from '../../hooks/useClientId';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { useServices } from '../../providers/ServicesProvider';
import { createTextSchema } from '../../utils/graphemes';
import { FriendAskFrame } from './FriendAskFrame';

const LEVEL_APPEARANCES = {
	could_tell: { tone: 'warning', icon: 'eye-outline' },
	might_guess: { tone: 'info', icon: 'shield-half-full' },
	blends_in: { tone: 'success', icon: 'shield-check' },
} as const;

interface AnswerFormProps {
	ask: FriendAsk;
	anonymityLevel: AnonymityLevel;
}

export function AnswerForm({ ask, anonymityLevel }: AnswerFormProps): ReactElement {
	const { t } = useTranslation('ask', { keyPrefix: 'answer' });
	const isSuspended = useIsSuspended();
	const { haptics } = useServices();
	const confirm = useConfirm();
	const sendAnswer = useSendAnswer(ask.id);
	const { clientId } = useClientId();

	const schema = object({
		text: createTextSchema(TEXT_LIMITS.answer, t('lengthError', TEXT_LIMITS.answer)),
	});
	const form = useForm({ defaultValues: { text: '' }, resolver: yupResolver(schema) });
	const { field, fieldState } = useController({ control: form.control, name: 'text' });
	useDiscardGuard(field.value.trim() !== '');

	const { nickname } = ask.owner;
	const { tone, icon } = LEVEL_APPEARANCES[anonymityLevel];
	const levelNotice = {
		icon,
		title: t(`levels.${anonymityLevel}.title`, { nickname }),
		message: t(`levels.${anonymityLevel}.message`, { nickname }),
	};

	const submitForm = useSubmitForm(form, async ({ text }) => {
		// The notice can be scrolled out of view, so the weakest level is repeated in a dialog.
		const isConfirmed =
			anonymityLevel !== 'could_tell' ||
			(await confirm({ ...levelNotice, confirmLabel: t('sendAnyway') }));
		if (isConfirmed) {
			await sendAnswer.mutateAsync({ text, clientId });
			haptics.playHaptic('success');
		}
	});

	return (
		<FriendAskFrame
			ask={ask}
			footer={
				<>
					<FieldError message={form.formState.errors.root?.message} />
					<Button label={t('submit')} disabled={isSuspended} onPress={submitForm} />
				</>
			}
		>
			<Notice tone={tone} {...levelNotice} />
			<TextField
				ref={field.ref}
				label={t('label')}
				isLabelHidden
				placeholder={t('placeholder')}
				multiline
				maxGraphemes={TEXT_LIMITS.answer.max}
				readOnly={isSuspended}
				value={field.value}
				onChangeText={field.onChange}
				error={fieldState.error?.message}
				hint={t('hint')}
			/>
		</FriendAskFrame>
	);
}
