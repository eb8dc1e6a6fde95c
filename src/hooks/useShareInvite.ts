import { useTranslation } from 'react-i18next';
import { useCreateInvite } from '../api/friends';
import { useServices } from '../providers/ServicesProvider';
import { useToast } from './useToast';

/** Returns a function that opens the system's share dialog with the student's invite link. */
export function useShareInvite(): () => Promise<void> {
	const { t } = useTranslation('friends');
	const { sharing } = useServices();
	const { showErrorToast } = useToast();
	const createInvite = useCreateInvite();

	return async () => {
		try {
			const { url } = await createInvite.mutateAsync();
			await sharing.shareText(t('inviteCard.sharedText', { url }));
		} catch (error) {
			showErrorToast(error);
		}
	};
}
