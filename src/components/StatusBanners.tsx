import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../api/account';
import { useIsOnline } from '../hooks/useIsOnline';
import { spacing } from '../theme';
import { Notice } from './Notice';
import { SuspensionBanner } from './SuspensionBanner';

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
	const isOffline = !useIsOnline() || isDisconnected;
	const { data: user } = useMe();

	if (!isOffline && !user?.suspension) {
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
					message={offlineMessage ?? t(user ? 'offline.message' : 'offline.signedOutMessage')}
				/>
			)}
			{user?.suspension && (
				<SuspensionBanner suspension={user.suspension} supportEmail={user.supportEmail} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	banners: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
