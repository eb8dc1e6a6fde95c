import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DisclosureSheetProps } from './DisclosureSheet';

interface FirstVoteDisclosure {
	sheetProps: DisclosureSheetProps;
	confirmVote(sendVote: () => void): void;
}

/** Holds an account's first vote back until the student has seen the disclosure and confirmed. */
export function useFirstVoteDisclosure(hasVotedBefore: boolean): FirstVoteDisclosure {
	const { t } = useTranslation('vote');
	const [pendingVote, setPendingVote] = useState<{ sendVote(): void; isConfirmed: boolean }>();

	return {
		confirmVote: (sendVote) =>
			hasVotedBefore ? sendVote() : setPendingVote({ sendVote, isConfirmed: false }),
		sheetProps: {
			isOpen: pendingVote?.isConfirmed === false,
			action: {
				label: t('disclosure.sendVote'),
				onPress: () => setPendingVote((vote) => vote && { ...vote, isConfirmed: true }),
			},
			onClose: () => setPendingVote(undefined),
			onClosed: () => pendingVote?.isConfirmed && pendingVote.sendVote(),
		},
	};
}
