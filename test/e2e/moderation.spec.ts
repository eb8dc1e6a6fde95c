import { createPost } from '../../dev/seed/board';
import { createUniqueEmail } from '../../dev/seed/builders';
import { expect, test } from './support/fixtures';
import {
	acceptRules,
	openIdPhotoSheet,
	pickFromLibrary,
	selectGradeAndClass,
	selectSchool,
} from './support/onboardingSteps';
import type { Phone } from './support/phone';
import {
	openReportSheet,
	openVerificationQueue,
	sendReport,
	tapAndConfirm,
} from './support/reportSteps';

const POST = { title: 'Selling concert tickets', anonymous: true };

function reportPost(api, post) {
	return api.POST('/reports', { body: { targetType: 'post', targetId: post.id, reason: 'spam' } });
}

async function sendIdPhoto(phone: Phone) {
	await openIdPhotoSheet(phone);
	await pickFromLibrary(phone, 'studentId');
	await phone.tapButton('Send for review');
	await phone.getByText('Your ID is waiting for review').waitFor();
}

test('acceptance 11: the third report hides a post for non-moderators', async ({
	createStudent,
	createModerator,
	createApiClient,
	openApp,
	database,
}) => {
	const post = await createPost(database, await createStudent(), POST);
	await createPost(database, await createStudent(), { title: 'Lunch menu', age: { hours: 1 } });
	await reportPost(await createApiClient(await createStudent()), post);
	await reportPost(await createApiClient(await createStudent()), post);
	const readerApi = await createApiClient(await createStudent());
	const listTitles = async () =>
		(await readerApi.GET('/posts')).data.items.map(({ title }) => title);
	expect(await listTitles()).toEqual([POST.title, 'Lunch menu']);

	const reporterPhone = await openApp(await createStudent());
	await reporterPhone.openTab('board');
	await openReportSheet(reporterPhone, 'Post options');
	await sendReport(reporterPhone, 'spam');
	await reporterPhone.tapButton('Done');

	await expect(reporterPhone.getByText('Lunch menu')).toBeVisible();
	await expect(reporterPhone.getByText(POST.title)).toHaveCount(0);
	expect(await listTitles()).toEqual(['Lunch menu']);
	const moderatorPhone = await openApp(await createModerator());
	await expect(moderatorPhone.getByText('Post · 3 reports')).toBeVisible();
	await moderatorPhone.openTab('board');
	await expect(moderatorPhone.getByText('Hidden until reviewed')).toBeVisible();
});

test('a post reported from its own screen is gone after an offline restart', async ({
	createStudent,
	openApp,
	database,
}) => {
	await createPost(database, await createStudent(), POST);
	await createPost(database, await createStudent(), { title: 'Lunch menu' });
	const phone = await openApp(await createStudent());
	await phone.openTab('board');
	await phone.getByText(POST.title).click();
	await phone.getByText('No comments yet').waitFor();

	await openReportSheet(phone, 'Post options');
	await sendReport(phone, 'spam');
	await phone.updateSettings({ isOnline: false });
	await phone.tapButton('Done');
	await expect(phone.getByText('Lunch menu')).toBeVisible();
	await phone.restartApp();
	await phone.openTab('board');

	await expect(phone.getByText('Lunch menu')).toBeVisible();
	await expect(phone.getByText(POST.title)).toHaveCount(0);
});

test('an ID photo is rejected, sent again and approved', async ({
	createModerator,
	openApp,
	school,
}) => {
	const moderatorPhone = await openApp(await createModerator());
	const phone = await openApp({ email: createUniqueEmail() });
	await acceptRules(phone);
	await selectSchool(phone, school.name);
	await selectGradeAndClass(phone);
	await sendIdPhoto(phone);

	await openVerificationQueue(moderatorPhone);
	await moderatorPhone.tapButton('Reject');
	await moderatorPhone.page.getByRole('textbox').fill('Your thumb covers the name');
	await moderatorPhone.tapButton('Reject ID');
	await expect(phone.getByText('Your thumb covers the name')).toBeVisible();

	await phone.tapButton('Verify again');
	await sendIdPhoto(phone);
	await moderatorPhone.page.getByRole('tab', { name: 'Reports' }).click();
	await openVerificationQueue(moderatorPhone);
	await tapAndConfirm(moderatorPhone, 'Approve');

	await expect(phone.page.getByRole('textbox', { name: 'Nickname' })).toBeVisible();
});

test('a suspension and its lifting reach the anonymous author’s open app', async ({
	createStudent,
	createModerator,
	createApiClient,
	openApp,
	database,
}) => {
	const author = await createStudent();
	await reportPost(
		await createApiClient(await createStudent()),
		await createPost(database, author, POST),
	);
	const authorPhone = await openApp(author);
	const banner = authorPhone.page.getByRole('button', { name: /Suspended until.*spam or scams/ });
	const phone = await openApp(await createModerator());

	await phone.tapButton('Suspend');
	await phone.page.getByRole('radio', { name: 'Spam' }).click();
	await phone.tapButton('Suspend for 1 day');
	await expect(banner).toBeVisible();
	await phone.tapButton('History');
	await phone.tapButton('Lift suspension');
	await phone.tapButton('Lift');

	await expect(banner).toHaveCount(0);
});
