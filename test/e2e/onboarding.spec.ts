import { createUniqueEmail } from '../../dev/seed/builders';
import type { ToolsClient } from '../../dev/toolsClient';
import { expect, test } from './support/fixtures';
import {
	acceptRules,
	enterNickname,
	getCodeInput,
	openIdPhotoSheet,
	pickFromLibrary,
	requestEmailCode,
	selectGradeAndClass,
	selectSchool,
} from './support/onboardingSteps';
import type { Phone } from './support/phone';

async function signInByEmail(phone: Phone, tools: ToolsClient, email: string) {
	await phone.tapButton('Continue with email');
	await requestEmailCode(phone, email);
	await getCodeInput(phone).waitFor();
	const emails = await tools.listEmails();
	await getCodeInput(phone).fill(emails.find(({ recipient }) => recipient === email)!.code!);
}

async function enterEnrollment(phone: Phone, schoolName: string) {
	await acceptRules(phone);
	await selectSchool(phone, schoolName);
	await selectGradeAndClass(phone);
}

async function sendIdPhoto(phone: Phone) {
	await openIdPhotoSheet(phone);
	await pickFromLibrary(phone, 'studentId');
	await phone.tapButton('Send for review');
	await expect(phone.getByText('Your ID is waiting for review')).toBeVisible();
}

function getVoteTab(phone: Phone) {
	return phone.page.getByRole('tab', { name: 'Vote' });
}

test('acceptance 1: a new account must verify its school before Home', async ({
	openApp,
	tools,
	school,
}) => {
	const phone = await openApp(null, { location: 'far' });

	await signInByEmail(phone, tools, createUniqueEmail());
	await enterEnrollment(phone, school.name);
	await phone.tapButton('Check my location');
	await expect(phone.getByText('You’re not at school yet')).toBeVisible();
	await phone.openLink('hallnote://vote');

	await expect(phone.getByText('Find your school')).toBeVisible();
	await expect(getVoteTab(phone)).toHaveCount(0);
});

test('a new student goes from an email address to Home', async ({
	openApp,
	tools,
	school,
	database,
}) => {
	const email = createUniqueEmail();
	const phone = await openApp(null, { location: 'atSchool' });

	await signInByEmail(phone, tools, email);
	await enterEnrollment(phone, school.name);
	await phone.tapButton('Check my location');
	await phone.tapButton('Add a profile photo (optional)');
	await pickFromLibrary(phone, 'cat');
	await enterNickname(phone, '유나');
	await phone.page.getByRole('radio', { name: 'Girl' }).click();
	await phone.page.getByRole('switch').click();
	await phone.tapButton('Enter Hallnote');
	await phone.tapButton('Not now');

	await expect(getVoteTab(phone)).toBeVisible();
	const { rows } = await database.query('select * from users where email = $1', [email]);
	expect(rows[0]).toMatchObject({
		school_id: school.id,
		grade: 2,
		class_no: 7,
		nickname: '유나',
		gender: 'f',
		avatar_id: expect.any(String),
		suggest_to_classmates: true,
	});
});

test('a verified student signs in straight to Home', async ({ openApp, tools, createStudent }) => {
	const student = await createStudent();
	const phone = await openApp(null);

	await signInByEmail(phone, tools, student.email);

	await expect(getVoteTab(phone)).toBeVisible();
});

test('the waiting screen moves on by itself once the ID photo is approved', async ({
	openApp,
	school,
	database,
}) => {
	const email = createUniqueEmail();
	const phone = await openApp({ email });
	await enterEnrollment(phone, school.name);
	await phone.page.clock.install();
	await sendIdPhoto(phone);

	await database.query(`update users set status = 'verified' where email = $1`, [email]);
	await phone.page.clock.fastForward('00:15');

	await expect(phone.getByText('Make your profile')).toBeVisible();
});

test('a pending student switches to the location check', async ({ openApp, school }) => {
	const phone = await openApp({ email: createUniqueEmail() }, { location: 'atSchool' });
	await enterEnrollment(phone, school.name);
	await sendIdPhoto(phone);

	await phone.tapButton('At school? Skip the wait');
	await phone.tapButton('Check my location');

	await expect(phone.getByText(`Verified at ${school.name}`)).toBeVisible();
});
