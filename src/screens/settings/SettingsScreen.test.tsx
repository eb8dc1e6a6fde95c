import { screen, waitFor, within } from '@testing-library/react-native';
import { buildMe, buildModerator, buildNewAccount } from '../../../test/factories/account';
import { buildOutboxEntry } from '../../../test/factories/chat';
import { failConnection, neverRespond } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';
import { insertOutboxRow } from '../../storage/outbox';

const COMMON_ROWS = ['Language', 'Theme', 'Help', 'Passkeys', 'Export my data', 'Delete account'];
const STUDENT_ROWS = [
	'Edit profile',
	'Notifications',
	'Receive interest',
	'Blocked people',
	'Muted',
	'Change school or class',
];

async function renderSettings(me = buildMe()) {
	const app = await renderApp({ me, route: { name: 'Settings' } });
	const pressButton = (name: string | RegExp) =>
		app.user.press(screen.getByRole('button', { name }));
	return {
		...app,
		me,
		pressButton,
		async selectOption(rowName: RegExp, name: string) {
			await pressButton(rowName);
			await app.user.press(screen.getByRole('radio', { name }));
		},
	};
}

function listShownRows() {
	return [...COMMON_ROWS, ...STUDENT_ROWS].filter((title) => screen.queryByText(title));
}

test('a student has every row', async () => {
	await renderSettings();

	expect(listShownRows()).toEqual([...COMMON_ROWS, ...STUDENT_ROWS]);
});

test.each([
	['an unverified account', buildNewAccount()],
	['a student who is changing school', buildMe({ status: 'unverified' })],
	['a moderator', buildModerator()],
])('%s has no student rows', async (_, me) => {
	await renderSettings(me);

	expect(listShownRows()).toEqual(COMMON_ROWS);
});

test('the community rules can be read again', async () => {
	const { pressButton } = await renderSettings();

	await pressButton('Community rules');

	expect(await screen.findByText('Be kind, even anonymously')).toBeOnTheScreen();
});

test('choosing a language translates the screen at once', async () => {
	const { selectOption } = await renderSettings();

	await selectOption(/^Language/, '한국어');

	expect(await screen.findByRole('button', { name: '언어, 한국어' })).toBeOnTheScreen();
});

test('the chosen theme is kept after a restart', async () => {
	const { selectOption, restartApp } = await renderSettings();
	await selectOption(/^Theme/, 'Dark');

	await restartApp();

	expect(screen.getByRole('button', { name: 'Theme, Dark' })).toBeOnTheScreen();
});

test.each([
	[/Suggest me to classmates/, { suggestToClassmates: true }],
	[/Receive interest/, { acceptsInterest: false }],
])('the switch %s saves only its own field', async (name, expectedBody) => {
	const { api, user, me } = await renderSettings();
	api.setReply('PATCH /me', { ...me, ...expectedBody });

	await user.press(screen.getByRole('switch', { name }));

	await waitFor(() => expect(api.getRequests('PATCH /me')[0]?.body).toEqual(expectedBody));
});

test('a switch moves before the server answers', async () => {
	const { api, user } = await renderSettings();
	api.setReply('PATCH /me', neverRespond);

	await user.press(screen.getByRole('switch', { name: /Receive interest/ }));

	expect(
		await screen.findByRole('switch', { name: /Receive interest/, checked: false }),
	).toBeOnTheScreen();
});

test('a switch that cannot be saved moves back', async () => {
	const { api, user } = await renderSettings();
	api.setReply('PATCH /me', failConnection);

	await user.press(screen.getByRole('switch', { name: /Receive interest/ }));

	await screen.findByText(/can’t reach Hallnote/);
	expect(
		await screen.findByRole('switch', { name: /Receive interest/, checked: true }),
	).toBeOnTheScreen();
});

test('the export is shared as a JSON file after a warning', async () => {
	const { api, services, pressButton } = await renderSettings();
	const dataExport = { records: { mutedWords: ['숙제'] } };
	api.setReply('GET /me/export', dataExport);

	await pressButton('Export my data');
	await pressButton('Get my file');

	await waitFor(() => expect(services.sharing.shareJsonFile).toHaveBeenCalled());
	expect(JSON.parse(services.sharing.shareJsonFile.mock.lastCall[1])).toEqual(dataExport);
});

test('a failed export shows the error and shares nothing', async () => {
	const { api, services, pressButton } = await renderSettings();
	api.setReply('GET /me/export', failConnection);

	await pressButton('Export my data');
	await pressButton('Get my file');

	await screen.findByText(/can’t reach Hallnote/);
	expect(services.sharing.shareJsonFile).not.toHaveBeenCalled();
});

test('a confirmed sign-out returns to Welcome', async () => {
	const { user, pressButton } = await renderSettings();

	await pressButton('Sign out');
	await user.press(within(screen.getByLabelText('Sign out?')).getByText('Sign out'));

	expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

test('signing out warns about unsent messages', async () => {
	const { services, restartApp, pressButton } = await renderSettings();
	await insertOutboxRow(services.database, buildOutboxEntry({ failure: 'upload_failed' }));
	await restartApp();

	await pressButton('Sign out');

	expect(screen.getByText(/1 message hasn’t been sent yet/)).toBeOnTheScreen();
});
