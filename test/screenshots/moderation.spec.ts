import { openVerificationQueue } from '../e2e/support/reportSteps';
import { buildReportCase, buildSnapshot } from '../factories/moderation';
import { buildPage } from '../factories/pagination';
import { captureScreen, test } from './support/fixtures';

function tapFirstButton(phone, key) {
	return phone.page
		.getByRole('button', { name: phone.t(key), exact: true })
		.first()
		.click();
}

test('cases', async ({ openApp, seed }) => {
	const phone = await openApp(seed.moderator);
	await captureScreen(phone);
	await phone.page.mouse.move(195, 500);
	await phone.page.mouse.wheel(0, 2000);
	await captureScreen(phone, 'cases end');
	await tapFirstButton(phone, 'moderation:decisions.require_photo.action');
	await captureScreen(phone, 'cases dialog');
	await phone.tapButton(phone.t('cancel'));
	await tapFirstButton(phone, 'moderation:suspend.action');
	await phone.page.getByRole('radio', { name: phone.t('moderation:reasons.threat') }).click();
	await captureScreen(phone, 'cases suspend');
});

test('verifications', async ({ openApp, seed }) => {
	const phone = await openApp(seed.moderator);
	await openVerificationQueue(phone);
	await captureScreen(phone);
	await tapFirstButton(phone, 'moderation:reject.action');
	await phone.tapButton(phone.t('moderation:reject.submit'));
	await captureScreen(phone, 'verifications reject');
});

test('history', async ({ openApp, seed }) => {
	const phone = await openApp(seed.moderator);
	await phone.tapButton(phone.t('moderation:history.title'));
	await captureScreen(phone);
	await phone.updateSettings({ isOnline: false });
	await phone.tapButton(phone.t('back'));
	await captureScreen(phone, 'offline');
});

test('empty', async ({ openApp, createModerator }) => {
	const phone = await openApp(await createModerator());
	await captureScreen(phone, 'empty cases');
	await openVerificationQueue(phone);
	await captureScreen(phone, 'empty verifications');
	await phone.tapButton(phone.t('moderation:history.title'));
	await captureScreen(phone, 'empty history');
});

test('loading', async ({ openApp, createModerator }) => {
	const phone = await openApp(await createModerator(), {
		forcedStates: { '/moderation/cases': 'loading', '/moderation/verifications': 'error' },
	});
	await captureScreen(phone);
	await openVerificationQueue(phone);
	await captureScreen(phone, 'error');
});

test('longest text', async ({ openApp, createModerator }) => {
	const reportCase = buildReportCase({
		targetType: 'post',
		isAnonymous: false,
		isUrgent: true,
		reasons: ['about_me', 'personal_information', 'sexual'],
		snapshots: [
			buildSnapshot({ authorNickname: 'W'.repeat(12), title: 'W'.repeat(60) }),
			buildSnapshot({ authorNickname: 'W'.repeat(12), text: '아주 긴 글이에요 '.repeat(200) }),
		],
	});
	const forcedStates = { '/moderation/cases': buildPage([reportCase]) };
	await captureScreen(await openApp(await createModerator(), { forcedStates }));
});
