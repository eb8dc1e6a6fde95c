import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type Me, useCurrentUser, useMe } from '../../api/account';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldGroup } from '../../components/FieldGroup';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import type { ScreenProps } from '../../navigation/types';
import { OnboardingScreen } from './OnboardingScreen';

const DECISION_POLL_INTERVAL_MS = 15_000;

const APPEARANCES = {
	pending: { emoji: '⏳', color: 'blue', tone: 'warning' },
	rejected: { emoji: '🤔', color: 'orange', tone: 'error' },
	photoRequired: { emoji: '📸', color: 'violet', tone: 'info' },
} as const;

function getVerificationState({ status }: Me): keyof typeof APPEARANCES {
	return status === 'pending' || status === 'rejected' ? status : 'photoRequired';
}

function useDecisionPolling(isPending: boolean): void {
	const { refetch } = useMe();

	useEffect(() => {
		if (!isPending) {
			return;
		}
		const interval = setInterval(
			() => refetch({ cancelRefetch: false }),
			DECISION_POLL_INTERVAL_MS,
		);
		return () => clearInterval(interval);
	}, [isPending, refetch]);
}

export function VerificationStatusScreen({
	navigation,
}: ScreenProps<'VerificationStatus'>): ReactElement {
	const { t } = useTranslation('onboarding');
	const user = useCurrentUser();
	const { school, grade, classNo, rejectionReason, requiresPhotoVerification } = user;
	const state = getVerificationState(user);
	const { emoji, color, tone } = APPEARANCES[state];
	const isPending = state === 'pending';
	const canCheckLocation = school?.allowsLocationCheck && !requiresPhotoVerification;
	useDecisionPolling(isPending);

	const proofButton = school && (!isPending || canCheckLocation) && (
		<Button
			label={t(`status.${state}.action`)}
			onPress={() => navigation.navigate('SchoolProof', { school })}
		/>
	);
	const schoolButton = !requiresPhotoVerification && (
		<Button
			variant="secondary"
			label={t('status.chooseAnotherSchool')}
			onPress={() => navigation.navigate('SchoolSearch')}
		/>
	);

	return (
		<OnboardingScreen
			step="proof"
			footer={
				(proofButton || schoolButton) && (
					<>
						{proofButton}
						{schoolButton}
					</>
				)
			}
		>
			<EmptyState
				emoji={emoji}
				color={color}
				title={t(`status.${state}.title`)}
				message={t(`status.${state}.message`)}
			/>
			{!!rejectionReason && (
				<Notice tone="error" title={t('status.rejected.reason')} message={rejectionReason} />
			)}
			{isPending && !school?.hasModerator && (
				<Notice tone="warning" message={t('idPhoto.noModerator')} />
			)}
			{school && (
				<FieldGroup>
					<Row
						icon="school-outline"
						title={school.name}
						subtitle={t('status.gradeAndClass', { grade, classNo })}
						trailing={<Tag tone={tone} label={t(`status.${state}.tag`)} />}
					/>
				</FieldGroup>
			)}
		</OnboardingScreen>
	);
}
