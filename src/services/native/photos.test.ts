import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { photos } from './photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
	launchCamera: jest.fn(),
	launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const HEIC_PHOTO = { uri: 'file:///cache/IMG_0042.heic', width: 4032, height: 3024 };
const JPEG_PHOTO = { uri: 'file:///cache/resized.jpg', width: 2048, height: 1536 };

const pickFromLibrary = (limit = 1) => photos.pickPhotos({ source: 'library', limit });
const takePhoto = () => photos.pickPhotos({ source: 'camera', limit: 1 });

beforeEach(() => {
	jest.clearAllMocks();
	jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('the library', () => {
	test('returns picked photos without requesting a permission', async () => {
		launchImageLibrary.mockResolvedValue({ assets: [{ ...HEIC_PHOTO, type: 'image/heic' }] });

		expect(await pickFromLibrary()).toEqual({ status: 'picked', photos: [HEIC_PHOTO] });
		expect(request).not.toHaveBeenCalled();
	});

	test('drops photos beyond the limit', async () => {
		launchImageLibrary.mockResolvedValue({ assets: Array(5).fill(JPEG_PHOTO) });

		expect((await pickFromLibrary(4)).photos).toHaveLength(4);
	});

	test('reports a dismissed picker as cancelled', async () => {
		launchImageLibrary.mockResolvedValue({ didCancel: true });

		expect(await pickFromLibrary()).toEqual({ status: 'cancelled' });
	});

	test('rejects when the picker fails', async () => {
		launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

		await expect(pickFromLibrary()).rejects.toThrow('Activity error');
	});
});

describe('the camera', () => {
	test('stays closed on iOS when the permission is blocked', async () => {
		request.mockResolvedValueOnce('blocked');

		expect(await takePhoto()).toEqual({ status: 'blocked' });
		expect(launchCamera).not.toHaveBeenCalled();
	});

	test('opens on Android without requesting a permission', async () => {
		jest.replaceProperty(Platform, 'OS', 'android');
		launchCamera.mockResolvedValue({ assets: [JPEG_PHOTO] });

		expect(await takePhoto()).toEqual({ status: 'picked', photos: [JPEG_PHOTO] });
		expect(request).not.toHaveBeenCalled();
	});

	test('is unavailable on a device that has none', async () => {
		launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

		expect(await takePhoto()).toEqual({ status: 'unavailable' });
	});
});

test('compresses a HEIC photo to a JPEG without its metadata', async () => {
	ImageResizer.createResizedImage.mockResolvedValue({ ...JPEG_PHOTO, path: '/cache/resized.jpg' });

	const compressedPhoto = await photos.compressPhoto(HEIC_PHOTO);

	const { 0: uri, 3: format, 7: keepMetadata } = ImageResizer.createResizedImage.mock.lastCall;
	expect([uri, format, keepMetadata]).toEqual([HEIC_PHOTO.uri, 'JPEG', false]);
	expect(compressedPhoto).toEqual(JPEG_PHOTO);
});

test('builds a form part from the file URI and a neutral file name', async () => {
	const append = jest.spyOn(FormData.prototype, 'append');

	await photos.createFormData('photo', JPEG_PHOTO);

	expect(append).toHaveBeenCalledWith('photo', {
		uri: JPEG_PHOTO.uri,
		name: 'photo.jpg',
		type: 'image/jpeg',
	});
});
