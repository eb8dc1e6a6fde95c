import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useAppTheme } from '../theme';
import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame';
import { StackHeader, type StackHeaderProps } from './StackHeader';
import { StatusBanners, type StatusBannersProps } from './StatusBanners';

export interface ScreenLayoutProps extends StackHeaderProps, StatusBannersProps {
	/** Pinned under a hairline, above the keyboard and the home indicator. */
	footer?: ReactNode;
	children?: ReactNode;
}

/** The frame of a screen above the tabs: header, banners, a body that does not scroll, and a footer. */
export function Screen({
	footer,
	offlineMessage,
	isDisconnected,
	children,
	...headerProps
}: ScreenLayoutProps): ReactElement {
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();

	return (
		<KeyboardAvoidingFrame style={{ backgroundColor: colors.background }}>
			<StackHeader {...headerProps} />
			<StatusBanners offlineMessage={offlineMessage} isDisconnected={isDisconnected} />
			<View style={[styles.body, !footer && { marginBottom: insets.bottom }]}>{children}</View>
			{!!footer && (
				<View
					style={[
						styles.footer,
						{
							paddingBottom: insets.bottom + spacing.md,
							backgroundColor: colors.card,
							borderColor: colors.border,
						},
					]}
				>
					{footer}
				</View>
			)}
		</KeyboardAvoidingFrame>
	);
}

const styles = StyleSheet.create({
	body: { flex: 1 },
	footer: {
		gap: spacing.sm,
		paddingTop: spacing.md,
		paddingHorizontal: spacing.lg,
		borderTopWidth: 1,
	},
});
