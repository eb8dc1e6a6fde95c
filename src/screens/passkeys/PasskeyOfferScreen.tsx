import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useAddPasskey } from './useAddPasskey';

export function PasskeyOfferScreen(): ReactElement {
	const { t } = useTranslation(['passkeys', 'common']);
	const { closeScreen } = useScreenExit();
	const addPasskey = useAddPasskey();

	async function acceptOffer(): Promise<void> {
		if (await addPasskey()) {
			closeScreen();
		}
	}

	return (
		<FormScreen
			backButton="close"
			offlineMessage={t('offline')}
			footer={
				<>
					<Button label={t('add')} icon="fingerprint" onPress={acceptOffer} />
					<Button label={t('common:notNow')} variant="text" size="medium" onPress={closeScreen} />
				</>
			}
		>
			<EmptyState emoji="🔑" color="teal" title={t('offer.title')} message={t('explanation')} />
			<Notice icon="shield-check-outline" message={t('privacyNote')} />
		</FormScreen>
	);
}
