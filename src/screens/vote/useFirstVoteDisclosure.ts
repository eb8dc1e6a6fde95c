import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DisclosureSheetProps } from './DisclosureSheet';

interface FirstVoteDisclosure {
	sheetProps: DisclosureSheetProps;
	confirmVote(sendVote: () => void): void;
}

interface PendingVote {
	sendVote(): void;
}

/** Holds an account's first vote back until the student has seen the disclosure and confirmed. */
export function useFirstVoteDisclosure(hasVotedBefore: boolean): FirstVoteDisclosure {
	const { t } = useTranslation('vote');
	const [pendingVote, setPendingVote] = useState<PendingVote>();
	// Not state: on Android, the sheet calls the `onClosed` of its last open render.
	const confirmedVoteRef = useRef<PendingVote>(undefined);

	function closeSheet(confirmedVote?: PendingVote): void {
		confirmedVoteRef.current = confirmedVote;
		setPendingVote(undefined);
	}

	function sendConfirmedVote(): void {
		confirmedVoteRef.current?.sendVote();
		confirmedVoteRef.current = undefined;
	}

	return {
		confirmVote: (sendVote) => (hasVotedBefore ? sendVote() : setPendingVote({ sendVote })),
		sheetProps: {
			isOpen: pendingVote !== undefined,
			action: {
				label: t('disclosure.sendVote'),
				onPress: () => pendingVote && closeSheet(pendingVote),
			},
			onClose: () => pendingVote && closeSheet(),
			onClosed: sendConfirmedVote,
		},
	};
}
