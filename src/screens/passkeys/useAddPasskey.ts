import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useRegisterPasskey } from '../../api/passkeys';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../providers/ServicesProvider';

/** The function shows the outcome in a toast, and resolves to whether this phone has a passkey. */
export function useAddPasskey(): () => Promise<boolean> {
	const { t } = useTranslation('passkeys');
	const { showToast, showErrorToast } = useToast();
	const registerPasskey = useRegisterPasskey(useServices().passkeys);

	return async () => {
		try {
			switch (await registerPasskey.mutateAsync(Platform.OS === 'android' ? 'android' : 'ios')) {
				case 'completed':
					showToast(t('added'));
					return true;
				case 'alreadyRegistered':
					showToast(t('alreadyRegistered'), 'info');
					return true;
				default:
					return false;
			}
		} catch (error) {
			showErrorToast(error);
			return false;
		}
	};
}
