import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideVerification } from '../../api/moderation';
import { AppText } from '../../components/AppText';
import { ReasonSheet, type SheetState } from './ReasonSheet';

interface RejectSheetProps extends SheetState {
	verificationId: string;
}

const PRESET_NAMES = ['unreadable', 'otherSchool', 'notAnId'] as const;

export function RejectSheet({ verificationId, ...sheetState }: RejectSheetProps): ReactElement {
	const { t } = useTranslation('moderation');
	const decideVerification = useDecideVerification();

	return (
		<ReasonSheet
			{...sheetState}
			title={t('reject.title')}
			submitLabel={t('reject.submit')}
			successMessage={t('actions.reject')}
			presets={PRESET_NAMES.map((name) => ({
				label: t(`reject.presets.${name}.label`),
				reason: t(`reject.presets.${name}.reason`),
			}))}
			onSubmit={(reason) =>
				decideVerification.mutateAsync({ id: verificationId, body: { action: 'reject', reason } })
			}
		>
			<AppText variant="small" color="supportingText">
				{t('reject.message')}
			</AppText>
		</ReasonSheet>
	);
}
