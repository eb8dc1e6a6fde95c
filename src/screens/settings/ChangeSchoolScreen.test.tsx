import { screen, waitFor } from '@testing-library/react-native';
import { buildMe, buildSuspendedMe } from '../../../test/factories/account';
import { buildPage } from '../../../test/factories/pagination';
import { createErrorResponse, FakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';

async function renderChangeSchool(me = buildMe()) {
	const api = new FakeApi()
		.setReply('GET /posts', buildPage([]))
		.setReply('POST /me/school-change', { ...me, status: 'unverified' });
	const { user, services } = await renderApp({
		api,
		me,
		tab: 'BoardTab',
		route: { name: 'ChangeSchool' },
	});

	return {
		api,
		listStoredBoardQueries: () =>
			services.database.selectRows("SELECT * FROM cached_queries WHERE query_key LIKE '%board%'"),
		async answerWarning(name: string) {
			await user.press(screen.getByRole('button', { name: 'Continue' }));
			await user.press(screen.getByRole('button', { name }));
		},
	};
}

test('confirming opens the school search', async () => {
	const { answerWarning } = await renderChangeSchool();

	await answerWarning('Start verification');

	expect(await screen.findByText('Find your school')).toBeOnTheScreen();
});

test('confirming deletes the content of the former school from the device', async () => {
	const { answerWarning, listStoredBoardQueries } = await renderChangeSchool();
	await waitFor(async () => expect(await listStoredBoardQueries()).toHaveLength(1));

	await answerWarning('Start verification');

	await screen.findByText('Find your school');
	expect(await listStoredBoardQueries()).toEqual([]);
});

test('cancelling the warning sends nothing', async () => {
	const { api, answerWarning } = await renderChangeSchool();

	await answerWarning('Cancel');

	expect(api.getRequests('POST /me/school-change')).toEqual([]);
});

test('a change past the rate limit states the limit', async () => {
	const { api, answerWarning } = await renderChangeSchool();
	api.setReply('POST /me/school-change', createErrorResponse(429, 'rate_limited'));

	await answerWarning('Start verification');

	expect(await screen.findByText(/twice in 30 days/)).toBeOnTheScreen();
});

test('a suspended student is told to wait', async () => {
	await renderChangeSchool(buildSuspendedMe());

	expect(screen.getByText(/once your suspension ends/)).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
