import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone, tones, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
	tone?: Tone;
	title?: string;
	message: string;
	icon?: IconName;
	/** For banners: runs the title into the message, in at most two lines. */
	isCompact?: boolean;
	/** A control under the message, such as a small `Button`. */
	action?: ReactNode;
}

const defaultIcons: Record<Tone, IconName> = {
	neutral: 'information-outline',
	info: 'information-outline',
	success: 'check-circle-outline',
	warning: 'alert-outline',
	error: 'alert-circle-outline',
};

export function Notice({
	tone = 'info',
	title,
	message,
	icon = defaultIcons[tone],
	isCompact,
	action,
}: NoticeProps): ReactElement {
	const { colors } = useAppTheme();
	const { text, surface } = tones[tone];
	const titleText = !!title && (
		<AppText variant="smallStrong" color={text}>
			{title}
		</AppText>
	);

	return (
		<View
			style={[styles.notice, isCompact && styles.compact, { backgroundColor: colors[surface] }]}
		>
			<Icon name={icon} size={isCompact ? 20 : 24} color={text} />
			<View style={styles.content}>
				<View accessible role={tone === 'error' ? 'alert' : 'status'} aria-live="polite">
					{!isCompact && titleText}
					<AppText variant="small" color={text} numberOfLines={isCompact ? 2 : undefined}>
						{isCompact && titleText && <>{titleText} </>}
						{message}
					</AppText>
				</View>
				{!!action && <View style={styles.action}>{action}</View>}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.md,
		paddingVertical: spacing.md,
		paddingHorizontal: 14,
		borderRadius: radii.md,
	},
	compact: { gap: spacing.sm, paddingVertical: 10, paddingHorizontal: spacing.md },
	content: { flex: 1, gap: spacing.sm },
	action: { alignItems: 'flex-start' },
});
