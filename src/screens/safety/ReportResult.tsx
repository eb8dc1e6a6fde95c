import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import type { ReportOutcome } from '../../api/reports';
import { FieldGroup } from '../../components/FieldGroup';
import { NavigationRow } from '../../components/NavigationRow';
import { Notice } from '../../components/Notice';
import { useAnswerRemoval } from '../../hooks/useAnswerRemoval';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBlockStudent } from '../../hooks/useBlockStudent';
import type { AppParamList } from '../../navigation/types';
import { EmergencyNotice } from './EmergencyNotice';

interface ReportResultProps {
	target: AppParamList['Report'];
	outcome: ReportOutcome;
	isEmergency: boolean;
	onClose(): void;
}

/** What a report did, and what else the student can do. */
export function ReportResult({
	target,
	outcome,
	isEmergency,
	onClose,
}: ReportResultProps): ReactElement {
	const { targetType, targetId, author, canMuteSender } = target;
	const { t } = useTranslation('safety', { keyPrefix: 'report' });
	const navigation = useAppNavigation();
	const { school, supportEmail } = useCurrentUser();
	const blockStudent = useBlockStudent();
	const muteSender = useAnswerRemoval('mute');
	const isReceived = outcome === 'received' || outcome === 'takedown';
	const resultKey = outcome === 'received' && targetType === 'user' ? 'userReceived' : outcome;

	async function closeOnSuccess(action: Promise<boolean>): Promise<void> {
		if ((await action) && navigation.isFocused()) {
			onClose();
		}
	}

	function openHelp(): void {
		onClose();
		navigation.navigate('Help');
	}

	return (
		<>
			{isEmergency && <EmergencyNotice />}
			<Notice
				tone={isReceived ? 'success' : 'neutral'}
				title={t(`results.${resultKey}.title`)}
				message={
					isReceived && !school?.hasModerator
						? t('noModerator', { supportEmail })
						: t(`results.${resultKey}.message`)
				}
			/>
			<FieldGroup>
				{author && (
					<NavigationRow
						icon="account-cancel-outline"
						tone="error"
						title={t('block', { nickname: author.nickname })}
						subtitle={t('blockDescription')}
						onPress={() => closeOnSuccess(blockStudent(author))}
					/>
				)}
				{canMuteSender && (
					<NavigationRow
						icon="volume-off"
						tone="warning"
						title={t('mute')}
						subtitle={t('muteDescription')}
						onPress={() => closeOnSuccess(muteSender(targetId))}
					/>
				)}
				<NavigationRow
					icon="lifebuoy"
					title={t('help')}
					subtitle={t('helpDescription')}
					onPress={openHelp}
				/>
			</FieldGroup>
		</>
	);
}
