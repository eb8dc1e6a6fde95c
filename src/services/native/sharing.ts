import { PixelRatio, Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { SHARE_IMAGE_SIZE, type ShareResult, type SharingService } from '../sharing';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
	const { success } = await Share.open({ ...options, failOnCancel: false });
	return success ? 'shared' : 'cancelled';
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
};
