import { useTranslation } from 'react-i18next';
import { useServices } from '../providers/ServicesProvider';
import type { Photo, PhotoSource } from '../services/photos';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

/**
 * Returns a function that opens the picker and resolves to the compressed photos. It explains a
 * failure to the user itself, and leaves the affected photos out of the result.
 */
export function usePickPhotos(): (source: PhotoSource, limit: number) => Promise<Photo[]> {
	const { t } = useTranslation(['photos', 'common', 'errors']);
	const { photos } = useServices();
	const confirm = useConfirm();
	const { showToast, showErrorToast } = useToast();

	async function compressPhotos(originals: Photo[]): Promise<Photo[]> {
		const compressedPhotos: Photo[] = [];
		// One at a time, because a decoded camera photo occupies about 50 MB.
		for (const original of originals) {
			try {
				compressedPhotos.push(await photos.compressPhoto(original));
			} catch {
				showToast(t('errors:codes.unsupported_photo'), 'error');
			}
		}
		return compressedPhotos;
	}

	async function offerSettings(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('cameraBlocked.title'),
			message: t('cameraBlocked.message'),
			confirmLabel: t('common:openSettings'),
		});
		if (isConfirmed) {
			await photos.openSettings();
		}
	}

	return async (source, limit) => {
		try {
			const result = await photos.pickPhotos({ source, limit });
			if (result.status === 'picked') {
				return await compressPhotos(result.photos);
			}
			if (result.status === 'blocked') {
				await offerSettings();
			} else if (result.status === 'unavailable') {
				showToast(t('noCamera'), 'error');
			}
		} catch (error) {
			showErrorToast(error);
		}
		return [];
	};
}
