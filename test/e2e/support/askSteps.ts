import type { Phone } from './phone';

export async function openOwnAsks(phone: Phone) {
	await phone.openTab('ask');
	await phone.page.getByRole('tab', { name: phone.t('ask:own.title') }).click();
}

export async function openOwnAsk(phone: Phone, ask: { text: string }) {
	await openOwnAsks(phone);
	await phone.getByText(ask.text).click();
}
