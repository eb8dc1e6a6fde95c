import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AvatarDraft } from '../hooks/useAvatarDraft';
import { radii, spacing, useAppTheme } from '../theme';
import type { SheetAction } from './ActionSheet';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PressableScale } from './PressableScale';
import { ProgressBar } from './ProgressBar';

const AVATAR_SIZE = 96;

interface AvatarFieldProps {
	draft: AvatarDraft;
	/** Supplies the initial that shows while there is no photo. */
	nickname: string;
}

export function AvatarField({ draft, nickname }: AvatarFieldProps): ReactElement {
	const { t } = useTranslation(['onboarding', 'common']);
	const { colors } = useAppTheme();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { photos, previewUri, removeAvatar } = draft;
	const [attachment] = photos.attachments;

	const removeAction: SheetAction = {
		label: t('avatar.remove'),
		icon: 'trash-can-outline',
		isDestructive: true,
		onPress: removeAvatar,
	};

	return (
		<View style={styles.field}>
			<PressableScale
				aria-label={t(previewUri ? 'avatar.change' : 'avatar.add')}
				onPress={() => setIsSheetOpen(true)}
				style={[styles.circle, styles.avatar, { backgroundColor: colors.accentSurface }]}
			>
				{previewUri || nickname.trim() ? (
					<Avatar nickname={nickname.trim()} avatarUrl={previewUri} size={AVATAR_SIZE} />
				) : (
					<Icon name="account" size={52} color="accentText" />
				)}
				{attachment?.status === 'uploading' && (
					<View style={[styles.circle, styles.overlay, { backgroundColor: colors.scrim }]}>
						<ProgressBar
							variant="overlay"
							label={t('avatar.uploading')}
							value={attachment.progress}
						/>
					</View>
				)}
				<View
					style={[
						styles.circle,
						styles.cameraBadge,
						{ backgroundColor: colors.primary, borderColor: colors.background },
					]}
				>
					<Icon name="camera" size={16} color="onPrimary" />
				</View>
			</PressableScale>
			<FieldError message={photos.errorMessage} />
			{attachment?.status === 'failed' && (
				<View style={styles.recoveryActions}>
					<Button
						variant="secondary"
						size="small"
						label={t('common:retry')}
						onPress={() => photos.retryUpload(attachment.id)}
					/>
					<Button
						variant="neutral"
						size="small"
						label={t('avatar.remove')}
						onPress={removeAvatar}
					/>
				</View>
			)}
			<PhotoSourceSheet
				isOpen={isSheetOpen}
				title={t('avatar.title')}
				extraActions={previewUri ? [removeAction] : []}
				onSelect={photos.addPhotos}
				onClose={() => setIsSheetOpen(false)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	field: { alignItems: 'center', gap: spacing.sm },
	circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
	avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE },
	overlay: { position: 'absolute', inset: 0, padding: spacing.lg },
	cameraBadge: {
		position: 'absolute',
		right: -4,
		bottom: -2,
		width: 36,
		height: 36,
		borderWidth: 3,
	},
	recoveryActions: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'center',
		gap: spacing.sm,
	},
});
