import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePasskeys } from '../../api/passkeys';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldGroup } from '../../components/FieldGroup';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonRows } from '../../components/Skeleton';
import { useServices } from '../../providers/ServicesProvider';
import { PasskeyRow } from './PasskeyRow';
import { useAddPasskey } from './useAddPasskey';

export function PasskeysScreen(): ReactElement {
	const { t } = useTranslation('passkeys');
	const isSupported = useServices().passkeys.isSupported();
	const query = usePasskeys();
	const addPasskey = useAddPasskey();

	return (
		<Screen
			title={t('title')}
			offlineMessage={t('offline')}
			footer={
				isSupported ? (
					<Button label={t('add')} icon="plus" onPress={addPasskey} />
				) : (
					<Notice tone="neutral" message={t('unsupported')} />
				)
			}
		>
			<ScrollContent onRefresh={query.refetch}>
				<QueryView query={query} skeleton={<SkeletonRows count={2} />}>
					{({ items }) =>
						items.length === 0 ? (
							<EmptyState
								emoji="🔑"
								color="teal"
								title={t('emptyTitle')}
								message={t('explanation')}
							/>
						) : (
							<>
								<Notice icon="fingerprint" message={t('explanation')} />
								<FieldGroup footnote={t('privacyNote')}>
									{items.map((passkey) => (
										<PasskeyRow key={passkey.id} passkey={passkey} />
									))}
								</FieldGroup>
							</>
						)
					}
				</QueryView>
			</ScrollContent>
		</Screen>
	);
}
