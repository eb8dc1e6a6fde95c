import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/pagination';
import { FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

test('an empty list leads to the friend suggestions', async () => {
	const api = new FakeApi()
		.setReply('GET /interests', buildPage([]))
		.setReply('GET /friend-suggestions', { items: [] });
	const { user } = await renderApp({ api, route: { name: 'Interests' } });

	await user.press(await screen.findByRole('button', { name: 'Find friends' }));

	expect(await screen.findByText('No suggestions yet')).toBeOnTheScreen();
});
