import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import { useAcceptRules } from '../../api/verifications';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmojiTile } from '../../components/EmojiTile';
import { FieldGroup } from '../../components/FieldGroup';
import { Row } from '../../components/Row';
import { useToast } from '../../hooks/useToast';
import { OnboardingScreen } from './OnboardingScreen';

const RULES = [
	{ key: 'kindness', emoji: '💛', color: 'violet' },
	{ key: 'privacy', emoji: '🔒', color: 'blue' },
	{ key: 'honesty', emoji: '🎒', color: 'teal' },
	{ key: 'reporting', emoji: '🙋', color: 'orange' },
] as const;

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
			<FieldGroup footnote={t('rules.consequence')}>
				{RULES.map(({ key, emoji, color }) => (
					<Row
						key={key}
						leading={<EmojiTile emoji={emoji} color={color} size={48} />}
						title={t(`rules.${key}.title`)}
						subtitle={t(`rules.${key}.message`)}
					/>
				))}
			</FieldGroup>
		</OnboardingScreen>
	);
}
