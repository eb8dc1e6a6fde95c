import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { IconLabel } from './IconLabel';

interface FieldErrorProps {
	message?: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
	useAnnouncement(message);

	return message ? (
		<View accessible role="alert">
			<IconLabel icon="alert-circle" label={message} color="errorText" />
		</View>
	) : null;
}
