import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, mixed, object, type ObjectSchema } from 'yup';
import { type AskAudience, useCreateAsk } from '../../api/asks';
import type { Schoolmate } from '../../api/friends';
import { TEXT_LIMITS } from '../../api/textLimits';
import { Button } from '../../components/Button';
import { CardColorPicker } from '../../components/CardColorPicker';
import { FieldError } from '../../components/FieldError';
import { FormScreen } from '../../components/FormScreen';
import { useClientId } from '../../hooks/useClientId';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { CardColor } from '../../theme';
import { createTextSchema } from '../../utils/graphemes';
import { AudienceFields } from './AudienceFields';
import { FriendPicker } from './FriendPicker';
import { QuestionEditor } from './QuestionEditor';

interface AskDraft {
	text: string;
	color: CardColor;
	audience: AskAudience;
	friends: Schoolmate[];
}

const EMPTY_DRAFT: AskDraft = { text: '', color: 'rose', audience: 'all', friends: [] };

function useAskSchema(): ObjectSchema<AskDraft> {
	const { t } = useTranslation('ask', { keyPrefix: 'create' });
	return object({
		// Pasted line breaks would push the question out of the share image.
		text: createTextSchema(TEXT_LIMITS.ask, t('lengthError', TEXT_LIMITS.ask)).transform(
			(text: string) => text.replace(/\s+/g, ' '),
		),
		color: mixed<CardColor>().required(),
		audience: mixed<AskAudience>().required(),
		friends: array(mixed<Schoolmate>().required())
			.required()
			.when('audience', { is: 'selected', then: (schema) => schema.min(1, t('audienceError')) }),
	});
}

export function CreateAskScreen(): ReactElement {
	const { t } = useTranslation('ask', { keyPrefix: 'create' });
	const isSuspended = useIsSuspended();
	const { replaceScreen } = useScreenExit();
	const createAsk = useCreateAsk();
	const { clientId } = useClientId();
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	const form = useForm({ defaultValues: EMPTY_DRAFT, resolver: yupResolver(useAskSchema()) });
	const { control, formState } = form;
	const { errors } = formState;
	const { field: textField } = useController({ control, name: 'text' });
	const { field: colorField } = useController({ control, name: 'color' });
	const { field: audienceField } = useController({
		control,
		name: 'audience',
		rules: { deps: 'friends' },
	});
	const { field: friendsField } = useController({ control, name: 'friends' });
	const selectedFriends = friendsField.value;
	const disableDiscardGuard = useDiscardGuard(
		textField.value.trim() !== '' || selectedFriends.length > 0,
	);

	const submitForm = useSubmitForm(form, async ({ friends, ...fields }) => {
		const audienceIds = fields.audience === 'selected' ? friends.map(({ id }) => id) : [];
		const ask = await createAsk.mutateAsync({ ...fields, audienceIds, clientId });
		disableDiscardGuard();
		replaceScreen('AskAnswers', { askId: ask.id });
	});

	function selectAudience(audience: AskAudience): void {
		audienceField.onChange(audience);
		setIsPickerOpen(audience === 'selected');
	}

	function toggleFriend(friend: Schoolmate): void {
		const otherFriends = selectedFriends.filter(({ id }) => id !== friend.id);
		const wasSelected = otherFriends.length < selectedFriends.length;
		friendsField.onChange(wasSelected ? otherFriends : [...otherFriends, friend]);
	}

	if (isPickerOpen) {
		return (
			<FriendPicker
				selectedFriends={selectedFriends}
				onToggleFriend={toggleFriend}
				onClose={() => setIsPickerOpen(false)}
			/>
		);
	}

	return (
		<FormScreen
			title={t('title')}
			backButton="close"
			offlineMessage={t('offline')}
			footer={
				<>
					<FieldError message={errors.root?.message ?? errors.friends?.message} />
					<Button label={t('submit')} disabled={isSuspended} onPress={submitForm} />
				</>
			}
		>
			<QuestionEditor
				ref={textField.ref}
				color={colorField.value}
				value={textField.value}
				error={errors.text?.message}
				onChangeText={textField.onChange}
			/>
			<CardColorPicker value={colorField.value} onChange={colorField.onChange} />
			<AudienceFields
				audience={audienceField.value}
				selectedFriends={selectedFriends}
				onSelectAudience={selectAudience}
				onRemoveFriend={toggleFriend}
			/>
		</FormScreen>
	);
}
