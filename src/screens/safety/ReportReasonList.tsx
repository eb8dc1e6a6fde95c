import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportReason, ReportTargetType } from '../../api/reports';
import { ChoiceRow } from '../../components/ChoiceRow';
import { FieldGroup } from '../../components/FieldGroup';
import { Icon, type IconName } from '../../components/Icon';
import { IconLabel } from '../../components/IconLabel';

interface ReportReasonListProps {
	targetType: ReportTargetType;
	value: ReportReason | undefined;
	onChange(reason: ReportReason): void;
}

interface ReasonOption {
	reason: ReportReason;
	icon: IconName;
	/** Defaults to every type. */
	targetTypes?: ReportTargetType[];
}

const REASON_OPTIONS: ReasonOption[] = [
	{ reason: 'about_me', icon: 'hand-back-right-outline', targetTypes: ['post', 'comment'] },
	{ reason: 'bullying', icon: 'emoticon-sad-outline' },
	{ reason: 'threat', icon: 'alert-outline' },
	{ reason: 'sexual', icon: 'eye-off-outline' },
	{ reason: 'self_harm', icon: 'heart-outline' },
	{ reason: 'personal_information', icon: 'card-account-details-outline' },
	{ reason: 'not_a_student', icon: 'school-outline', targetTypes: ['user'] },
	{ reason: 'spam', icon: 'bullhorn-outline' },
	{ reason: 'other', icon: 'dots-horizontal-circle-outline' },
];

export function ReportReasonList({
	targetType,
	value,
	onChange,
}: ReportReasonListProps): ReactElement {
	const { t } = useTranslation('safety', { keyPrefix: 'report' });
	const options = REASON_OPTIONS.filter(
		({ targetTypes }) => targetTypes?.includes(targetType) ?? true,
	);

	return (
		<>
			<IconLabel icon="lock-outline" label={t('privacy')} />
			<View role="radiogroup" aria-label={t('reasonLabel')}>
				<FieldGroup>
					{options.map(({ reason, icon }) => (
						<ChoiceRow
							key={reason}
							leading={
								<Icon
									name={icon}
									size={22}
									color={reason === value ? 'accentText' : 'supportingText'}
								/>
							}
							title={t(`reasons.${reason}`)}
							isSelected={reason === value}
							onPress={() => onChange(reason)}
						/>
					))}
				</FieldGroup>
			</View>
		</>
	);
}
