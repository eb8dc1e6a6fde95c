import { screen } from '@testing-library/react-native';
import { buildSchoolmate } from '../../../test/factories/friends';
import { createErrorResponse, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

function renderInvite(reply) {
	return renderApp({
		api: new FakeApi().setReply('GET /invites/{code}', reply),
		route: { name: 'Invite', params: { inviteCode: 'Ab3dEf6hIj9L' } },
	});
}

test('the button sends a request to the owner of the invite', async () => {
	const { api, user } = await renderInvite(buildSchoolmate({ id: 'owner', relationship: 'none' }));
	api.setReply('PUT /friend-requests/sent/{id}', { relationship: 'request_sent' });

	await user.press(await screen.findByRole('button', { name: 'Send friend request' }));

	expect(await screen.findByText(/once they accept/)).toBeVisible();
	expect(api.getRequests('PUT /friend-requests/sent/{id}')).toMatchObject([
		{ params: { id: 'owner' } },
	]);
});

test('a student’s own invite offers to share it', async () => {
	await renderInvite(buildSchoolmate({ relationship: 'self' }));

	expect(await screen.findByRole('button', { name: 'Share my invite' })).toBeVisible();
});

test('a refused invite explains that invites stay within one school', async () => {
	await renderInvite(createErrorResponse(404, 'not_found'));

	expect(await screen.findByText(/only within one school/)).toBeVisible();
});

test('a server failure offers a retry', async () => {
	const { api, user } = await renderInvite(createErrorResponse(503, 'service_unavailable'));
	const retryButton = await screen.findByRole('button', { name: 'Try again' });
	api.setReply('GET /invites/{code}', buildSchoolmate({ nickname: 'Minseo' }));

	await user.press(retryButton);

	expect(await screen.findByText('Minseo')).toBeVisible();
});
