export type PhotoSource = 'library' | 'camera';

export interface Photo {
	/** Local URI that `Image` can display. */
	uri: string;
	width: number;
	height: number;
}

export type PickPhotosResult =
	| { status: 'picked'; photos: Photo[] }
	| { status: 'cancelled' }
	/** The camera permission was refused, and changes only in the system settings. */
	| { status: 'blocked' }
	/** The device has no camera. */
	| { status: 'unavailable' };

export interface PhotoService {
	/** Picks up to `limit` photos. The camera always returns one. */
	pickPhotos(options: { source: PhotoSource; limit: number }): Promise<PickPhotosResult>;
	/** Scales the photo down and encodes it as an upright JPEG. Rejects if it cannot be decoded. */
	compressPhoto(photo: Photo): Promise<Photo>;
	/** Builds a multipart body whose only part, `fieldName`, is a result of `compressPhoto`. */
	createFormData(fieldName: string, photo: Photo): Promise<FormData>;
	openSettings(): Promise<void>;
}
