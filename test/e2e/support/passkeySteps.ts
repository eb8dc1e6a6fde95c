import type { Queryable } from '../../../dev/seed/sql';
import { enterNickname } from './onboardingSteps';
import type { Phone } from './phone';

/** Returns `student` to Profile Setup, whose completion opens the passkey offer. */
export async function clearProfile(database: Queryable, student: { id: string }) {
	await database.query(
		'update users set nickname = null, nickname_key = null, gender = null where id = $1',
		[student.id],
	);
}

export async function completeProfileSetup(phone: Phone) {
	await enterNickname(phone, 'Mina');
	await phone.page.getByRole('radio').first().click();
	await phone.tapButton(phone.t('onboarding:profile.submit'));
	await phone.getByText(phone.t('passkeys:offer.title')).waitFor();
}
