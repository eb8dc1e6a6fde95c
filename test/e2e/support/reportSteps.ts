import type { ReportReason } from '../../../src/api/reports';
import type { Phone } from './phone';

/** Opens the report sheet from the first menu named `menuLabel`. */
export async function openReportSheet(phone: Phone, menuLabel: string) {
	await phone.page.getByRole('button', { name: menuLabel }).first().click();
	await phone.getByText(phone.t('report')).click();
	await phone.getByText(phone.t('safety:report.privacy')).waitFor();
}

export function selectReportReason(phone: Phone, reason: ReportReason) {
	return phone.page
		.getByRole('radio', { name: phone.t(`safety:report.reasons.${reason}`) })
		.click();
}

export async function sendReport(phone: Phone, reason: ReportReason) {
	await selectReportReason(phone, reason);
	await phone.tapButton(phone.t('safety:report.send'));
	await phone.getByText(phone.t('safety:report.helpDescription')).waitFor();
}

export function openVerificationQueue(phone: Phone) {
	return phone.page.getByRole('tab', { name: phone.t('moderation:verifications.title') }).click();
}

/** Taps the button `name`, and then the dialog's button of the same name. */
export async function tapAndConfirm(phone: Phone, name: string) {
	await phone.tapButton(name);
	await phone.page.getByRole('alertdialog').getByRole('button', { name }).click();
}
