import { readFile } from 'node:fs/promises';
import { createSchool, createUniqueEmail } from '../../dev/seed/builders';
import { expect, test } from './support/fixtures';
import { enterNickname, selectGradeAndClass, selectSchool } from './support/onboardingSteps';
import type { Phone } from './support/phone';

async function deleteAccount(phone: Phone) {
	await phone.tapButton('Settings');
	await phone.tapButton('Delete account');
	await phone.tapButton('Delete my account');
	await phone.tapButton('Delete for good');
	await expect(phone.getByText(/^Account closed/)).toBeVisible();
}

test('acceptance 12: a confirmed deletion signs the user out and sets the status to deleting', async ({
	createStudent,
	openApp,
	database,
}) => {
	const student = await createStudent();
	const phone = await openApp(student);

	await deleteAccount(phone);

	await expect(phone.getByText('Continue with email')).toBeVisible();
	const { rows } = await database.query('select status from users where id = $1', [student.id]);
	expect(rows).toEqual([{ status: 'deleting' }]);
});

test('a deletion signs out another phone of the account', async ({ createStudent, openApp }) => {
	const student = await createStudent();
	const otherPhone = await openApp(student);

	await deleteAccount(await openApp(student));

	await expect(otherPhone.getByText('Continue with email')).toBeVisible();
});

test('an unverified account can be deleted from the onboarding menu', async ({ openApp }) => {
	const phone = await openApp({ email: createUniqueEmail() });
	await phone.tapButton('More options');

	await deleteAccount(phone);

	await expect(phone.getByText('Continue with email')).toBeVisible();
});

test('a new nickname shows in Settings and for a friend', async ({
	createStudent,
	createApiClient,
	openApp,
}) => {
	const student = await createStudent({ friendCount: 1 });
	const phone = await openApp(student);

	await phone.tapButton('Settings');
	await phone.tapButton('Edit profile');
	await enterNickname(phone, 'Starlight');
	await phone.tapButton('Save');

	await expect(phone.getByText('Starlight')).toBeVisible();
	const friendApi = await createApiClient(student.friends[0]);
	expect((await friendApi.GET('/friends')).data?.items).toMatchObject([{ nickname: 'Starlight' }]);
});

test('a change of school clears the friendships and keeps the coins', async ({
	createStudent,
	openApp,
	database,
}) => {
	const student = await createStudent({ friendCount: 2, coins: 45 });
	const newSchool = await createSchool(database);
	const phone = await openApp(student);

	await phone.tapButton('Settings');
	await phone.tapButton('Change school or class');
	await phone.tapButton('Continue');
	await phone.tapButton('Start verification');
	await selectSchool(phone, newSchool.name);
	await selectGradeAndClass(phone);
	await phone.tapButton('Check my location');

	await expect(phone.page.getByRole('button', { name: '45 coins' })).toBeVisible();
	await expect(phone.getByText(newSchool.name)).toBeVisible();
	const { rowCount } = await database.query(
		'select from friendships where $1 in (user_id, friend_id)',
		[student.id],
	);
	expect(rowCount).toBe(0);
});

test('the chosen language applies after a restart', async ({ createStudent, openApp }) => {
	const phone = await openApp(await createStudent());
	await phone.tapButton('Settings');
	await phone.tapButton('Language, Automatic');
	await phone.page.getByRole('radio', { name: '한국어' }).click();
	await expect(phone.getByText('프로필 수정')).toBeVisible();

	await phone.restartApp();

	await expect(phone.page.getByRole('tab', { name: '투표' })).toBeVisible();
});

test('the export is a JSON file with the account', async ({ createStudent, openApp }) => {
	const student = await createStudent({ friendCount: 1 });
	const phone = await openApp(student);
	await phone.tapButton('Settings');
	await phone.tapButton('Export my data');

	const [download] = await Promise.all([
		phone.page.waitForEvent('download'),
		phone.tapButton('Get my file'),
	]);

	expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
		account: { email: student.email },
		records: { friends: [{ nickname: student.friends[0].nickname }] },
	});
});
