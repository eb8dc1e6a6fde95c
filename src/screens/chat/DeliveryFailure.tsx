import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconLabel } from '../../components/IconLabel';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToast } from '../../hooks/useToast';
import type { OutboxFailure } from '../../storage/outbox';
import { useAppDispatch } from '../../store/hooks';
import { retryOutboxEntry } from '../../store/outboxThunks';
import { spacing } from '../../theme';
import { useDiscardEntry } from './useDiscardEntry';

interface DeliveryFailureProps {
	clientId: string;
	failure: OutboxFailure;
	onEdit(): void;
}

/** Sending the same text again cannot succeed after these. */
const TEXT_FAILURES: OutboxFailure[] = [
	'text_blocked',
	'text_too_long',
	'text_too_short',
	'invalid_characters',
];

export function DeliveryFailure({ clientId, failure, onEdit }: DeliveryFailureProps): ReactElement {
	const { t } = useTranslation(['chat', 'common', 'errors']);
	const { showErrorToast } = useToast();
	const dispatch = useAppDispatch();
	const discardEntry = useDiscardEntry();
	const reason =
		failure === 'upload_failed'
			? t('message.uploadFailed')
			: t(`errors:codes.${failure}`, { defaultValue: t('errors:unknown') });
	useAnnouncement(`${t('message.failed')}. ${reason}`);

	return (
		<View style={styles.container}>
			<View accessible role="alert" style={styles.alert}>
				<IconLabel
					variant="captionStrong"
					color="errorText"
					icon="alert-circle"
					label={t('message.failed')}
				/>
				<AppText variant="caption" color="supportingText" align="right">
					{reason}
				</AppText>
			</View>
			<View style={styles.actions}>
				<Button
					size="small"
					variant="neutral"
					label={t('message.discard')}
					onPress={() => discardEntry(clientId)}
				/>
				{TEXT_FAILURES.includes(failure) ? (
					<Button
						size="small"
						variant="secondary"
						icon="pencil-outline"
						label={t('common:edit')}
						onPress={onEdit}
					/>
				) : (
					<Button
						size="small"
						variant="secondary"
						icon="refresh"
						label={t('common:retry')}
						onPress={() => dispatch(retryOutboxEntry(clientId)).catch(showErrorToast)}
					/>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { alignItems: 'flex-end', gap: spacing.sm },
	alert: { alignItems: 'flex-end', gap: 2 },
	actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
