import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/pagination';
import { createErrorResponse, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const WORD_LABEL = 'Word or phrase to mute';
const mutedWord = { id: 'word-1', word: 'height' };
const senderMute = {
	id: 'mute-1',
	askText: 'What am I best at?',
	createdAt: '2027-03-03T09:00:00Z',
};

function renderMuted(words = []) {
	const api = new FakeApi()
		.setReply('GET /mutes/words', { items: words })
		.setReply('GET /mutes/senders', buildPage([senderMute]));
	return renderApp({ api, route: { name: 'Muted' } });
}

async function addWord(user, word) {
	await user.paste(await screen.findByLabelText(WORD_LABEL), word);
	await user.press(screen.getByRole('button', { name: 'Add' }));
}

test('an added word moves from the field to the list', async () => {
	const { api, user } = await renderMuted();
	await screen.findByText('No muted words');
	const wordList = { items: [mutedWord] };
	api.setReply('POST /mutes/words', wordList).setReply('GET /mutes/words', wordList);

	await addWord(user, 'height');

	expect(await screen.findByText('height')).toBeOnTheScreen();
	expect(screen.getByLabelText(WORD_LABEL)).toHaveDisplayValue('');
});

test('a refused word stays in the field', async () => {
	const { api, user } = await renderMuted();
	api.setReply('POST /mutes/words', createErrorResponse(409, 'too_many_muted_words', 'word'));

	await addWord(user, 'height');

	expect(await screen.findByText(/up to 100 words/)).toBeOnTheScreen();
	expect(screen.getByLabelText(WORD_LABEL)).toHaveDisplayValue('height');
});

test('an unmuted word leaves the list', async () => {
	const { api, user } = await renderMuted([mutedWord]);
	const unmuteButton = await screen.findByRole('button', { name: 'Unmute height' });
	api.setReply('DELETE /mutes/words/{id}', undefined).setReply('GET /mutes/words', { items: [] });

	await user.press(unmuteButton);

	expect(await screen.findByText('No muted words')).toBeOnTheScreen();
});

test('an undone mute leaves the list after a confirmation', async () => {
	const { api, user } = await renderMuted();
	await user.press(await screen.findByRole('tab', { name: 'Senders' }));
	await user.press(await screen.findByRole('button', { name: /^Unmute someone/ }));
	api
		.setReply('DELETE /mutes/senders/{id}', undefined)
		.setReply('GET /mutes/senders', buildPage([]));

	await user.press(await screen.findByLabelText('Unmute'));

	expect(await screen.findByText('Nobody is muted')).toBeOnTheScreen();
});
