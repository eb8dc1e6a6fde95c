import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import { useAcceptRules } from '../../api/verifications';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { CommunityRules } from '../../components/CommunityRules';
import { useToast } from '../../hooks/useToast';
import { OnboardingScreen } from './OnboardingScreen';

export function CommunityRulesScreen(): ReactElement {
	const { t } = useTranslation('onboarding');
	const { minimumAge } = useCurrentUser();
	const { showErrorToast } = useToast();
	const acceptRules = useAcceptRules();
	const [confirmsMinimumAge, setConfirmsMinimumAge] = useState(false);

	function submitAcceptance(): void {
		acceptRules.mutate({ confirmsMinimumAge, acceptsRules: true }, { onError: showErrorToast });
	}

	return (
		<OnboardingScreen
			heading={t('rules.title')}
			subheading={t('rules.message')}
			footer={
				<>
					<ChoiceRow
						role="checkbox"
						title={t('rules.confirmAge', { minimumAge })}
						titleVariant="bodyStrong"
						isSelected={confirmsMinimumAge}
						onPress={() => setConfirmsMinimumAge(!confirmsMinimumAge)}
					/>
					<Button
						label={t('rules.accept')}
						disabled={!confirmsMinimumAge}
						isLoading={acceptRules.isPending}
						onPress={submitAcceptance}
					/>
				</>
			}
		>
			<CommunityRules />
		</OnboardingScreen>
	);
}
