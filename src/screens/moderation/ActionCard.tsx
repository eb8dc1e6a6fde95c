import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ModerationAction, useLiftSuspension } from '../../api/moderation';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { IconTile } from '../../components/IconTile';
import { Tag } from '../../components/Tag';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFormatters } from '../../hooks/useFormatters';
import { actionAppearances } from './actionAppearances';
import { CardHeader } from './CardHeader';
import { CaseContent } from './CaseContent';
import { sharedStyles } from './sharedStyles';
import { useCaseHeading } from './useCaseHeading';

export function ActionCard({ action }: { action: ModerationAction }): ReactElement {
	const { kind, reportCase, reason, suspensionEndsAt, isSuspensionActive } = action;
	const { t } = useTranslation(['moderation', 'common']);
	const { formatDateTime } = useFormatters();
	const formatCaseHeading = useCaseHeading();
	const runConfirmedAction = useConfirmedAction();
	const liftSuspension = useLiftSuspension();

	function getSuspensionStatus(): string {
		if (!isSuspensionActive) {
			return t('history.ended');
		}
		return suspensionEndsAt
			? t('history.until', { date: formatDateTime(suspensionEndsAt) })
			: t('history.untilLifted');
	}

	function confirmLift(caseId: string): Promise<boolean> {
		return runConfirmedAction({
			dialog: {
				title: t('lift.title'),
				message: t('lift.message'),
				confirmLabel: t('lift.confirm'),
				icon: actionAppearances.lift.icon,
			},
			runAction: () => liftSuspension.mutateAsync(caseId),
			successMessage: t('actions.lift'),
		});
	}

	return (
		<Card style={sharedStyles.card}>
			<CardHeader
				leading={<IconTile {...actionAppearances[kind]} />}
				title={t(`actions.${kind}`)}
				subtitle={action.moderatorEmail ?? t('history.formerModerator')}
				time={action.createdAt}
			/>
			{kind === 'suspend' && (
				<Tag
					label={getSuspensionStatus()}
					icon="clock-outline"
					tone={isSuspensionActive ? 'error' : 'neutral'}
				/>
			)}
			{!!reason && <AppText variant="small">{t('common:suspended.message', { reason })}</AppText>}
			{reportCase && (
				<CaseContent reportCase={reportCase}>
					<IconLabel icon="flag-outline" label={formatCaseHeading(reportCase)} />
				</CaseContent>
			)}
			{reportCase && isSuspensionActive && (
				<Button
					size="medium"
					variant="secondary"
					label={t('lift.action')}
					onPress={() => confirmLift(reportCase.id)}
				/>
			)}
		</Card>
	);
}
