import type { Services } from '../services';
import type { Photo } from '../services/photos';
import type { TokenManager } from './TokenManager';
import { sendRequest } from './transport';
import type { Schemas } from './types';

/** Requests attach an upload by its `path`. */
export type UploadedPhoto = Schemas['Photo'];

/** The response body of each path that accepts a multipart body. */
interface MultipartResponses {
	'/uploads': UploadedPhoto;
	'/verifications': Schemas['Me'];
}

interface UploadOptions {
	onProgress?: (fraction: number) => void;
	signal?: AbortSignal;
}

/** Its calls authorize, time out and reject as those of `ApiClient` do. */
export interface UploadClient {
	postMultipart: <Path extends keyof MultipartResponses>(
		path: Path,
		body: FormData,
		options?: UploadOptions,
	) => Promise<MultipartResponses[Path]>;
	/** Uploads a result of `PhotoService.compressPhoto`. */
	uploadPhoto: (photo: Photo, options?: UploadOptions) => Promise<UploadedPhoto>;
}

export function createUploadClient(
	apiUrl: string,
	{ photos, upload }: Pick<Services, 'photos' | 'upload'>,
	tokenManager: TokenManager,
): UploadClient {
	const postMultipart: UploadClient['postMultipart'] = async (path, body, options) => {
		const response = await tokenManager.sendAuthorized((headers) =>
			sendRequest(({ signal, restartTimeout }) => {
				function onProgress(fraction: number): void {
					restartTimeout();
					options?.onProgress?.(fraction);
				}
				return upload({ url: apiUrl + path, headers, body, signal, onProgress });
			}, options?.signal),
		);
		return response.json();
	};

	return {
		postMultipart,
		uploadPhoto: async (photo, options) =>
			postMultipart('/uploads', await photos.createFormData('file', photo), options),
	};
}
