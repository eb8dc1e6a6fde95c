import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

const shareUrl = 'https://hallnote.invalid/links/ask/1';
const ask = { kind: 'ask', text: 'What am I best at?', color: 'rose', shareUrl };
const vote = { kind: 'vote', text: 'Who has the best playlists?', color: 'violet', emoji: '🎧' };

async function renderShareCard(params) {
	const app = await renderApp({ route: { name: 'ShareCard', params } });
	await screen.findByText(params.text);
	return { ...app, pressButton: (name) => app.user.press(screen.getByRole('button', { name })) };
}

test('an Ask is shared as an image with its link', async () => {
	const { services, pressButton } = await renderShareCard(ask);

	await pressButton('Share image');

	expect(services.sharing.shareImage).toHaveBeenCalledWith({
		uri: 'file:///cache/card.png',
		message: expect.stringContaining(shareUrl),
	});
});

test('a vote is shared as an image alone', async () => {
	const { services, pressButton } = await renderShareCard(vote);

	await pressButton('Share image');

	expect(services.sharing.shareImage).toHaveBeenCalledWith({ uri: 'file:///cache/card.png' });
});

test('the link of an Ask can be copied', async () => {
	const { services, pressButton } = await renderShareCard(ask);

	await pressButton('Copy link');

	expect(services.clipboard.copyText).toHaveBeenCalledWith(shareUrl);
});

test('another color can be selected', async () => {
	const { user } = await renderShareCard(ask);

	await user.press(screen.getByRole('radio', { name: 'Teal' }));

	expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Teal');
});

test('a failed capture shows an error', async () => {
	const { services, pressButton } = await renderShareCard(ask);
	services.sharing.captureView.mockRejectedValue(new Error('No space left on device'));

	await pressButton('Share image');

	expect(await screen.findByText('The image couldn’t be shared. Try again.')).toBeOnTheScreen();
});
