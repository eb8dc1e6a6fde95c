import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AttachmentTile } from '../../components/AttachmentTile';
import { FieldError } from '../../components/FieldError';
import { FieldGroup } from '../../components/FieldGroup';
import { NavigationRow } from '../../components/NavigationRow';
import { PhotoSourceSheet } from '../../components/PhotoSourceSheet';
import type { PhotoAttachments } from '../../hooks/usePhotoAttachments';
import { spacing } from '../../theme';
import { MAX_PHOTO_COUNT } from './postDraft';

export function PostPhotosField({ photos }: { photos: PhotoAttachments }): ReactElement {
	const { t } = useTranslation('board');
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { attachments } = photos;

	return (
		<>
			<FieldGroup>
				<NavigationRow
					icon="image-plus-outline"
					title={t('photos.add')}
					subtitle={t('photos.hint', { max: MAX_PHOTO_COUNT })}
					disabled={attachments.length >= MAX_PHOTO_COUNT}
					onPress={() => setIsSheetOpen(true)}
				/>
				{attachments.length > 0 && (
					<View style={styles.tiles}>
						{attachments.map((attachment, index) => (
							<AttachmentTile
								key={attachment.id}
								attachment={attachment}
								label={t('photo', { position: index + 1 })}
								onRetry={photos.retryUpload}
								onRemove={photos.removeAttachment}
							/>
						))}
					</View>
				)}
			</FieldGroup>
			<FieldError message={photos.errorMessage} />
			<PhotoSourceSheet
				isOpen={isSheetOpen}
				title={t('photos.add')}
				onClose={() => setIsSheetOpen(false)}
				onSelect={photos.addPhotos}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	tiles: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'space-between',
		rowGap: spacing.sm,
		padding: spacing.lg,
	},
});
