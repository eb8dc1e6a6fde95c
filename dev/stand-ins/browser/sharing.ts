import type { ClipboardService } from '../../../src/services/clipboard';
import { SHARE_IMAGE_SIZE, type SharingService } from '../../../src/services/sharing';
import { deviceState, type SharedItem } from './deviceState';

function recordSharedItem(item: SharedItem): void {
	deviceState.sharedItems.write([...deviceState.sharedItems.read(), item]);
}

export const sharing: SharingService = {
	captureView: async (viewRef) => {
		const { captureRef } = await import('react-native-view-shot');
		const dataUri = await captureRef(viewRef, { ...SHARE_IMAGE_SIZE, result: 'data-uri' });
		// A few data URIs of this size would exceed the sessionStorage quota.
		return URL.createObjectURL(await (await fetch(dataUri)).blob());
	},
	shareImage: async ({ uri, message }) => {
		recordSharedItem({ destination: 'shareSheet', message, imageUri: uri });
		return 'shared';
	},
	shareText: async (message) => {
		recordSharedItem({ destination: 'shareSheet', message });
		return 'shared';
	},
	shareJsonFile: async (fileName, json) => {
		const link = document.createElement('a');
		link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
		link.download = fileName;
		link.click();
		return 'shared';
	},
};

export const clipboard: ClipboardService = {
	copyText: async (message) => recordSharedItem({ destination: 'clipboard', message }),
};
