import { screen, waitFor } from '@testing-library/react-native';
import { buildBadges, buildSuspendedMe } from '../../../test/factories/account';
import { buildSchoolmate } from '../../../test/factories/friends';
import { buildPage } from '../../../test/factories/pagination';
import { createErrorResponse, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const friend = buildSchoolmate({ nickname: 'Minseo', mutualFriendCount: 3 });
const requester = buildSchoolmate({ nickname: 'Nari', relationship: 'request_received' });
const addressee = buildSchoolmate({ nickname: 'Hyewon', relationship: 'request_sent' });
const nonFriend = buildSchoolmate({ nickname: 'Dohyun', relationship: 'none' });

function createApi() {
	return new FakeApi()
		.setReply('GET /friends', buildPage([friend]))
		.setReply('GET /friend-requests/received', buildPage([requester]))
		.setReply('GET /friend-requests/sent', buildPage([addressee]))
		.setReply('GET /friend-suggestions', { items: [{ ...nonFriend, isClassmate: true }] })
		.setReply('GET /students', buildPage([nonFriend]));
}

async function renderFriends(section, options = {}) {
	const app = await renderApp({
		api: createApi(),
		route: { name: 'Friends', params: { section } },
		...options,
	});
	const pressButton = async (name) => app.user.press(await screen.findByRole('button', { name }));
	return { ...app, pressButton };
}

test('opens on the friend list when no request is waiting', async () => {
	await renderFriends(undefined);

	expect(await screen.findByText('3 mutual friends')).toBeVisible();
});

test('opens on the requests when one is waiting', async () => {
	const api = createApi().setReply('GET /badges', buildBadges({ friendRequestCount: 1 }));
	const { pressButton } = await renderFriends(undefined, { api, route: undefined });

	await pressButton('Friends, 1 new');

	expect(await screen.findByRole('button', { name: 'Accept Nari' })).toBeVisible();
});

test('search sends the trimmed text and lists the matches', async () => {
	const { api, user } = await renderFriends('friends');

	await user.paste(await screen.findByRole('searchbox'), ' doh ');

	expect(await screen.findByText('Dohyun')).toBeVisible();
	expect(api.getRequests('GET /students')).toMatchObject([{ query: { q: 'doh' } }]);
});

test('an added suggestion stays in its row as sent', async () => {
	const { api, pressButton } = await renderFriends('discover');
	api.setReply('PUT /friend-requests/sent/{id}', { relationship: 'request_sent' });

	await pressButton('Add Dohyun');

	expect(await screen.findByRole('button', { name: /^Sent to Dohyun/ })).toBeVisible();
});

test('a crossing request is announced as a friendship', async () => {
	const { api, pressButton } = await renderFriends('discover');
	api.setReply('PUT /friend-requests/sent/{id}', { relationship: 'friend' });

	await pressButton('Add Dohyun');

	expect(await screen.findByText('You and Dohyun are now friends')).toBeOnTheScreen();
});

test('a refused request shows the reason and can be sent again', async () => {
	const { api, pressButton } = await renderFriends('discover');
	api.setReply('PUT /friend-requests/sent/{id}', createErrorResponse(429, 'rate_limited'));

	await pressButton('Add Dohyun');

	expect(await screen.findByText(/too many tries/)).toBeOnTheScreen();
	expect(await screen.findByRole('button', { name: 'Add Dohyun', disabled: false })).toBeVisible();
});

test('accepting a cancelled request removes it from the list', async () => {
	const { api, pressButton } = await renderFriends('requests');
	await screen.findByText('Nari');
	api
		.setReply('POST /friend-requests/received/{id}/accept', createErrorResponse(404, 'not_found'))
		.setReply('GET /friend-requests/received', buildPage([]));

	await pressButton('Accept Nari');

	expect(await screen.findByText('No new requests')).toBeVisible();
});

test.each([
	['Decline Nari', 'Decline request', 'POST /friend-requests/received/{id}/decline', 'nari'],
	[
		'Sent to Hyewon. Cancel request',
		'Cancel request',
		'DELETE /friend-requests/sent/{id}',
		'hyewon',
	],
])('"%s" takes effect after its confirmation', async (button, confirmation, route, id) => {
	const { api, pressButton } = await renderFriends('requests');
	api.setReply(route, { relationship: 'none' });

	await pressButton(button);
	await pressButton(confirmation);

	await waitFor(() => expect(api.getRequests(route)).toMatchObject([{ params: { id } }]));
});

test('"Show more" loads the next page of sent requests', async () => {
	const api = createApi().setReply('GET /friend-requests/sent', ({ query }) =>
		query.cursor ? buildPage([nonFriend]) : buildPage([addressee], 'next'),
	);
	const { pressButton } = await renderFriends('requests', { api });

	await pressButton('Show more');

	expect(await screen.findByText('Dohyun')).toBeVisible();
});

test('dismissing the removal dialog keeps the friend', async () => {
	const { api, pressButton } = await renderFriends('friends');

	await pressButton('More options for Minseo');
	await pressButton('Remove friend');
	await pressButton('Stay friends');

	expect(api.getRequests('DELETE /friends/{id}')).toEqual([]);
});

test('a blocked friend leaves the cache even if the list cannot be refetched', async () => {
	const { api, pressButton } = await renderFriends('friends');
	await pressButton('More options for Minseo');
	api
		.setReply('PUT /blocks/{id}', undefined)
		.setReply('GET /friends', createErrorResponse(503, 'service_unavailable'));

	await pressButton('Block');
	await screen.findByText('Block Minseo?');
	await pressButton('Block');

	await screen.findByText('That didn’t load');
	expect(screen.queryByText('Minseo')).toBeNull();
});

test('a suspended student can decline a request but not accept it', async () => {
	await renderFriends('requests', { me: buildSuspendedMe() });

	expect(await screen.findByRole('button', { name: 'Accept Nari' })).toBeDisabled();
	expect(screen.getByRole('button', { name: 'Decline Nari' })).toBeEnabled();
});

test('the invite link goes to the share dialog', async () => {
	const url = 'https://hallnote.test/links/invite/Ab3dEf6hIj9L';
	const { api, services, pressButton } = await renderFriends('discover');
	api.setReply('PUT /me/invite', { url });

	await pressButton('Share my invite');

	await waitFor(() =>
		expect(services.sharing.shareText).toHaveBeenCalledWith(`Add me on Hallnote! ${url}`),
	);
});
