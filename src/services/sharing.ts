import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Pixel size of a captured image: the 9:16 format of stories. */
export const SHARE_IMAGE_SIZE = { width: 1080, height: 1920 };

export type ShareResult = 'shared' | 'cancelled';

export interface SharingService {
	/**
	 * Renders a mounted 9:16 view as a PNG of `SHARE_IMAGE_SIZE` and resolves to its URI.
	 * Android requires `collapsable={false}` on the view.
	 */
	captureView(viewRef: RefObject<View | null>): Promise<string>;
	shareImage(content: { uri: string; message?: string }): Promise<ShareResult>;
	shareText(message: string): Promise<ShareResult>;
	shareJsonFile(fileName: string, json: string): Promise<ShareResult>;
}
