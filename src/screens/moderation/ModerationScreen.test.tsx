import { screen, waitFor } from '@testing-library/react-native';
import { buildModerator } from '../../../test/factories/account';
import {
	buildReportCase,
	buildSnapshot,
	createModerationApi,
} from '../../../test/factories/moderation';
import { buildPage } from '../../../test/factories/pagination';
import { createErrorResponse, failConnection } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

const DECIDE_CASE = 'POST /moderation/cases/{id}/decision';
const DECIDE_VERIFICATION = 'POST /moderation/verifications/{id}/decision';

const userCase = buildReportCase({
	targetType: 'user',
	isAnonymous: false,
	snapshots: [buildSnapshot({ authorNickname: 'Taeho', text: null })],
});

const getButton = (name) => screen.getByRole('button', { name });
const getReasonInput = () => screen.getByLabelText('Reason the student will see');

/** After the first load, the server's queue is empty. */
async function openCases(reportCase = buildReportCase()) {
	const api = createModerationApi([reportCase]).setReply(DECIDE_CASE, undefined);
	const app = await renderApp({ api, me: buildModerator() });
	await screen.findByRole('button', { name: 'Dismiss' });
	api.setReply('GET /moderation/cases', buildPage([]));
	return app;
}

async function openVerifications() {
	const app = await openCases();
	await app.user.press(screen.getByRole('tab', { name: 'Verifications · 1' }));
	await screen.findByText('Grade 2, class 7');
	app.api
		.setReply(DECIDE_VERIFICATION, undefined)
		.setReply('GET /moderation/verifications', buildPage([]));
	return app;
}

async function pressAndConfirm(user, name) {
	await user.press(getButton(name));
	await screen.findByRole('button', { name: 'Cancel' });
	await user.press(getButton(name));
}

test.each([
	['Hide', 'hide', buildReportCase()],
	['Dismiss', 'dismiss', buildReportCase()],
	['Ask for student ID', 'require_photo', userCase],
])('"%s" sends the action %s and removes the case', async (label, action, reportCase) => {
	const { api, user } = await openCases(reportCase);

	await pressAndConfirm(user, label);

	expect(await screen.findByText('All clear')).toBeOnTheScreen();
	expect(api.getRequests(DECIDE_CASE)).toMatchObject([
		{ params: { id: 'case-1' }, body: { action } },
	]);
});

test('an anonymous case offers no ID request', async () => {
	await openCases();

	expect(screen.getByText('The author stays anonymous to you')).toBeOnTheScreen();
	expect(screen.queryByText('Ask for student ID')).toBeNull();
});

test('a user with no avatar has nothing to hide', async () => {
	await openCases(userCase);

	expect(screen.queryByRole('button', { name: 'Hide' })).toBeNull();
});

test('a case shows every reported version', async () => {
	await openCases(
		buildReportCase({ snapshots: [buildSnapshot(), buildSnapshot({ text: 'Good luck' })] }),
	);

	expect(screen.getByText('Just quit')).toBeOnTheScreen();
	expect(screen.getByText('Good luck')).toBeOnTheScreen();
});

test('a suspension has the chosen duration and reason', async () => {
	const { api, user } = await openCases();

	await user.press(getButton('Suspend'));
	await user.press(screen.getByRole('radio', { name: '7 days' }));
	await user.press(screen.getByRole('radio', { name: 'Spam' }));
	await user.press(getButton('Suspend for 7 days'));

	expect(await screen.findByText('Student suspended')).toBeOnTheScreen();
	expect(api.getRequests(DECIDE_CASE)).toMatchObject([
		{ body: { action: 'suspend', duration: 'seven_days', reason: 'Posting spam or scams' } },
	]);
});

test('a suspension without a reason is not sent', async () => {
	const { api, user } = await openCases();

	await user.press(getButton('Suspend'));
	await user.press(getButton('Suspend for 1 day'));

	expect(await screen.findByText('Write a reason of up to 200 characters.')).toBeOnTheScreen();
	expect(api.getRequests(DECIDE_CASE)).toEqual([]);
});

test('a failed suspension keeps the typed reason', async () => {
	const { api, user } = await openCases();
	api.setReply(DECIDE_CASE, failConnection);

	await user.press(getButton('Suspend'));
	await user.paste(getReasonInput(), 'Third warning');
	await user.press(getButton('Suspend for 1 day'));

	expect(await screen.findByRole('alert')).toBeOnTheScreen();
	expect(getReasonInput()).toHaveDisplayValue('Third warning');
});

test('a conflict closes the sheet and says that the case is decided', async () => {
	const { api, user } = await openCases();
	api.setReply(DECIDE_CASE, createErrorResponse(409, 'already_decided'));

	await user.press(getButton('Suspend'));
	await user.paste(getReasonInput(), 'Third warning');
	await user.press(getButton('Suspend for 1 day'));

	expect(await screen.findByText(/already decided/)).toBeOnTheScreen();
	await waitFor(() => expect(screen.queryByText('Suspend the author')).toBeNull());
});

test('the queue is not stored on the device', async () => {
	const { setOnline, restartApp } = await openCases();

	await setOnline(false);
	await restartApp();

	expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
	expect(screen.queryByText('Just quit')).toBeNull();
});

test('an approved verification leaves the queue', async () => {
	const { api, user } = await openVerifications();

	await pressAndConfirm(user, 'Approve');

	expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
	expect(api.getRequests(DECIDE_VERIFICATION)).toMatchObject([{ body: { action: 'approve' } }]);
});

test('a rejection has the chosen reason', async () => {
	const { api, user } = await openVerifications();

	await user.press(getButton('Reject'));
	await user.press(screen.getByRole('radio', { name: 'Other school' }));
	await user.press(getButton('Reject ID'));

	expect(await screen.findByText('ID rejected')).toBeOnTheScreen();
	expect(api.getRequests(DECIDE_VERIFICATION)).toMatchObject([
		{ body: { action: 'reject', reason: 'This ID is from a different school.' } },
	]);
});

test('the ID photo opens in the photo viewer', async () => {
	const { user } = await openVerifications();

	await user.press(getButton('Zoom in on the ID photo'));

	expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});
