import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../providers/ServicesProvider';
import type { PermissionRefusal } from './useLocationCheck';

interface LocationPermissionNoticeProps {
	refusal: PermissionRefusal;
	/** Called when the student chooses to grant the permission after all. */
	onReset(): void;
}

export function LocationPermissionNotice({
	refusal,
	onReset,
}: LocationPermissionNoticeProps): ReactElement {
	const { t } = useTranslation(['onboarding', 'common']);
	const { location } = useServices();
	const { showErrorToast } = useToast();

	const action =
		refusal === 'blocked'
			? {
					label: t('common:openSettings'),
					onPress: () => location.openSettings().then(onReset, showErrorToast),
				}
			: { label: t('location.permission.reset'), onPress: onReset };

	return (
		<Notice
			tone="warning"
			icon="map-marker-off-outline"
			title={t('location.permission.title')}
			message={t('location.permission.message')}
			action={<Button variant="paper" size="small" {...action} />}
		/>
	);
}
