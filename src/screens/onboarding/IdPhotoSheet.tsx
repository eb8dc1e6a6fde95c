import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { type Enrollment, useSubmitIdPhoto } from '../../api/verifications';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { FieldGroup } from '../../components/FieldGroup';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePickPhotos } from '../../hooks/usePickPhotos';
import { useServices } from '../../providers/ServicesProvider';
import type { Photo, PhotoSource } from '../../services/photos';
import { radii, useAppTheme } from '../../theme';
import { IdCardIllustration } from './IdCardIllustration';

const TIPS = [
	{ key: 'content', icon: 'text-recognition' },
	{ key: 'audience', icon: 'shield-lock-outline' },
	{ key: 'deletion', icon: 'delete-clock-outline' },
] as const;

interface IdPhotoSheetProps {
	isOpen: boolean;
	enrollment: Enrollment;
	hasModerator: boolean;
	onSubmitted(): void;
	onClose(): void;
}

export function IdPhotoSheet({
	isOpen,
	enrollment,
	hasModerator,
	onSubmitted,
	onClose,
}: IdPhotoSheetProps): ReactElement {
	const { t } = useTranslation(['onboarding', 'common', 'photos']);
	const { colors } = useAppTheme();
	const getErrorMessage = useErrorMessage();
	const pickPhotos = usePickPhotos();
	const submission = useSubmitIdPhoto(useServices().photos);
	const [pickedPhoto, setPickedPhoto] = useState<Photo>();
	const [progress, setProgress] = useState(0);

	async function pickPhoto(source: PhotoSource): Promise<void> {
		const [photo] = await pickPhotos(source, 1);
		submission.reset();
		setPickedPhoto(photo);
	}

	function submitPhoto(photo: Photo): void {
		setProgress(0);
		submission.mutate({ enrollment, photo, onProgress: setProgress }, { onSuccess: onSubmitted });
	}

	const footer = pickedPhoto ? (
		<>
			{submission.isPending && <ProgressBar label={t('idPhoto.sending')} value={progress} />}
			<FieldError message={submission.isError ? getErrorMessage(submission.error) : undefined} />
			<Button
				label={submission.isError ? t('common:retry') : t('idPhoto.send')}
				isLoading={submission.isPending}
				onPress={() => submitPhoto(pickedPhoto)}
			/>
			<Button
				variant="secondary"
				label={t('idPhoto.replace')}
				disabled={submission.isPending}
				onPress={() => setPickedPhoto(undefined)}
			/>
		</>
	) : (
		<>
			<Button
				icon="camera-outline"
				label={t('photos:takePhoto')}
				onPress={() => pickPhoto('camera')}
			/>
			<Button
				variant="secondary"
				icon="image-outline"
				label={t('photos:choosePhoto')}
				onPress={() => pickPhoto('library')}
			/>
		</>
	);

	return (
		<Sheet isOpen={isOpen} title={t('idPhoto.sheetTitle')} onClose={onClose} footer={footer}>
			{!hasModerator && <Notice tone="warning" message={t('idPhoto.noModerator')} />}
			{pickedPhoto ? (
				<Image
					role="img"
					alt={t('idPhoto.preview')}
					source={{ uri: pickedPhoto.uri }}
					resizeMode="contain"
					style={[styles.preview, { backgroundColor: colors.inputSurface }]}
				/>
			) : (
				<IdCardIllustration />
			)}
			<FieldGroup>
				{TIPS.map(({ key, icon }) => (
					<Row key={key} icon={icon} title={t(`idPhoto.tips.${key}`)} titleVariant="small" />
				))}
			</FieldGroup>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	preview: { width: '100%', aspectRatio: 1.6, borderRadius: radii.md },
});
