import { useEffect, useState } from 'react';
import { useApiClients } from '../api/ApiContext';
import type { UploadedPhoto } from '../api/uploads';
import { useServices } from '../providers/ServicesProvider';
import type { Photo, PhotoSource } from '../services/photos';
import { useErrorMessage } from './useErrorMessage';
import { usePickPhotos } from './usePickPhotos';

type UploadState =
	| { status: 'uploading'; progress: number }
	| { status: 'failed'; photo: Photo; error: unknown }
	| { status: 'uploaded'; path: string };

export type PhotoAttachment = { id: string; uri: string } & UploadState;

export interface PhotoAttachments {
	attachments: PhotoAttachment[];
	/** The upload paths to submit, in display order. */
	paths: string[];
	/** False while a photo is being prepared, is uploading or has failed. */
	isReady: boolean;
	/** Why the first failed upload failed, in the user's language. */
	errorMessage?: string;
	/** With a `maxCount` of 1, the new photo replaces the current one. */
	addPhotos: (source: PhotoSource) => Promise<void>;
	retryUpload: (id: string) => void;
	removeAttachment: (id: string) => void;
}

/** The photos of a draft. Each one starts uploading as soon as it is picked. */
export function usePhotoAttachments(
	maxCount: number,
	initialPhotos: UploadedPhoto[] = [],
): PhotoAttachments {
	const { uuid } = useServices();
	const { uploadPhoto } = useApiClients();
	const pickPhotos = usePickPhotos();
	const getErrorMessage = useErrorMessage();
	const [isPicking, setIsPicking] = useState(false);
	const [controllers] = useState(() => new Map<string, AbortController>());
	const [attachments, setAttachments] = useState(() => initialPhotos.map(toUploadedAttachment));

	useEffect(() => () => controllers.forEach((controller) => controller.abort()), [controllers]);

	function setUploadState(id: string, state: UploadState): void {
		setAttachments((current) =>
			current.map((item) => (item.id === id ? { id, uri: item.uri, ...state } : item)),
		);
	}

	async function startUpload(id: string, photo: Photo): Promise<void> {
		const controller = new AbortController();
		controllers.set(id, controller);
		try {
			const { path } = await uploadPhoto(photo, {
				signal: controller.signal,
				onProgress: (progress) => setUploadState(id, { status: 'uploading', progress }),
			});
			setUploadState(id, { status: 'uploaded', path });
		} catch (error) {
			setUploadState(id, { status: 'failed', photo, error });
		}
	}

	async function addPhotos(source: PhotoSource): Promise<void> {
		const isReplacing = maxCount === 1;
		const limit = isReplacing ? 1 : maxCount - attachments.length;
		if (isPicking || limit <= 0) {
			return;
		}
		setIsPicking(true);
		for (const photo of await pickPhotos(source, limit)) {
			if (isReplacing) {
				attachments.forEach((attachment) => removeAttachment(attachment.id));
			}
			const id = uuid.createUuid();
			setAttachments((current) => [
				...current,
				{ id, uri: photo.uri, status: 'uploading', progress: 0 },
			]);
			void startUpload(id, photo);
		}
		setIsPicking(false);
	}

	function retryUpload(id: string): void {
		const attachment = attachments.find((item) => item.id === id);
		if (attachment?.status === 'failed') {
			setUploadState(id, { status: 'uploading', progress: 0 });
			void startUpload(id, attachment.photo);
		}
	}

	function removeAttachment(id: string): void {
		controllers.get(id)?.abort();
		setAttachments((current) => current.filter((item) => item.id !== id));
	}

	const paths = attachments.flatMap((item) => (item.status === 'uploaded' ? [item.path] : []));
	const failedAttachment = attachments.find((item) => item.status === 'failed');
	return {
		attachments,
		paths,
		isReady: !isPicking && paths.length === attachments.length,
		errorMessage: failedAttachment && getErrorMessage(failedAttachment.error),
		addPhotos,
		retryUpload,
		removeAttachment,
	};
}

function toUploadedAttachment({ path, thumbnailUrl }: UploadedPhoto): PhotoAttachment {
	return { id: path, uri: thumbnailUrl, status: 'uploaded', path };
}
