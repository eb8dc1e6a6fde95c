import type { Phone } from './phone';

/** Taps the header's coin chip, which shows `coins`. */
export function openStore(phone: Phone, coins = 0) {
	return phone.tapButton(phone.t('coinCount', { count: coins }));
}

export async function openFriendList(phone: Phone) {
	await phone.tapButton(new RegExp(`^${phone.t('header.friends')}(,|$)`));
	await phone.page
		.getByRole('tab', { name: phone.t('friends:sections.friends') })
		.first()
		.click();
}

/** Starts on the Friends screen. */
export async function openInterestSheet(phone: Phone, nickname: string) {
	await phone.page.getByRole('searchbox').fill(nickname);
	await phone.getByText(nickname).click();
	await phone.page.getByRole('button', { name: phone.t('interests:send.title') }).click();
	await phone.getByText(phone.t('interests:send.anonymousTitle')).waitFor();
}
