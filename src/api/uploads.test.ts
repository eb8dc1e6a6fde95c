import { buildLocalPhoto, buildUploadedPhoto } from '../../test/factories/photos';
import { createErrorResponse, neverRespond } from '../../test/fakeApi';
import { createTestDevice } from '../../test/testDevice';

afterEach(() => jest.useRealTimers());

test('an upload with an expired token is repeated after a refresh', async () => {
	const { api, runtime } = await createTestDevice();
	const uploadedPhoto = buildUploadedPhoto();
	api.setReply('POST /uploads', ({ authorization }) =>
		authorization === 'Bearer access-2'
			? uploadedPhoto
			: createErrorResponse(401, 'unauthenticated'),
	);

	await expect(runtime.uploadPhoto(buildLocalPhoto())).resolves.toEqual(uploadedPhoto);
});

test('an upload times out 15 seconds after its last progress', async () => {
	const { api, runtime, services } = await createTestDevice();
	api.setReply('POST /uploads', neverRespond);
	const onRejected = jest.fn();
	jest.useFakeTimers();

	runtime.uploadPhoto(buildLocalPhoto()).catch(onRejected);
	await jest.advanceTimersByTimeAsync(10_000);
	services.upload.mock.lastCall[0].onProgress(0.5);
	await jest.advanceTimersByTimeAsync(14_999);
	expect(onRejected).not.toHaveBeenCalled();
	await jest.advanceTimersByTimeAsync(1);

	expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});
