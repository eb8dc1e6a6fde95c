import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import { type DeletionPreview, useDeletionPreview, useRequestDeletion } from '../../api/deletion';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppDispatch } from '../../store/hooks';
import { clearSession } from '../../store/sessionThunks';
import { AnonymousTextSheet } from './AnonymousTextSheet';
import { DeletionConsequences, DeletionConsequencesSkeleton } from './DeletionConsequences';

export function DeleteAccountScreen(): ReactElement {
	const { t } = useTranslation('settings');
	const { isPrime } = useCurrentUser();
	const dispatch = useAppDispatch();
	const runConfirmedAction = useConfirmedAction();
	const previewQuery = useDeletionPreview();
	const requestDeletion = useRequestDeletion();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function confirmDeletion(preview: DeletionPreview, erasesAnonymousText: boolean): void {
		void runConfirmedAction({
			dialog: {
				icon: 'trash-can-outline',
				title: t('deleteAccount.dialog.title'),
				message: t('deleteAccount.dialog.message'),
				confirmLabel: t('deleteAccount.dialog.confirm'),
				cancelLabel: t('deleteAccount.dialog.cancel'),
				isDestructive: true,
			},
			async runAction() {
				await requestDeletion.mutateAsync({ erasesAnonymousText });
				await dispatch(clearSession());
			},
			successMessage: t('deleteAccount.requested', { days: preview.erasureDelayDays }),
		});
	}

	function startDeletion(preview: DeletionPreview): void {
		if (preview.hasAnonymousText) {
			setIsSheetOpen(true);
		} else {
			confirmDeletion(preview, true);
		}
	}

	return (
		<FormScreen
			title={t('deleteAccount.title')}
			offlineMessage={t('offline')}
			footer={
				previewQuery.data && (
					<Button
						variant="danger"
						label={t('deleteAccount.submit')}
						isLoading={requestDeletion.isPending}
						onPress={() => startDeletion(previewQuery.data)}
					/>
				)
			}
		>
			{isPrime && <Notice tone="warning" message={t('deleteAccount.prime')} />}
			<QueryView query={previewQuery} skeleton={<DeletionConsequencesSkeleton />}>
				{(preview) => (
					<>
						<DeletionConsequences erasureDelayDays={preview.erasureDelayDays} />
						<AnonymousTextSheet
							isOpen={isSheetOpen}
							onClose={() => setIsSheetOpen(false)}
							onSubmit={(erasesAnonymousText) => confirmDeletion(preview, erasesAnonymousText)}
						/>
					</>
				)}
			</QueryView>
		</FormScreen>
	);
}
