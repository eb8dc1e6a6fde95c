import { getSamplePhotoPath, type SamplePhoto } from '../../../dev/seed/photos';
import type { Phone } from './phone';

export async function requestEmailCode(phone: Phone, email: string) {
	await phone.page.getByRole('textbox', { name: phone.t('auth:email.label') }).fill(email);
	await phone.tapButton(phone.t('auth:email.sendCode'));
}

export function getCodeInput(phone: Phone) {
	return phone.page.getByRole('textbox', { name: phone.t('auth:code.label') });
}

export async function acceptRules(phone: Phone) {
	await phone.page.getByRole('checkbox').click();
	await phone.tapButton(phone.t('onboarding:rules.accept'));
}

/** Searches for `query` and selects the result that contains it. */
export async function selectSchool(phone: Phone, query: string) {
	await phone.page.getByRole('searchbox').fill(query);
	await phone.page.getByRole('button', { name: query }).first().click();
}

export async function selectGradeAndClass({ page, t }: Phone) {
	for (const [title, value] of [
		[t('onboarding:proof.grade'), '2'],
		[t('onboarding:proof.class'), '7'],
	]) {
		await page.getByRole('button', { name: `${title},` }).click();
		const option = page.getByRole('radio', { name: value, exact: true });
		await option.click();
		await option.waitFor({ state: 'detached' });
	}
}

export async function openIdPhotoSheet(phone: Phone) {
	await phone.page.getByRole('radio', { name: phone.t('onboarding:idPhoto.title') }).click();
	await phone.tapButton(phone.t('onboarding:idPhoto.add'));
}

export async function pickFromLibrary(phone: Phone, photo: SamplePhoto) {
	const libraryButton = phone.page.getByRole('button', { name: phone.t('photos:choosePhoto') });
	await phone.pickPhotos(libraryButton, [getSamplePhotoPath(photo)]);
}

export async function enterNickname(phone: Phone, nickname: string) {
	await phone.page
		.getByRole('textbox', { name: phone.t('onboarding:nickname.label') })
		.fill(nickname);
}
