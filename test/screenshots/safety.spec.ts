import { createAnswer, createAsk } from '../../dev/seed/asks';
import { createPost } from '../../dev/seed/board';
import { openReportSheet, selectReportReason, sendReport } from '../e2e/support/reportSteps';
import { captureScreen, test } from './support/fixtures';

test('named post', async ({ openApp, seed, database }) => {
	await createPost(database, seed.students.jun, { title: 'Guess who failed the math quiz' });
	const phone = await openApp(seed.students.yuna);
	await phone.openTab('board');
	await openReportSheet(phone, phone.t('board:post.options'));
	await captureScreen(phone, 'report');

	await selectReportReason(phone, 'threat');
	await phone.updateSettings({ isOnline: false });
	await phone.tapButton(phone.t('safety:report.send'));
	await captureScreen(phone, 'report offline');
	await phone.updateSettings({ isOnline: true });
	await sendReport(phone, 'about_me');
	await captureScreen(phone, 'result takedown');

	await phone.getByText(phone.t('safety:report.help')).click();
	await captureScreen(phone, 'help');
	await phone.getByText(phone.t('safety:anonymity.title')).click();
	await captureScreen(phone, 'anonymity');
	await phone
		.getByText(phone.t('safety:anonymity.topics.operator.message'))
		.scrollIntoViewIfNeeded();
	await captureScreen(phone, 'anonymity limits');
});

test('answer at a school with no moderator', async ({ openApp, createStudent, database }) => {
	const owner = await createStudent({ friendCount: 1 });
	const ask = await createAsk(database, owner);
	await createAnswer(database, ask, owner.friends[0]);
	const phone = await openApp(owner, { link: `/links/ask/${ask.id}` });
	await phone.tapButton(phone.t('ask:ownLink.action'));
	await openReportSheet(phone, phone.t('ask:answers.answerOptions'));
	await sendReport(phone, 'threat');
	await captureScreen(phone, 'result emergency');
});
