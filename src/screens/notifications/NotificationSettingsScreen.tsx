import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldGroup } from '../../components/FieldGroup';
import { FormScreen } from '../../components/FormScreen';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNotificationToggles } from '../../hooks/useNotificationToggles';
import { useToast } from '../../hooks/useToast';
import type { NotificationToggle } from '../../storage/preferences';
import { PermissionNotice } from './PermissionNotice';

export function NotificationSettingsScreen(): ReactElement {
	const { t } = useTranslation('notifications', { keyPrefix: 'settings' });
	const { permission } = useNotificationPermission();
	const { isEnabled } = useNotificationToggles();

	return (
		<FormScreen title={t('title')}>
			{permission && permission !== 'granted' && <PermissionNotice permission={permission} />}
			<FieldGroup title={t('groups.polls')}>
				<ToggleRow toggle="votes" icon="email-heart-outline" />
				<ToggleRow toggle="reminder" icon="timer-outline" />
			</FieldGroup>
			<FieldGroup title={t('groups.chat')}>
				<ToggleRow toggle="messages" icon="chat-outline" />
				<ToggleRow toggle="messagePreviews" icon="eye-outline" disabled={!isEnabled('messages')} />
			</FieldGroup>
			<FieldGroup title={t('groups.activity')}>
				<ToggleRow toggle="asks" icon="tooltip-question-outline" />
				<ToggleRow toggle="comments" icon="clipboard-text-outline" />
				<ToggleRow toggle="friends" icon="account-multiple-outline" />
				<ToggleRow toggle="interests" icon="heart-outline" />
				<ToggleRow toggle="moderation" icon="shield-check-outline" />
			</FieldGroup>
			<Notice tone="neutral" message={t('deliveryNote')} />
		</FormScreen>
	);
}

interface ToggleRowProps {
	toggle: NotificationToggle;
	icon: IconName;
	disabled?: boolean;
}

function ToggleRow({ toggle, ...rowProps }: ToggleRowProps): ReactElement {
	const { t } = useTranslation('notifications', { keyPrefix: 'settings.toggles' });
	const { isEnabled, setEnabled } = useNotificationToggles();
	const { showErrorToast } = useToast();

	return (
		<SwitchRow
			{...rowProps}
			title={t(`${toggle}.title`)}
			subtitle={t(`${toggle}.description`)}
			value={isEnabled(toggle)}
			onChange={(value) => setEnabled(toggle, value).catch(showErrorToast)}
		/>
	);
}
