import { useState } from 'react';
import { type PhotoAttachments, usePhotoAttachments } from './usePhotoAttachments';

export interface AvatarDraft {
	/** Holds the newly picked photo, if any. Submit only while `photos.isReady`. */
	photos: PhotoAttachments;
	previewUri: string | null;
	/** The `avatar` of a request: an upload path, null to remove it, or undefined to keep it. */
	requestValue: string | null | undefined;
	removeAvatar(): void;
}

/** The state of an `AvatarField`. */
export function useAvatarDraft(savedAvatarUrl: string | null): AvatarDraft {
	const photos = usePhotoAttachments(1);
	const [isSavedAvatarRemoved, setIsSavedAvatarRemoved] = useState(false);
	const [attachment] = photos.attachments;

	function removeAvatar(): void {
		setIsSavedAvatarRemoved(savedAvatarUrl !== null);
		if (attachment) {
			photos.removeAttachment(attachment.id);
		}
	}

	return {
		photos,
		previewUri: attachment?.uri ?? (isSavedAvatarRemoved ? null : savedAvatarUrl),
		requestValue: photos.paths[0] ?? (isSavedAvatarRemoved ? null : undefined),
		removeAvatar,
	};
}
