import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useToast } from '../../hooks/useToast';

export function PermissionNotice({
	permission,
}: {
	permission: 'denied' | 'blocked';
}): ReactElement {
	const { t } = useTranslation(['notifications', 'common']);
	const { requestPermission, openSettings } = useNotificationPermission();
	const { showErrorToast } = useToast();
	const isBlocked = permission === 'blocked';

	return (
		<Notice
			tone={isBlocked ? 'warning' : 'info'}
			icon={isBlocked ? 'bell-off-outline' : 'bell-ring-outline'}
			title={t(`permission.${permission}.title`)}
			message={t(`permission.${permission}.message`)}
			action={
				<Button
					size="small"
					label={t(isBlocked ? 'common:openSettings' : 'permission.allow')}
					onPress={() => (isBlocked ? openSettings() : requestPermission()).catch(showErrorToast)}
				/>
			}
		/>
	);
}
