import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CommunityRules } from '../../components/CommunityRules';
import { NavigationRow } from '../../components/NavigationRow';
import { Sheet } from '../../components/Sheet';

export function CommunityRulesRow(): ReactElement {
	const { t } = useTranslation('settings');
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	return (
		<>
			<NavigationRow
				icon="hand-heart-outline"
				title={t('communityRules')}
				onPress={() => setIsSheetOpen(true)}
			/>
			<Sheet isOpen={isSheetOpen} title={t('communityRules')} onClose={() => setIsSheetOpen(false)}>
				<CommunityRules />
			</Sheet>
		</>
	);
}
