import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useShareInvite } from '../../hooks/useShareInvite';

interface InviteEmptyStateProps {
	emoji: string;
	title: string;
	message: string;
}

/** An empty state whose next action is to share the invite link. */
export function InviteEmptyState(props: InviteEmptyStateProps): ReactElement {
	const { t } = useTranslation('friends');
	const shareInvite = useShareInvite();

	return (
		<EmptyState
			{...props}
			action={{
				label: t('inviteCard.action'),
				icon: 'share-variant-outline',
				variant: 'secondary',
				onPress: shareInvite,
			}}
		/>
	);
}
