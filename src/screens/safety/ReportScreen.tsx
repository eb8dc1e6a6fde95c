import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isEmergencyReason, type ReportReason, useCreateReport } from '../../api/reports';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { SheetFrame } from '../../components/SheetFrame';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ScreenProps } from '../../navigation/types';
import { EmergencyNotice } from './EmergencyNotice';
import { ReportReasonList } from './ReportReasonList';
import { ReportResult } from './ReportResult';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
	const { targetType, targetId } = route.params;
	const { t } = useTranslation(['safety', 'common']);
	const getErrorMessage = useErrorMessage();
	const [reason, setReason] = useState<ReportReason>();
	const { data: outcome, error, isPending, mutate: createReport } = useCreateReport();

	/** Also closes the screen below if it showed only the item, which the reporter no longer sees. */
	function closeResult(): void {
		const previousRoute = navigation.getState().routes.at(-2)?.name;
		const isItemScreen =
			(targetType === 'post' && previousRoute === 'Post') ||
			(targetType === 'ask' && previousRoute === 'AnswerAsk');
		navigation.pop(isItemScreen && outcome !== 'kept' ? 2 : 1);
	}

	if (outcome) {
		return (
			<SheetFrame
				key="result"
				title={t(`report.outcomeTitles.${outcome}`)}
				onClose={closeResult}
				footer={<Button label={t('common:done')} onPress={closeResult} />}
			>
				<ReportResult
					target={route.params}
					outcome={outcome}
					isEmergency={isEmergencyReason(reason)}
					onClose={closeResult}
				/>
			</SheetFrame>
		);
	}
	return (
		<SheetFrame
			title={t(`report.titles.${targetType}`)}
			onClose={navigation.goBack}
			footer={
				<>
					{!!error && isEmergencyReason(reason) && <EmergencyNotice />}
					<FieldError message={error ? getErrorMessage(error) : undefined} />
					<Button
						label={t('report.send')}
						disabled={!reason}
						isLoading={isPending}
						onPress={() => reason && createReport({ targetType, targetId, reason })}
					/>
				</>
			}
		>
			<ReportReasonList targetType={targetType} value={reason} onChange={setReason} />
		</SheetFrame>
	);
}
