import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createDeferred } from '../../test/deferred';
import { buildLocalPhoto, buildUploadedPhoto } from '../../test/factories/photos';
import { createErrorResponse, failConnection, neverRespond } from '../../test/fakeApi';
import { renderInApp } from '../../test/renderApp';
import { AttachmentTile } from '../components/AttachmentTile';
import { Button } from '../components/Button';
import { usePhotoAttachments } from './usePhotoAttachments';

const FIRST_PHOTO = buildUploadedPhoto({ path: '/uploads/first' });
const SECOND_PHOTO = buildUploadedPhoto({ path: '/uploads/second' });

function Draft({ maxCount = 4, initialPhotos = [] }) {
	const photos = usePhotoAttachments(maxCount, initialPhotos);
	return (
		<>
			{photos.attachments.map((attachment, index) => (
				<AttachmentTile
					key={attachment.id}
					attachment={attachment}
					label={`photo ${index + 1}`}
					onRetry={photos.retryUpload}
					onRemove={photos.removeAttachment}
				/>
			))}
			<Button label="Add" onPress={() => photos.addPhotos('camera')} />
			<Text>{photos.isReady ? `Ready: [${photos.paths.join(' ')}]` : 'Not ready'}</Text>
			<Text>{photos.errorMessage}</Text>
		</>
	);
}

async function renderDraft(props = {}) {
	const app = await renderInApp(<Draft {...props} />);
	const pressButton = async (name) => app.user.press(await screen.findByRole('button', { name }));
	return { ...app, pressButton };
}

test('a picked photo is compressed before it is uploaded', async () => {
	const { api, services, pressButton } = await renderDraft();
	api.setReply('POST /uploads', FIRST_PHOTO);
	const compressedPhoto = buildLocalPhoto();
	services.photos.compressPhoto.mockResolvedValue(compressedPhoto);

	await pressButton('Add');

	expect(await screen.findByText('Ready: [/uploads/first]')).toBeOnTheScreen();
	expect(services.photos.createFormData).toHaveBeenCalledWith('file', compressedPhoto);
});

test('an unfinished upload shows its progress and holds the draft back', async () => {
	const { api, services, pressButton } = await renderDraft();
	api.setReply('POST /uploads', neverRespond);
	await pressButton('Add');
	const progressBar = await screen.findByRole('progressbar', { name: 'Uploading photo 1' });

	act(() => services.upload.mock.lastCall[0].onProgress(0.4));

	expect(progressBar).toHaveAccessibilityValue({ now: 40 });
	expect(screen.getByText('Not ready')).toBeOnTheScreen();
});

test('paths keep the picked order when uploads finish out of order', async () => {
	const { api, pressButton } = await renderDraft();
	const slowUpload = createDeferred<typeof FIRST_PHOTO>();
	api.setReply(
		'POST /uploads',
		jest.fn().mockReturnValueOnce(slowUpload.promise).mockReturnValue(SECOND_PHOTO),
	);
	await pressButton('Add');
	await pressButton('Add');

	slowUpload.resolve(FIRST_PHOTO);

	expect(await screen.findByText('Ready: [/uploads/first /uploads/second]')).toBeOnTheScreen();
});

test('a failed upload can be retried', async () => {
	const { api, pressButton } = await renderDraft();
	api.setReply('POST /uploads', jest.fn(() => FIRST_PHOTO).mockImplementationOnce(failConnection));
	await pressButton('Add');

	await pressButton('Retry uploading photo 1');

	expect(await screen.findByText('Ready: [/uploads/first]')).toBeOnTheScreen();
});

test('a photo over the size limit is explained and offers no retry', async () => {
	const { api, pressButton } = await renderDraft();
	api.setReply('POST /uploads', createErrorResponse(413, 'photo_too_large'));

	await pressButton('Add');

	expect(await screen.findByText(/under 10 MB/)).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: /Retry/ })).not.toBeOnTheScreen();
});

test('removing a photo cancels its upload', async () => {
	const { api, services, pressButton } = await renderDraft();
	api.setReply('POST /uploads', neverRespond);
	await pressButton('Add');

	await pressButton('Remove photo 1');

	expect(screen.getByText('Ready: []')).toBeOnTheScreen();
	expect(services.upload.mock.lastCall[0].signal.aborted).toBe(true);
});

test('the picker is limited to the remaining count', async () => {
	const { services, pressButton } = await renderDraft({ initialPhotos: [FIRST_PHOTO] });

	await pressButton('Add');

	expect(services.photos.pickPhotos).toHaveBeenCalledWith({ source: 'camera', limit: 3 });
});

test('a full draft does not open the picker', async () => {
	const initialPhotos = [FIRST_PHOTO, SECOND_PHOTO];
	const { services, pressButton } = await renderDraft({ maxCount: 2, initialPhotos });

	await pressButton('Add');

	expect(services.photos.pickPhotos).not.toHaveBeenCalled();
});

test('with a maxCount of 1 a new photo replaces the current one', async () => {
	const { api, pressButton } = await renderDraft({ maxCount: 1, initialPhotos: [FIRST_PHOTO] });
	api.setReply('POST /uploads', SECOND_PHOTO);

	await pressButton('Add');

	expect(await screen.findByText('Ready: [/uploads/second]')).toBeOnTheScreen();
});

test('cancelling the picker keeps the current photo', async () => {
	const { services, pressButton } = await renderDraft({
		maxCount: 1,
		initialPhotos: [FIRST_PHOTO],
	});
	services.photos.pickPhotos.mockResolvedValue({ status: 'cancelled' });

	await pressButton('Add');

	expect(await screen.findByText('Ready: [/uploads/first]')).toBeOnTheScreen();
});

test('a file that cannot be decoded is explained and not uploaded', async () => {
	const { services, pressButton } = await renderDraft();
	services.photos.compressPhoto.mockRejectedValue(new Error('Cannot decode the image'));

	await pressButton('Add');

	expect(await screen.findByText(/Choose a JPEG or PNG photo/)).toBeOnTheScreen();
	expect(services.upload).not.toHaveBeenCalled();
});

test('a blocked camera offers the system settings', async () => {
	const { services, pressButton } = await renderDraft();
	services.photos.pickPhotos.mockResolvedValue({ status: 'blocked' });
	await pressButton('Add');

	await pressButton('Open Settings');

	expect(services.photos.openSettings).toHaveBeenCalled();
});
