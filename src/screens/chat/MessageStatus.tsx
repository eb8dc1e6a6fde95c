import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useConnectionStatus } from '../../realtime/hooks';

interface MessageTimeProps {
	createdAt: string;
	showsSent: boolean;
}

export function MessageTime({ createdAt, showsSent }: MessageTimeProps): ReactElement {
	const { t } = useTranslation('chat');
	const time = useFormatters().formatClockTime(createdAt);

	return showsSent ? (
		<IconLabel variant="caption" icon="check" label={t('message.sent', { time })} />
	) : (
		<AppText variant="caption" color="supportingText">
			{time}
		</AppText>
	);
}

export function PendingStatus(): ReactElement {
	const { t } = useTranslation('chat');
	const isConnected = useConnectionStatus() === 'connected';

	return (
		<IconLabel
			variant="caption"
			icon="clock-outline"
			label={t(isConnected ? 'message.sending' : 'message.waiting')}
		/>
	);
}
