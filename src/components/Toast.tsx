import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { FLOATING_SHADOW, radii, spacing, tones, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Icon, type IconName } from './Icon';

export type ToastTone = 'success' | 'info' | 'error';

interface ToastProps {
	message: string;
	tone: ToastTone;
	onTimeout(): void;
}

const TOAST_DURATION_MS = 4000;
/** The toast sits just below the header, where neither the keyboard nor a sheet covers it. */
const HEADER_CLEARANCE = 72;

const toneIcons: Record<ToastTone, IconName> = {
	success: 'check-circle',
	info: 'information',
	error: 'alert-circle',
};

export function Toast({ message, tone, onTimeout }: ToastProps): ReactElement {
	const { colors } = useAppTheme();
	const insets = useSafeAreaInsets();

	useAnnouncement(message);
	useEffect(() => {
		const timeout = setTimeout(onTimeout, TOAST_DURATION_MS);
		return () => clearTimeout(timeout);
	}, [onTimeout]);

	return (
		<FadeIn
			offsetY={-spacing.lg}
			style={[styles.container, { top: insets.top + HEADER_CLEARANCE }]}
		>
			<View
				accessible
				role="alert"
				style={[
					styles.toast,
					{ backgroundColor: tone === 'error' ? colors.errorText : colors.text },
				]}
			>
				<Icon name={toneIcons[tone]} size={20} color={tones[tone].surface} />
				<AppText variant="smallStrong" color="card" style={styles.message}>
					{message}
				</AppText>
			</View>
		</FadeIn>
	);
}

const styles = StyleSheet.create({
	container: {
		position: 'absolute',
		left: spacing.lg,
		right: spacing.lg,
		alignItems: 'center',
		pointerEvents: 'none',
	},
	toast: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.sm,
		maxWidth: '100%',
		paddingVertical: spacing.md,
		paddingHorizontal: spacing.lg,
		borderRadius: radii.xl,
		boxShadow: FLOATING_SHADOW,
	},
	message: { flexShrink: 1 },
});
