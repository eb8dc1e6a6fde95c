import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../api/account';
import { useFormatters } from '../hooks/useFormatters';
import { useIsOnline } from '../hooks/useIsOnline';
import { spacing } from '../theme';
import { Notice } from './Notice';

export interface StatusBannersProps {
	/** Replaces the sentence after "Offline.". */
	offlineMessage?: string;
	/** Shows the offline banner although the device has a network, as when the socket is down. */
	isDisconnected?: boolean;
}

/** The offline and suspension banners that every screen shows under its header. */
export function StatusBanners({
	offlineMessage,
	isDisconnected = false,
}: StatusBannersProps): ReactElement | null {
	const { t } = useTranslation();
	const { formatDateTime } = useFormatters();
	const isOffline = !useIsOnline() || isDisconnected;
	const suspension = useMe().data?.suspension;

	if (!isOffline && !suspension) {
		return null;
	}
	return (
		<View style={styles.banners}>
			{isOffline && (
				<Notice
					isCompact
					tone="warning"
					icon="wifi-off"
					title={t('offline.title')}
					message={offlineMessage ?? t('offline.message')}
				/>
			)}
			{suspension && (
				<Notice
					isCompact
					tone="error"
					icon="pause-octagon-outline"
					title={
						suspension.endsAt
							? t('suspended.titleUntil', { date: formatDateTime(suspension.endsAt) })
							: t('suspended.titleIndefinite')
					}
					message={t('suspended.message', { reason: suspension.reason })}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	banners: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
