import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useExportData } from '../../api/dataExport';
import { Row } from '../../components/Row';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../providers/ServicesProvider';
import { useAppTheme } from '../../theme';

const EXPORT_FILE_NAME = 'hallnote-data.json';

export function ExportRow(): ReactElement {
	const { t } = useTranslation(['settings', 'common']);
	const { colors } = useAppTheme();
	const { sharing } = useServices();
	const { showErrorToast } = useToast();
	const confirm = useConfirm();
	const { mutateAsync: fetchExport, isPending } = useExportData();

	async function shareExport(): Promise<void> {
		const isConfirmed = await confirm({
			icon: 'download-outline',
			title: t('export.dialogTitle'),
			message: t('export.message'),
			confirmLabel: t('export.confirm'),
		});
		if (isConfirmed) {
			await sharing.shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(await fetchExport(), null, 2));
		}
	}

	return (
		<Row
			icon="download-outline"
			title={t('export.title')}
			disabled={isPending}
			trailing={
				isPending && <ActivityIndicator aria-label={t('common:loading')} color={colors.text} />
			}
			onPress={() => shareExport().catch(showErrorToast)}
		/>
	);
}
