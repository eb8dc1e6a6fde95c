import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '../../components/ChoiceCard';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';

export type ProofMethod = 'location' | 'photo';

interface ProofMethodChoiceProps {
	method: ProofMethod;
	isLocationOffered: boolean;
	hasModerator: boolean;
	onChange(method: ProofMethod): void;
}

export function ProofMethodChoice({
	method,
	isLocationOffered,
	hasModerator,
	onChange,
}: ProofMethodChoiceProps): ReactElement {
	const { t } = useTranslation('onboarding');

	return (
		<>
			{isLocationOffered && (
				<>
					<SectionHeader title={t('proof.chooseOne')} />
					<ChoiceCard
						icon="map-marker-radius-outline"
						title={t('location.title')}
						titleAccessory={<Tag tone="success" label={t('location.instant')} />}
						subtitle={t('location.description')}
						isSelected={method === 'location'}
						onPress={() => onChange('location')}
					/>
				</>
			)}
			<ChoiceCard
				icon="card-account-details-outline"
				title={t('idPhoto.title')}
				subtitle={t(hasModerator ? 'idPhoto.description' : 'idPhoto.noModerator')}
				isSelected={method === 'photo'}
				onPress={() => onChange('photo')}
			/>
		</>
	);
}
