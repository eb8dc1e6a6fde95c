import { screen, waitFor } from '@testing-library/react-native';
import { buildMe, buildSchool } from '../../../test/factories/account';
import { createErrorResponse, failConnection, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const author = { id: 'taeho', nickname: 'Taeho' };

function openReport({ reply = { isTakedown: false }, me = buildMe(), ...params } = {}) {
	return renderApp({
		api: new FakeApi().setReply('POST /reports', reply),
		me,
		route: { name: 'Report', params: { targetType: 'post', targetId: 'item-1', ...params } },
	});
}

async function sendReport(options = {}, reason = 'Bullying or hate') {
	const app = await openReport(options);
	await app.user.press(await screen.findByRole('radio', { name: reason }));
	await app.user.press(screen.getByRole('button', { name: 'Send report' }));
	return app;
}

test('a report has the target and the chosen reason', async () => {
	const { api } = await sendReport();

	expect(await screen.findByText('It’s hidden for you')).toBeOnTheScreen();
	expect(api.getRequests('POST /reports')).toMatchObject([
		{ body: { targetType: 'post', targetId: 'item-1', reason: 'bullying' } },
	]);
});

test('a report cannot be sent without a reason', async () => {
	await openReport();

	expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('a message has no "This is about me" reason', async () => {
	await openReport({ targetType: 'message' });

	await screen.findByText('Report this message');
	expect(screen.queryByText('This is about me')).toBeNull();
});

test.each([
	['a takedown', { isTakedown: true }, 'It’s hidden from other students'],
	['a missing item', createErrorResponse(404, 'not_found'), 'No report was sent'],
	['a dismissed report', createErrorResponse(409, 'already_reported'), 'A moderator kept this'],
])('the result explains %s', async (_, reply, expectedText) => {
	await sendReport({ reply }, 'This is about me');

	expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failed report keeps the chosen reason', async () => {
	await sendReport({ reply: failConnection });

	expect(await screen.findByRole('alert')).toBeOnTheScreen();
	expect(screen.getByRole('radio', { name: 'Bullying or hate' })).toBeChecked();
});

test('the result says when the school has no moderator', async () => {
	await sendReport({ me: buildMe({ school: buildSchool({ hasModerator: false }) }) });

	expect(await screen.findByText(/no moderator yet/)).toBeOnTheScreen();
});

test('a self-harm report ends with the emergency numbers', async () => {
	await sendReport({}, 'Self-harm or suicide');

	expect(await screen.findByText(/Call 112/)).toBeOnTheScreen();
});

test('a threat report that fails to send shows the emergency numbers', async () => {
	await sendReport({ reply: failConnection }, 'Threats or violence');

	expect(await screen.findByText(/Call 112/)).toBeOnTheScreen();
});

test('an anonymous post offers neither block nor mute', async () => {
	await sendReport();

	await screen.findByText('Get help');
	expect(screen.queryByText(/Block|Mute/)).toBeNull();
});

test('the author of named content can be blocked', async () => {
	const { api, user } = await sendReport({ author });
	api.setReply('PUT /blocks/{id}', undefined);

	await user.press(await screen.findByRole('button', { name: 'Block Taeho' }));
	await user.press(screen.getByRole('button', { name: 'Block' }));

	await waitFor(() => expect(screen.queryByText('Get help')).toBeNull());
	expect(api.getRequests('PUT /blocks/{id}')).toMatchObject([{ params: { id: 'taeho' } }]);
});

test('the sender of an answer can be muted', async () => {
	const { api, user } = await sendReport({ targetType: 'answer', canMuteSender: true });
	api.setReply('POST /answers/{id}/mute', undefined);

	await user.press(await screen.findByRole('button', { name: 'Mute this sender' }));
	await user.press(screen.getByRole('button', { name: 'Mute' }));

	await waitFor(() => expect(screen.queryByText('Get help')).toBeNull());
	expect(api.getRequests('POST /answers/{id}/mute')).toMatchObject([{ params: { id: 'item-1' } }]);
});

test('"Get help" opens the helplines', async () => {
	const { user } = await sendReport();

	await user.press(await screen.findByRole('button', { name: 'Get help' }));

	expect(await screen.findByRole('button', { name: 'Call 117' })).toBeOnTheScreen();
});
