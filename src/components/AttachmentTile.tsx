import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../api/errors';
import type { PhotoAttachment } from '../hooks/usePhotoAttachments';
import { MIN_TOUCH_TARGET, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { ProgressBar } from './ProgressBar';

interface AttachmentTileProps {
	attachment: PhotoAttachment;
	/** The accessible name of the photo, such as "Photo 2". */
	label: string;
	onRetry: (id: string) => void;
	onRemove: (id: string) => void;
}

export function AttachmentTile({
	attachment,
	label,
	onRetry,
	onRemove,
}: AttachmentTileProps): ReactElement {
	const { t } = useTranslation('photos');
	const { colors } = useAppTheme();
	const overlayStyle = [StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.scrim }];
	const isFileRefused =
		attachment.status === 'failed' &&
		hasErrorCode(attachment.error, 'photo_too_large', 'body_too_large', 'unsupported_photo');

	return (
		<View style={styles.tile}>
			<View style={[styles.frame, { backgroundColor: colors.inputSurface }]}>
				<Image role="img" alt={label} source={{ uri: attachment.uri }} style={styles.photo} />
				{attachment.status === 'uploading' && (
					<View style={overlayStyle}>
						<ProgressBar
							variant="overlay"
							label={t('uploading', { label })}
							value={attachment.progress}
						/>
					</View>
				)}
				{isFileRefused && (
					<View style={overlayStyle}>
						<Icon name="image-off-outline" color="onPrimary" />
					</View>
				)}
				{attachment.status === 'failed' && !isFileRefused && (
					<PressableScale
						aria-label={t('retryLabel', { label })}
						onPress={() => onRetry(attachment.id)}
						style={overlayStyle}
					>
						<Icon name="refresh" color="onPrimary" />
						<AppText variant="captionStrong" color="onPrimary" numberOfLines={1}>
							{t('retry')}
						</AppText>
					</PressableScale>
				)}
			</View>
			<PressableScale
				aria-label={t('remove', { label })}
				onPress={() => onRemove(attachment.id)}
				style={styles.removeButton}
			>
				<View
					style={[
						styles.removeIcon,
						{ backgroundColor: colors.paperText, borderColor: colors.paper },
					]}
				>
					<Icon name="close" size={16} color="onPrimary" />
				</View>
			</PressableScale>
		</View>
	);
}

const styles = StyleSheet.create({
	// Two tiles and a gap fill a row.
	tile: { width: '48.5%', height: 112 },
	frame: { flex: 1, borderRadius: radii.md, overflow: 'hidden' },
	photo: { flex: 1 },
	overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.md },
	// Full size instead of `hitSlop`, which does not extend past the parent's bounds.
	removeButton: {
		position: 'absolute',
		top: 0,
		right: 0,
		width: MIN_TOUCH_TARGET,
		height: MIN_TOUCH_TARGET,
		alignItems: 'flex-end',
		padding: spacing.xs,
	},
	removeIcon: {
		width: 26,
		height: 26,
		alignItems: 'center',
		justifyContent: 'center',
		borderWidth: 1.5,
		borderRadius: radii.pill,
	},
});
