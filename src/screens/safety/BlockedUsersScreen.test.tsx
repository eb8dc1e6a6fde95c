import { screen } from '@testing-library/react-native';
import { buildSchoolmate } from '../../../test/factories/friends';
import { buildPage } from '../../../test/factories/pagination';
import { createErrorResponse, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

async function openUnblockDialog() {
	const app = await renderApp({
		api: new FakeApi().setReply('GET /blocks', buildPage([buildSchoolmate({ nickname: 'Taeho' })])),
		route: { name: 'BlockedUsers' },
	});
	await app.user.press(await screen.findByRole('button', { name: 'Unblock Taeho' }));
	return app;
}

test('an unblocked student leaves the list', async () => {
	const { api, user } = await openUnblockDialog();
	api.setReply('DELETE /blocks/{id}', undefined).setReply('GET /blocks', buildPage([]));

	await user.press(screen.getByRole('button', { name: 'Unblock' }));

	expect(await screen.findByText('Nobody is blocked')).toBeVisible();
	expect(api.getRequests('DELETE /blocks/{id}')).toMatchObject([{ params: { id: 'taeho' } }]);
});

test('cancelling the dialog keeps the block', async () => {
	const { api, user } = await openUnblockDialog();

	await user.press(screen.getByRole('button', { name: 'Cancel' }));

	expect(api.getRequests('DELETE /blocks/{id}')).toEqual([]);
});

test('a failed unblock shows the reason', async () => {
	const { api, user } = await openUnblockDialog();
	api.setReply('DELETE /blocks/{id}', createErrorResponse(429, 'rate_limited'));

	await user.press(screen.getByRole('button', { name: 'Unblock' }));

	expect(await screen.findByText(/too many tries/)).toBeOnTheScreen();
});
