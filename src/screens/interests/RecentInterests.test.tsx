import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/factories/pagination';
import { buildInterest } from '../../../test/factories/prime';
import { FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

function renderFriendsWithHints(gradeHints) {
	const api = new FakeApi()
		.setReply('GET /friends', buildPage([]))
		.setReply(
			'GET /interests',
			buildPage(gradeHints.map((gradeHint) => buildInterest({ gradeHint }))),
		);
	return renderApp({ api, route: { name: 'Friends' } });
}

test.each([
	[1, 'Grade 1 · Just now'],
	[null, 'Grade hidden · Just now'],
])('Friends lists an interest with the grade hint %s', async (gradeHint, expectedText) => {
	await renderFriendsWithHints([gradeHint]);

	expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('"See all" opens the interests that Friends leaves out', async () => {
	const { user } = await renderFriendsWithHints([1, 2, 3]);
	const link = await screen.findByRole('button', { name: 'See all' });
	expect(screen.queryByText(/Grade 3/)).toBeNull();

	await user.press(link);

	expect(await screen.findByText(/Grade 3/)).toBeOnTheScreen();
});
