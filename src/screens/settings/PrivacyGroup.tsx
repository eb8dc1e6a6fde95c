import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import { useUpdateProfile } from '../../api/profile';
import { FieldGroup } from '../../components/FieldGroup';
import type { IconName } from '../../components/Icon';
import { NavigationRow } from '../../components/NavigationRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToast } from '../../hooks/useToast';

export function PrivacyGroup(): ReactElement {
	const { t } = useTranslation(['settings', 'safety']);
	const navigation = useAppNavigation();

	return (
		<FieldGroup title={t('privacy.title')} footnote={t('privacy.footnote')}>
			<PrivacySwitch icon="account-search-outline" field="suggestToClassmates" />
			<PrivacySwitch icon="heart-outline" field="acceptsInterest" />
			<NavigationRow
				icon="account-cancel-outline"
				title={t('safety:blocked.title')}
				onPress={() => navigation.navigate('BlockedUsers')}
			/>
			<NavigationRow
				icon="volume-off"
				title={t('safety:muted.title')}
				onPress={() => navigation.navigate('Muted')}
			/>
		</FieldGroup>
	);
}

interface PrivacySwitchProps {
	icon: IconName;
	field: 'suggestToClassmates' | 'acceptsInterest';
}

/** Shows the new value while it is being saved, and the saved one again if that fails. */
function PrivacySwitch({ icon, field }: PrivacySwitchProps): ReactElement {
	const { t } = useTranslation('settings');
	const savedValue = useCurrentUser()[field];
	const { mutate, isPending, variables } = useUpdateProfile();
	const { showErrorToast } = useToast();

	function saveValue(value: boolean): void {
		// Two requests in flight could reach the server in either order.
		if (!isPending) {
			mutate({ [field]: value }, { onError: showErrorToast });
		}
	}

	return (
		<SwitchRow
			icon={icon}
			title={t(`privacy.${field}.title`)}
			subtitle={t(`privacy.${field}.description`)}
			value={isPending ? variables[field] === true : savedValue}
			onChange={saveValue}
		/>
	);
}
