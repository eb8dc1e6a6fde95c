import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBadges, useMe } from '../api/account';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsSmallScreen } from '../hooks/useIsSmallScreen';
import { getHitSlop, MAX_COMPACT_FONT_SCALE, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { CoinChip } from './CoinChip';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';

export interface TabHeaderProps {
	title: string;
	/** Extra `outlined` icon buttons. Only a moderator's header has room for them. */
	headerActions?: ReactNode;
	/** For measuring the coin chip as the target of an animation. */
	coinChipRef?: Ref<View>;
}

const AVATAR_SIZE = 40;
const titleProps = {
	color: 'onPrimary',
	numberOfLines: 1,
	maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

export function TabHeader({ title, headerActions, coinChipRef }: TabHeaderProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();
	const isSmallScreen = useIsSmallScreen();
	const navigation = useAppNavigation();
	const { data: user } = useMe();

	return (
		<View
			style={[
				styles.header,
				isSmallScreen && styles.compactHeader,
				{ paddingTop: insets.top + spacing.sm, backgroundColor: colors.headerBackground },
			]}
		>
			<FocusedStatusBar isOnDarkSurface />
			<PressableScale
				aria-label={t('header.settings')}
				hitSlop={getHitSlop(AVATAR_SIZE)}
				onPress={() => navigation.navigate('Settings')}
			>
				<Avatar
					nickname={user?.nickname ?? user?.email ?? ''}
					avatarUrl={user?.avatarUrl}
					size={AVATAR_SIZE}
				/>
			</PressableScale>
			<View style={styles.titles}>
				<AppText
					{...titleProps}
					role="heading"
					variant="title"
					adjustsFontSizeToFit
					style={[styles.title, isSmallScreen && styles.compactTitle]}
				>
					{title}
				</AppText>
				<AppText {...titleProps} variant="caption">
					{user?.school?.name}
				</AppText>
			</View>
			{headerActions}
			{user?.role === 'student' && <StudentActions coins={user.coins} coinChipRef={coinChipRef} />}
		</View>
	);
}

interface StudentActionsProps extends Pick<TabHeaderProps, 'coinChipRef'> {
	coins: number;
}

function StudentActions({ coins, coinChipRef }: StudentActionsProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { data: badges } = useBadges();

	return (
		<>
			<View ref={coinChipRef} collapsable={false}>
				<CoinChip coins={coins} variant="overlay" onPress={() => navigation.navigate('Store')} />
			</View>
			<IconButton
				icon="account-multiple-outline"
				label={t('header.friends')}
				variant="outlined"
				badgeCount={badges?.friendRequestCount}
				onPress={() => navigation.navigate('Friends')}
			/>
			<IconButton
				icon="bell-outline"
				label={t('header.notifications')}
				variant="outlined"
				badgeCount={badges?.unreadNotificationCount}
				onPress={() => navigation.navigate('Notifications')}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.sm,
		paddingBottom: 14,
		paddingHorizontal: spacing.lg,
		borderBottomLeftRadius: radii.lg,
		borderBottomRightRadius: radii.lg,
	},
	compactHeader: { gap: 6, paddingHorizontal: spacing.md },
	titles: { flex: 1 },
	title: { lineHeight: 29 },
	compactTitle: { fontSize: 20, lineHeight: 26 },
});
