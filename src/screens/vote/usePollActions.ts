import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/errors';
import { type Poll, type PollReplacement, useCastVote, useReplacePoll } from '../../api/votes';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../providers/ServicesProvider';

/** How long the chosen tile shows before the 240 ms slide to the next card. */
const SELECTION_DISPLAY_MS = 150;

interface PollActions {
	/** The option of a vote that is in flight or recorded. */
	selectedId?: string;
	pendingReplacement?: PollReplacement;
	castVote(targetId: string, onSuccess: () => void): void;
	replacePoll(replacement: PollReplacement): void;
}

export function usePollActions({ id: pollId }: Poll): PollActions {
	const { t } = useTranslation('vote');
	const { haptics } = useServices();
	const { showToast, showErrorToast } = useToast();
	const voteMutation = useCastVote(SELECTION_DISPLAY_MS);
	const replaceMutation = useReplacePoll();

	function reportVoteError(error: Error): void {
		if (hasErrorCode(error, 'duplicate_vote')) {
			showToast(t('poll.alreadyCounted'));
		} else {
			showErrorToast(error);
		}
	}

	return {
		selectedId: voteMutation.isError ? undefined : voteMutation.variables?.targetId,
		pendingReplacement: replaceMutation.isPending
			? replaceMutation.variables.replacement
			: undefined,
		castVote(targetId, onSuccess) {
			haptics.playHaptic('light');
			voteMutation.mutate({ pollId, targetId }, { onSuccess, onError: reportVoteError });
		},
		replacePoll(replacement) {
			haptics.playHaptic('selection');
			replaceMutation.mutate({ replacement, pollId }, { onError: showErrorToast });
		},
	};
}
