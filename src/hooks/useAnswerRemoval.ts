import { useTranslation } from 'react-i18next';
import { useRemoveAnswer } from '../api/answers';
import { useConfirmedAction } from './useConfirmedAction';

/** Asks first and shows the outcome in a toast. Resolves to whether the answer was removed. */
type RemoveAnswer = (answerId: string) => Promise<boolean>;

export const ANSWER_REMOVAL_ICONS = { mute: 'volume-off', remove: 'trash-can-outline' } as const;

/** The server accepts `mute` only for an answer to an Ask for all friends. */
export function useAnswerRemoval(action: keyof typeof ANSWER_REMOVAL_ICONS): RemoveAnswer {
	const { t } = useTranslation('ask', { keyPrefix: 'removal' });
	const runConfirmedAction = useConfirmedAction();
	const removeAnswer = useRemoveAnswer(action);

	return (answerId) =>
		runConfirmedAction({
			dialog: {
				title: t(`${action}.title`),
				message: t(`${action}.message`),
				confirmLabel: t(`${action}.confirm`),
				icon: ANSWER_REMOVAL_ICONS[action],
				isDestructive: true,
			},
			runAction: () => removeAnswer.mutateAsync(answerId),
			successMessage: t(`${action}.done`),
		});
}
