import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useIsSmallScreen } from '../hooks/useIsSmallScreen';
import { FLOATING_SHADOW, radii, spacing, useAppTheme } from '../theme';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Headline } from './Headline';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Scrim } from './Scrim';

export interface ConfirmOptions {
	title: string;
	message?: string;
	confirmLabel: string;
	cancelLabel?: string;
	icon?: IconName;
	isDestructive?: boolean;
}

export interface ConfirmDialogProps extends ConfirmOptions {
	onResult(isConfirmed: boolean): void;
}

export function ConfirmDialog({
	title,
	message,
	confirmLabel,
	cancelLabel,
	icon,
	isDestructive,
	onResult,
}: ConfirmDialogProps): ReactElement {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const isSmallScreen = useIsSmallScreen();

	useAnnouncement(title);
	useHardwareBack(() => onResult(false));

	return (
		<FadeIn style={[StyleSheet.absoluteFill, styles.container]}>
			<Scrim onPress={() => onResult(false)} />
			<FadeIn
				role="alertdialog"
				aria-modal
				aria-label={title}
				onAccessibilityEscape={() => onResult(false)}
				offsetY={spacing.lg}
				style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
			>
				<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
					{icon && !isSmallScreen && (
						<IconTile icon={icon} tone={isDestructive ? 'error' : 'info'} size={56} />
					)}
					<Headline title={title} message={message} titleVariant="heading" />
					<View style={styles.buttons}>
						<Button
							label={confirmLabel}
							variant={isDestructive ? 'danger' : 'primary'}
							onPress={() => onResult(true)}
						/>
						<Button
							label={cancelLabel ?? t('cancel')}
							variant="neutral"
							onPress={() => onResult(false)}
						/>
					</View>
				</ScrollView>
			</FadeIn>
		</FadeIn>
	);
}

const styles = StyleSheet.create({
	container: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
	dialog: {
		width: '100%',
		maxWidth: 340,
		maxHeight: '88%',
		borderWidth: 1,
		borderRadius: radii.xl,
		boxShadow: FLOATING_SHADOW,
	},
	content: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
	buttons: { alignSelf: 'stretch', gap: spacing.sm },
});
