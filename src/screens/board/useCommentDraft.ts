import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';
import { TEXT_LIMITS } from '../../api/textLimits';
import { useClientId } from '../../hooks/useClientId';
import { createTextSchema } from '../../utils/graphemes';
import { useBoardPermissions } from './useBoardPermissions';

export interface CommentDraft {
	form: UseFormReturn<{ text: string; anonymous: boolean }>;
	clientId: string;
	renewClientId(): void;
}

/** The screen holds this state, because the composer unmounts while a block reloads the post. */
export function useCommentDraft(): CommentDraft {
	const { t } = useTranslation('board');
	const { canBeAnonymous } = useBoardPermissions();
	const { clientId, renewClientId } = useClientId();

	const schema = object({
		text: createTextSchema(TEXT_LIMITS.comment, t('comment.invalidLength', TEXT_LIMITS.comment)),
		anonymous: boolean().defined(),
	});
	const form = useForm({
		defaultValues: { text: '', anonymous: canBeAnonymous },
		resolver: yupResolver(schema),
	});

	return { form, clientId, renewClientId };
}
