import { PixelRatio, Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { SHARE_IMAGE_SIZE, type ShareResult, type SharingService } from '../sharing';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
	const { success } = await Share.open({ ...options, failOnCancel: false });
	return success ? 'shared' : 'cancelled';
}

// Hermes provides it, but React Native's types do not declare it.
declare const btoa: (bytes: string) => string;

/** `btoa` takes one byte per character, so the text is first converted to UTF-8. */
function encodeBase64(text: string): string {
	return btoa(
		encodeURIComponent(text).replace(/%(..)/g, (_, hexByte: string) =>
			String.fromCharCode(parseInt(hexByte, 16)),
		),
	);
}

export const sharing: SharingService = {
	async captureView(viewRef) {
		// On iOS, view-shot takes the size in points and returns a path instead of a URI.
		const isIos = Platform.OS === 'ios';
		const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
		const output = await captureRef(viewRef, {
			format: 'png',
			width: SHARE_IMAGE_SIZE.width / pixelsPerUnit,
			height: SHARE_IMAGE_SIZE.height / pixelsPerUnit,
		});
		return isIos ? `file://${output}` : output;
	},
	shareImage: ({ uri, message }) => openShareSheet({ url: uri, type: 'image/png', message }),
	shareText: (message) => openShareSheet({ message }),
	shareJsonFile: (fileName, json) =>
		openShareSheet({
			// With `url` and `filename`, Android would append a second extension.
			urls: [`data:application/json;base64,${encodeBase64(json)}`],
			filenames: [fileName],
			type: 'application/json',
			// Before Android 11, other apps can read the external cache.
			useInternalStorage: true,
		}),
};
