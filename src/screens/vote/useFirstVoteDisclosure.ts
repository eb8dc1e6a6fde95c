import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionAfterClose } from '../../hooks/useActionAfterClose';
import type { DisclosureSheetProps } from './DisclosureSheet';

interface FirstVoteDisclosure {
	sheetProps: DisclosureSheetProps;
	confirmVote(sendVote: () => void): void;
}

interface PendingVote {
	sendVote(): void;
}

/** Defers an account's first vote until the student has seen the disclosure and confirmed. */
export function useFirstVoteDisclosure(hasVotedBefore: boolean): FirstVoteDisclosure {
	const { t } = useTranslation('vote');
	const [pendingVote, setPendingVote] = useState<PendingVote>();
	const closeSheet = (): void => setPendingVote(undefined);
	const { closeWithAction, runPendingAction } = useActionAfterClose(closeSheet);

	return {
		confirmVote: (sendVote) => (hasVotedBefore ? sendVote() : setPendingVote({ sendVote })),
		sheetProps: {
			isOpen: pendingVote !== undefined,
			action: {
				label: t('disclosure.sendVote'),
				onPress: () => pendingVote && closeWithAction(pendingVote.sendVote),
			},
			onClose: closeSheet,
			onClosed: runPendingAction,
		},
	};
}
