import type { Photo, PhotoService } from '../../../src/services/photos';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

function selectFiles(allowsMultiple: boolean): Promise<File[]> {
	const input = document.createElement('input');
	input.type = 'file';
	input.accept = 'image/jpeg,image/png';
	input.multiple = allowsMultiple;
	return new Promise((resolve) => {
		input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
		input.addEventListener('cancel', () => resolve([]));
		input.click();
	});
}

async function createPhoto(blob: Blob): Promise<Photo> {
	const { width, height } = await createImageBitmap(blob);
	return { uri: URL.createObjectURL(blob), width, height };
}

async function readBlob({ uri }: Photo): Promise<Blob> {
	return (await fetch(uri)).blob();
}

export const photos: PhotoService = {
	pickPhotos: async ({ source, limit }) => {
		const files = await selectFiles(source === 'library' && limit > 1);
		return files.length === 0
			? { status: 'cancelled' }
			: { status: 'picked', photos: await Promise.all(files.slice(0, limit).map(createPhoto)) };
	},
	compressPhoto: async (photo) => {
		const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(photo.width, photo.height));
		const canvas = new OffscreenCanvas(
			Math.ceil(photo.width * scale),
			Math.ceil(photo.height * scale),
		);
		const bitmap = await createImageBitmap(await readBlob(photo));
		canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
		return createPhoto(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
	},
	createFormData: async (fieldName, photo) => {
		const formData = new FormData();
		formData.append(fieldName, await readBlob(photo), 'photo.jpg');
		return formData;
	},
	// A file input needs no permission.
	openSettings: async () => {},
};
