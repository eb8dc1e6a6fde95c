import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type ReportCase, useDecideCase } from '../../api/moderation';
import { isEmergencyReason, type ReportReason } from '../../api/reports';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { Tone } from '../../theme';
import { actionAppearances } from './actionAppearances';
import { CardHeader } from './CardHeader';
import { CaseContent } from './CaseContent';
import { sharedStyles } from './sharedStyles';
import { useCaseHeading } from './useCaseHeading';

interface CaseCardProps {
	reportCase: ReportCase;
	onSuspend(): void;
}

const reasonTones: Record<ReportReason, Tone> = {
	threat: 'error',
	self_harm: 'error',
	sexual: 'error',
	bullying: 'error',
	about_me: 'warning',
	personal_information: 'warning',
	spam: 'warning',
	not_a_student: 'info',
	other: 'neutral',
};

const visibilityIcons = {
	visible: 'eye-outline',
	hidden: 'eye-off-outline',
	deleted: 'trash-can-outline',
} as const;

const buttonProps = { size: 'medium', style: sharedStyles.button } as const;

export function CaseCard({ reportCase, onSuspend }: CaseCardProps): ReactElement {
	const { id, targetType, reasons, visibility, snapshots } = reportCase;
	const { t } = useTranslation('moderation');
	const formatCaseHeading = useCaseHeading();
	const runConfirmedAction = useConfirmedAction();
	const decideCase = useDecideCase();
	const isUser = targetType === 'user';
	const canHide = !isUser || snapshots.some(({ photos }) => photos.length > 0);

	function confirmDecision(action: 'dismiss' | 'hide' | 'require_photo'): Promise<boolean> {
		return runConfirmedAction({
			dialog: {
				title: t(`decisions.${action}.title`),
				message: t(`decisions.${action}.${isUser ? 'userMessage' : 'message'}`),
				confirmLabel: t(`decisions.${action}.action`),
				icon: actionAppearances[action].icon,
			},
			runAction: () => decideCase.mutateAsync({ id, body: { action } }),
			successMessage: t(`actions.${action}`),
		});
	}

	return (
		<Card style={sharedStyles.card}>
			<CardHeader title={formatCaseHeading(reportCase)} time={reportCase.createdAt} />
			<View style={sharedStyles.wrappingRow}>
				{reportCase.isUrgent && <Tag label={t('cases.urgent')} tone="error" icon="alert" />}
				{reasons.map((reason) => (
					<Tag key={reason} label={t(`reasons.${reason}`)} tone={reasonTones[reason]} />
				))}
			</View>
			<CaseContent reportCase={reportCase}>
				{!isUser && (
					<IconLabel icon={visibilityIcons[visibility]} label={t(`visibility.${visibility}`)} />
				)}
			</CaseContent>
			{reasons.some(isEmergencyReason) && (
				<Notice tone="warning" icon="phone-alert-outline" message={t('cases.emergency')} />
			)}
			<View style={sharedStyles.wrappingRow}>
				<Button
					{...buttonProps}
					variant="neutral"
					label={t('decisions.dismiss.action')}
					onPress={() => confirmDecision('dismiss')}
				/>
				{canHide && (
					<Button
						{...buttonProps}
						label={t('decisions.hide.action')}
						onPress={() => confirmDecision('hide')}
					/>
				)}
				<Button
					{...buttonProps}
					variant="destructive"
					label={t('suspend.action')}
					onPress={onSuspend}
				/>
			</View>
			{!reportCase.isAnonymous && (
				<Button
					size="small"
					variant="text"
					icon={actionAppearances.require_photo.icon}
					label={t('decisions.require_photo.action')}
					onPress={() => confirmDecision('require_photo')}
				/>
			)}
		</Card>
	);
}
