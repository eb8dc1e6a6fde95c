import { screen } from '@testing-library/react-native';
import { buildSchool } from '../../../test/factories/account';
import { buildApplicant } from '../../../test/factories/verifications';
import { createErrorResponse, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

async function searchSchools(api: FakeApi) {
	const { user } = await renderApp({ api, me: buildApplicant() });
	await user.paste(screen.getByLabelText('School name'), 'maple');
	return user;
}

test('one of two schools with the same name is selected by its address', async () => {
	const items = [buildSchool({ address: 'North Town' }), buildSchool({ address: 'South Town' })];
	const user = await searchSchools(
		new FakeApi().setReply('GET /schools', { items, hasMore: false }),
	);

	await user.press(await screen.findByRole('button', { name: /South Town/ }));

	expect(await screen.findByText('Show that you go here')).toBeOnTheScreen();
	expect(screen.getByText('South Town')).toBeOnTheScreen();
});

test('a truncated list says how to narrow the search', async () => {
	await searchSchools(
		new FakeApi().setReply('GET /schools', { items: [buildSchool()], hasMore: true }),
	);

	expect(await screen.findByText(/Add your city or district/)).toBeOnTheScreen();
});

test('a search without results offers help', async () => {
	await searchSchools(new FakeApi().setReply('GET /schools', { items: [], hasMore: false }));

	expect(await screen.findByRole('button', { name: 'My school is missing' })).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
	const api = new FakeApi().setReply(
		'GET /schools',
		createErrorResponse(503, 'service_unavailable'),
	);
	const user = await searchSchools(api);
	const retryButton = await screen.findByRole('button', { name: 'Try again' });

	api.setReply('GET /schools', { items: [buildSchool()], hasMore: false });
	await user.press(retryButton);

	expect(await screen.findByText('Maple Hill High School')).toBeOnTheScreen();
});
