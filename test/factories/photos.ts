import { randomUUID } from 'node:crypto';
import type { UploadedPhoto } from '../../src/api/uploads';
import type { Photo } from '../../src/services/photos';

export function buildLocalPhoto(overrides: Partial<Photo> = {}): Photo {
	return { uri: `file:///photos/${randomUUID()}.jpg`, width: 3000, height: 4000, ...overrides };
}

export function buildUploadedPhoto(overrides: Partial<UploadedPhoto> = {}): UploadedPhoto {
	const path = `/uploads/${randomUUID()}`;
	return {
		path,
		url: `https://hallnote.invalid${path}/full`,
		thumbnailUrl: `https://hallnote.invalid${path}/thumbnail`,
		...overrides,
	};
}
