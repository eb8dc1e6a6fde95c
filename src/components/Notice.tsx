import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
	type ColorPair,
	MAX_COMPACT_FONT_SCALE,
	MAX_FONT_SCALE,
	radii,
	spacing,
	type Tone,
	tones,
	useAppTheme,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
	tone?: Tone;
	title?: string;
	message: string;
	icon?: IconName;
	/** For banners: runs the title into the message, in at most two lines. */
	isCompact?: boolean;
	/** Replaces the tinted surface, which clashes with a gradient, by an outlined overlay. */
	isOnGradient?: boolean;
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

const overlayColors: ColorPair = { text: 'onPrimary', surface: 'darkOverlay' };

export function Notice({
	tone = 'info',
	title,
	message,
	icon = defaultIcons[tone],
	isCompact,
	isOnGradient,
	action,
}: NoticeProps): ReactElement {
	const { colors } = useAppTheme();
	const { text, surface } = isOnGradient ? overlayColors : tones[tone];
	const maxFontScale = isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE;
	const titleText = !!title && (
		<AppText variant="smallStrong" color={text} maxFontSizeMultiplier={maxFontScale}>
			{title}
		</AppText>
	);

	return (
		<View
			style={[
				styles.notice,
				isCompact && styles.compact,
				isOnGradient && [styles.outlined, { borderColor: colors.lightOverlay }],
				{ backgroundColor: colors[surface] },
			]}
		>
			<Icon name={icon} size={isCompact ? 20 : 24} color={isOnGradient ? 'coin' : text} />
			<View style={styles.content}>
				<View accessible role={tone === 'error' ? 'alert' : 'status'} aria-live="polite">
					{!isCompact && titleText}
					<AppText
						variant="small"
						color={text}
						maxFontSizeMultiplier={maxFontScale}
						numberOfLines={isCompact ? 2 : undefined}
					>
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
	outlined: { borderWidth: 1 },
	content: { flex: 1, gap: spacing.sm },
	action: { alignItems: 'flex-start' },
});
