import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAsk } from '../../api/asks';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useScreenExit } from '../../hooks/useScreenExit';

export function OwnAskMenu({ askId }: { askId: string }): ReactElement {
	const { t } = useTranslation(['ask', 'common']);
	const navigation = useAppNavigation();
	const { closeScreen } = useScreenExit();
	const runConfirmedAction = useConfirmedAction();
	const deletion = useDeleteAsk();

	async function deleteAsk(): Promise<void> {
		const isDeleted = await runConfirmedAction({
			dialog: {
				title: t('deletion.title'),
				message: t('deletion.message'),
				confirmLabel: t('common:delete'),
				icon: 'trash-can-outline',
				isDestructive: true,
			},
			runAction: () => deletion.mutateAsync(askId),
			successMessage: t('deletion.done'),
		});
		if (isDeleted) {
			closeScreen();
		}
	}

	return (
		<OverflowMenu
			actions={[
				{
					label: t('answers.muted'),
					icon: 'volume-off',
					onPress: () => navigation.navigate('Muted'),
				},
				{
					label: t('deletion.action'),
					icon: 'trash-can-outline',
					isDestructive: true,
					onPress: deleteAsk,
				},
			]}
		/>
	);
}
