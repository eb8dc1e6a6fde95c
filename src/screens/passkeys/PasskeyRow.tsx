import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type PasskeySummary, useDeletePasskey } from '../../api/passkeys';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

export function PasskeyRow({ passkey }: { passkey: PasskeySummary }): ReactElement {
	const { t } = useTranslation('passkeys');
	const { formatDate } = useFormatters();
	const runConfirmedAction = useConfirmedAction();
	const deletePasskey = useDeletePasskey();
	const name = t(`platforms.${passkey.platform}`);
	const date = formatDate(passkey.createdAt);
	const usage = passkey.lastUsedAt
		? t('lastUsed', { date: formatDate(passkey.lastUsedAt) })
		: t('neverUsed');

	function removePasskey(): Promise<boolean> {
		return runConfirmedAction({
			dialog: {
				title: t('remove.title'),
				message: t('remove.message'),
				confirmLabel: t('remove.confirm'),
				icon: 'key-remove',
				isDestructive: true,
			},
			runAction: () => deletePasskey.mutateAsync(passkey.id),
			successMessage: t('remove.done'),
		});
	}

	return (
		<Row
			icon="cellphone-key"
			title={name}
			subtitle={`${t('addedOn', { date })}\n${usage}`}
			actions={
				<IconButton
					icon="trash-can-outline"
					color="errorText"
					label={t('remove.label', { name, date })}
					onPress={removePasskey}
					style={styles.removeButton}
				/>
			}
		/>
	);
}

const styles = StyleSheet.create({
	removeButton: { marginRight: -spacing.md },
});
