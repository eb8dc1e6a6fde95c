import { screen } from '@testing-library/react-native';
import { buildModerator } from '../../../test/factories/account';
import {
	buildReportCase,
	buildSuspensionAction,
	createModerationApi,
} from '../../../test/factories/moderation';
import { buildPage } from '../../../test/factories/pagination';
import { renderApp } from '../../../test/renderApp';

const LIFT_SUSPENSION = 'DELETE /moderation/cases/{id}/suspension';

async function openHistory(action = buildSuspensionAction()) {
	const api = createModerationApi()
		.setReply('GET /moderation/actions', buildPage([action]))
		.setReply('GET /moderation/suspensions', buildPage([action]));
	const app = await renderApp({ api, me: buildModerator() });
	await app.user.press(await screen.findByRole('button', { name: 'History' }));
	await screen.findByText('park@hanbit.example');
	return app;
}

test('a lifted suspension leaves the active list', async () => {
	const { api, user } = await openHistory();
	await user.press(screen.getByRole('tab', { name: 'Suspensions' }));
	await user.press(await screen.findByRole('button', { name: 'Lift suspension' }));
	api.setReply(LIFT_SUSPENSION, undefined).setReply('GET /moderation/suspensions', buildPage([]));

	await user.press(screen.getByRole('button', { name: 'Lift' }));

	expect(await screen.findByText('No active suspensions')).toBeOnTheScreen();
	expect(api.getRequests(LIFT_SUSPENSION)).toMatchObject([{ params: { id: 'case-1' } }]);
});

test('an ended suspension cannot be lifted', async () => {
	await openHistory(buildSuspensionAction({ isSuspensionActive: false }));

	expect(screen.getByText('Ended')).toBeOnTheScreen();
	expect(screen.queryByText('Lift suspension')).toBeNull();
});

test('an action without a snapshot says that the content is gone', async () => {
	await openHistory(buildSuspensionAction({ reportCase: buildReportCase({ snapshots: [] }) }));

	expect(screen.getByText('The reported content is no longer stored.')).toBeOnTheScreen();
});
