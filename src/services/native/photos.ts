import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import {
	type ImagePickerResponse,
	launchCamera,
	launchImageLibrary,
} from 'react-native-image-picker';
import { openSettings, PERMISSIONS, request } from 'react-native-permissions';

import type { PhotoService, PickPhotosResult } from '../photos';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 80;
/** The resizer applies the EXIF orientation itself; this rotation would be added to it. */
const EXTRA_ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

function convertPickerResponse(response: ImagePickerResponse, limit: number): PickPhotosResult {
	if (response.errorCode === 'permission') {
		return { status: 'blocked' };
	}
	if (response.errorCode === 'camera_unavailable') {
		return { status: 'unavailable' };
	}
	if (response.errorCode) {
		throw new Error(`The photo picker failed: ${response.errorMessage ?? response.errorCode}`);
	}
	const pickedPhotos = (response.assets ?? [])
		.flatMap(({ uri, width = 0, height = 0 }) => (uri ? [{ uri, width, height }] : []))
		// The document picker of older Android versions ignores `selectionLimit`.
		.slice(0, limit);
	return pickedPhotos.length > 0
		? { status: 'picked', photos: pickedPhotos }
		: { status: 'cancelled' };
}

async function takePhoto(): Promise<PickPhotosResult> {
	// The picker does not check the iOS permission, and shows a black viewfinder without it.
	// Android delegates to the camera app, which needs no permission from this one.
	if (Platform.OS === 'ios') {
		const status = await request(PERMISSIONS.IOS.CAMERA);
		if (status !== 'granted') {
			return { status: status === 'unavailable' ? 'unavailable' : 'blocked' };
		}
	}
	const response = await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
	return convertPickerResponse(response, 1);
}

async function pickFromLibrary(limit: number): Promise<PickPhotosResult> {
	const response = await launchImageLibrary({
		mediaType: 'photo',
		selectionLimit: limit,
		// Makes iOS transcode HEIC, which the picker would otherwise save under a .jpg name.
		assetRepresentationMode: 'compatible',
	});
	return convertPickerResponse(response, limit);
}

export const photos: PhotoService = {
	pickPhotos: ({ source, limit }) => (source === 'camera' ? takePhoto() : pickFromLibrary(limit)),

	async compressPhoto(photo) {
		const { uri, width, height } = await ImageResizer.createResizedImage(
			photo.uri,
			MAX_EDGE_PIXELS,
			MAX_EDGE_PIXELS,
			'JPEG',
			JPEG_QUALITY,
			EXTRA_ROTATION_DEGREES,
			DEFAULT_OUTPUT_DIRECTORY,
			KEEP_METADATA,
			{ mode: 'contain', onlyScaleDown: true },
		);
		return { uri, width, height };
	},

	async createFormData(fieldName, photo) {
		const formData = new FormData();
		formData.append(fieldName, { uri: photo.uri, name: 'photo.jpg', type: 'image/jpeg' });
		return formData;
	},

	openSettings: () => openSettings('application'),
};
