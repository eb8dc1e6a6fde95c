import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PhotoSourceSheet } from '../../components/PhotoSourceSheet';
import { Sheet } from '../../components/Sheet';
import { usePickPhotos } from '../../hooks/usePickPhotos';
import type { Photo, PhotoSource } from '../../services/photos';
import { radii, spacing, useAppTheme } from '../../theme';

interface SendPhotoButtonProps {
	recipientNickname: string;
	onSend(photo: Photo): void;
}

/** Picks one photo and shows it for confirmation, since a sent photo cannot be taken back. */
export function SendPhotoButton({ recipientNickname, onSend }: SendPhotoButtonProps): ReactElement {
	const { t } = useTranslation('chat');
	const { colors } = useAppTheme();
	const pickPhotos = usePickPhotos();
	const [openSheet, setOpenSheet] = useState<'source' | 'preview'>();
	const [photo, setPhoto] = useState<Photo>();
	const closeSheet = (): void => setOpenSheet(undefined);

	async function pickPhoto(source: PhotoSource): Promise<void> {
		const [pickedPhoto] = await pickPhotos(source, 1);
		if (pickedPhoto) {
			setPhoto(pickedPhoto);
			setOpenSheet('preview');
		}
	}

	function sendPhoto(): void {
		// The button can still be pressed while the sheet fades out.
		if (photo && openSheet === 'preview') {
			closeSheet();
			onSend(photo);
		}
	}

	return (
		<>
			<IconButton
				icon="image-outline"
				color="supportingText"
				label={t('composer.addPhoto')}
				onPress={() => setOpenSheet('source')}
				style={styles.button}
			/>
			<PhotoSourceSheet
				isOpen={openSheet === 'source'}
				title={t('composer.addPhoto')}
				onClose={closeSheet}
				onSelect={pickPhoto}
			/>
			<Sheet
				isOpen={openSheet === 'preview'}
				title={t('composer.previewTitle', { nickname: recipientNickname })}
				onClose={closeSheet}
				footer={<Button label={t('composer.sendPhoto')} icon="arrow-up" onPress={sendPhoto} />}
			>
				<Image
					accessible
					aria-label={t('photo')}
					source={{ uri: photo?.uri }}
					resizeMode="contain"
					style={[styles.preview, { backgroundColor: colors.inputSurface }]}
				/>
			</Sheet>
		</>
	);
}

const styles = StyleSheet.create({
	// Aligns the icon, not its touch target, with the screen padding and the input.
	button: { marginLeft: -spacing.md, marginRight: -spacing.sm, marginVertical: -2 },
	preview: { width: '100%', height: 260, borderRadius: radii.lg },
});
