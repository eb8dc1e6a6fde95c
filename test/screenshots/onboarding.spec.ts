import type { Pool } from 'pg';
import type { Student } from '../../dev/seed/builders';
import { insertRow } from '../../dev/seed/sql';
import {
	acceptRules,
	enterNickname,
	openIdPhotoSheet,
	pickFromLibrary,
	selectGradeAndClass,
	selectSchool,
} from '../e2e/support/onboardingSteps';
import { captureScreen, test } from './support/fixtures';

const newAccount = { email: 'newcomer@hanbit.example' };

function updateUser(database: Pool, student: Student, assignments: string) {
	return database.query(`update users set ${assignments} where id = $1`, [student.id]);
}

test('rules and search', async ({ openApp, seed }) => {
	const phone = await openApp(newAccount);
	const searchField = phone.page.getByRole('searchbox');
	await captureScreen(phone, 'rules');

	await acceptRules(phone);
	await searchField.waitFor();
	await captureScreen(phone, 'search');

	await searchField.fill('han');
	await phone.getByText(seed.otherSchool.name).waitFor();
	await captureScreen(phone, 'search results');

	await searchField.fill('Hogwarts');
	await phone.getByText(phone.t('onboarding:search.empty.title')).waitFor();
	await captureScreen(phone, 'search without results');

	await phone.forceState('/schools', 'error');
	await searchField.fill('Hanbit');
	await phone.getByText(phone.t('loadError.title')).waitFor();
	await captureScreen(phone, 'search error');

	await phone.updateSettings({ isOnline: false });
	await captureScreen(phone, 'search offline');

	await phone.tapButton(phone.t('clearSearch'));
	await phone.getByText(phone.t('onboarding:search.intro.title')).waitFor();
	await phone.updateSettings({ isOnline: true });
	await phone.forceState('/schools', 'loading');
	await searchField.fill(seed.school.name);
	await phone.page.getByLabel(phone.t('loading')).waitFor();
	await captureScreen(phone, 'search loading');
});

test('location', async ({ openApp, seed }) => {
	const phone = await openApp(newAccount, { location: 'inaccurate' });
	await acceptRules(phone);
	await selectSchool(phone, `${seed.school.name} Mapo`);
	await selectGradeAndClass(phone);
	await captureScreen(phone, 'proof');

	await phone.tapButton(`${phone.t('onboarding:proof.class')}, 7`);
	await captureScreen(phone, 'class picker');
	await phone.page.getByRole('radio', { name: '7', exact: true }).click();

	await phone.tapButton(phone.t('onboarding:location.check'));
	await phone.getByText(phone.t('onboarding:location.failures.inaccurate.title')).waitFor();
	await captureScreen(phone, 'inaccurate location');

	await phone.updateSettings({ location: 'blocked' });
	await phone.tapButton(phone.t('retry'));
	await phone.getByText(phone.t('onboarding:location.permission.title')).waitFor();
	await captureScreen(phone, 'permission denied');
});

test('photo', async ({ openApp, seed }) => {
	const phone = await openApp(newAccount);
	await acceptRules(phone);
	await selectSchool(phone, `${seed.school.name} Mapo`);
	await selectGradeAndClass(phone);
	await openIdPhotoSheet(phone);
	await captureScreen(phone, 'ID photo');

	await pickFromLibrary(phone, 'studentId');
	await phone.forceState('/verifications', 'error');
	await phone.tapButton(phone.t('onboarding:idPhoto.send'));
	await phone.getByText(phone.t('retry')).waitFor();
	await captureScreen(phone, 'ID photo error');

	await phone.clearForcedStates();
	await phone.tapButton(phone.t('retry'));
	await phone.getByText(phone.t('onboarding:status.pending.title')).waitFor();
	await captureScreen(phone, 'pending');

	await phone.tapButton(phone.t('moreOptions'));
	await captureScreen(phone, 'account menu');
});

test('pending without a moderator', async ({ openApp, seed, database }) => {
	const student = seed.otherStudents[0]!;
	await updateUser(database, student, `status = 'pending'`);

	await captureScreen(await openApp(student));
});

test('rejected', async ({ openApp, seed, database }) => {
	const student = seed.students.sora;
	await updateUser(database, student, `status = 'rejected'`);
	await insertRow(database, 'verifications', {
		user_id: student.id,
		school_id: student.schoolId,
		method: 'photo',
		state: 'rejected',
		reason: 'The school name is cut off. Please take the photo again with the whole card in view.',
		created_at: new Date(),
	});

	await captureScreen(await openApp(student));
});

test('photo required', async ({ openApp, seed, database }) => {
	const student = seed.students.sora;
	await updateUser(database, student, `status = 'unverified', requires_photo_verification = true`);

	await captureScreen(await openApp(student));
});

test('profile', async ({ openApp, seed, database }) => {
	const student = seed.students.sora;
	await updateUser(database, student, 'nickname = null, nickname_key = null, gender = null');
	const phone = await openApp(student);
	await captureScreen(phone);

	await phone.forceState('/uploads', 'error');
	await phone.tapButton(phone.t('onboarding:avatar.add'));
	await pickFromLibrary(phone, 'cat');
	await enterNickname(phone, seed.students.yuna.nickname);
	await phone.getByText(phone.t('errors:codes.nickname_taken')).waitFor();
	await captureScreen(phone, 'profile errors');

	await phone.clearForcedStates();
	await phone.tapButton(phone.t('retry'));
	await enterNickname(phone, '봄날의햇살같은우리반반장');
	await phone.getByText(phone.t('onboarding:nickname.available')).waitFor();
	await phone.page.getByRole('radio').first().click();
	await captureScreen(phone, 'profile complete');
});
