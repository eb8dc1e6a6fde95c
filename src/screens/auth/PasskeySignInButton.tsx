import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInWithPasskey } from '../../api/passkeys';
import { Button } from '../../components/Button';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../providers/ServicesProvider';

export function PasskeySignInButton(): ReactElement | null {
	const { t } = useTranslation('passkeys');
	const { showToast, showErrorToast } = useToast();
	const { passkeys } = useServices();
	const signInWithPasskey = useSignInWithPasskey(passkeys);

	async function startSignIn(): Promise<void> {
		const status = await signInWithPasskey.mutateAsync().catch(showErrorToast);
		if (status === 'notFound') {
			showToast(t('signIn.notFound'), 'info');
		}
	}

	if (!passkeys.isSupported()) {
		return null;
	}
	return (
		<Button variant="overlay" icon="fingerprint" label={t('signIn.action')} onPress={startSignIn} />
	);
}
