import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ReportCase, type SuspensionDuration, useDecideCase } from '../../api/moderation';
import { AppText } from '../../components/AppText';
import { OptionGrid } from '../../components/OptionGrid';
import { ReasonSheet, type SheetState } from './ReasonSheet';

interface SuspendSheetProps extends SheetState {
	reportCase: ReportCase;
}

const DURATIONS: SuspensionDuration[] = ['one_day', 'seven_days', 'thirty_days', 'until_lifted'];
const PRESET_REASONS = ['bullying', 'threat', 'sexual', 'spam'] as const;

export function SuspendSheet({ reportCase, ...sheetState }: SuspendSheetProps): ReactElement {
	const { id, targetType, isAnonymous, snapshots } = reportCase;
	const { t } = useTranslation('moderation');
	const decideCase = useDecideCase();
	const [duration, setDuration] = useState<SuspensionDuration>('one_day');
	const nickname = snapshots.at(-1)?.authorNickname;
	const contentKind = isAnonymous ? 'anonymous' : 'named';

	return (
		<ReasonSheet
			{...sheetState}
			title={nickname ? t('suspend.namedTitle', { nickname }) : t('suspend.title')}
			submitLabel={t(`suspend.submit.${duration}`)}
			successMessage={t('actions.suspend')}
			presets={PRESET_REASONS.map((reason) => ({
				label: t(`reasons.${reason}`),
				reason: t(`suspend.presets.${reason}`),
			}))}
			onSubmit={(reason) =>
				decideCase.mutateAsync({ id, body: { action: 'suspend', duration, reason } })
			}
		>
			<AppText variant="small" color="supportingText">
				{t(`suspend.messages.${targetType === 'user' ? 'user' : contentKind}`)}
			</AppText>
			<OptionGrid
				columnCount={DURATIONS.length}
				options={DURATIONS.map((value) => ({ value, label: t(`suspend.durations.${value}`) }))}
				value={duration}
				onChange={setDuration}
			/>
		</ReasonSheet>
	);
}
