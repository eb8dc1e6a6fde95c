import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { StatusBanners, type StatusBannersProps } from './StatusBanners';
import { TabHeader, type TabHeaderProps } from './TabHeader';

interface TabScreenProps extends TabHeaderProps, StatusBannersProps {
	children?: ReactNode;
}

/** The frame of a tab's root screen: the blue header, banners and a body that does not scroll. */
export function TabScreen({
	title,
	headerActions,
	coinChipRef,
	children,
	...bannerProps
}: TabScreenProps): ReactElement {
	const { colors } = useAppTheme();

	return (
		<KeyboardAvoidingFrame style={{ backgroundColor: colors.background }}>
			<TabHeader title={title} headerActions={headerActions} coinChipRef={coinChipRef} />
			<StatusBanners {...bannerProps} />
			<View style={styles.body}>{children}</View>
		</KeyboardAvoidingFrame>
	);
}

const styles = StyleSheet.create({
	body: { flex: 1 },
});
