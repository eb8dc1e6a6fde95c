import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

const photoUrls = ['https://hallnote.invalid/1.jpg', 'https://hallnote.invalid/2.jpg'];

function renderViewer(initialIndex) {
	return renderApp({ route: { name: 'PhotoViewer', params: { photoUrls, initialIndex } } });
}

test('opens on the photo at initialIndex', async () => {
	await renderViewer(1);

	expect(screen.getByLabelText(/^Photo/)).toHaveProp('source', { uri: photoUrls[1] });
});

test('pages without a gesture', async () => {
	const { user } = await renderViewer(0);

	await user.press(screen.getByRole('button', { name: 'Next photo' }));

	expect(screen.getByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

test('loads a failed photo again on retry', async () => {
	const { user } = await renderViewer(0);
	fireEvent(screen.getByLabelText('Photo 1 of 2'), 'error');

	await user.press(screen.getByRole('button', { name: 'Try again' }));

	expect(screen.getByLabelText('Photo 1 of 2')).toBeOnTheScreen();
});
