import { suspendStudent } from '../../dev/seed/builders';
import { insertRow } from '../../dev/seed/sql';
import { API_PATH } from '../../dev/toolsClient';
import { getTestEnvironment } from '../e2e/support/environment';
import type { Phone } from '../e2e/support/phone';
import { captureScreen, test } from './support/fixtures';

const SECTIONS = ['friends', 'requests', 'discover'] as const;
const INVITE_CODE = 'Ab3dEf6hIj9L';
const INVITE_LINK = `/links/invite/${INVITE_CODE}`;

function openFriends(phone: Phone) {
	return phone.tapButton(new RegExp(`^${phone.t('header.friends')}(,|$)`));
}

function openSection(phone: Phone, section: (typeof SECTIONS)[number]) {
	return phone.page.getByRole('tab', { name: phone.t(`friends:sections.${section}`) }).click();
}

async function captureSections(phone: Phone) {
	await openFriends(phone);
	for (const section of SECTIONS) {
		await openSection(phone, section);
		await captureScreen(phone, `${test.info().title} ${section}`);
	}
	await phone.page.getByRole('searchbox').fill('n');
	await captureScreen(phone, `${test.info().title} search`);
}

test('content', async ({ openApp, seed }) => {
	await captureSections(await openApp(seed.students.yuna));
});

test('empty', async ({ openApp, createStudent }) => {
	await captureSections(await openApp(await createStudent()));
});

test('actions', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.eunho);
	await openFriends(phone);
	await phone.tapButton(
		phone.t('friends:labels.moreOptions', { nickname: seed.students.woojin.nickname }),
	);
	await captureScreen(phone, 'action sheet');
	await phone.tapButton(phone.t('friends:actions.block'));
	await phone.page.getByRole('alertdialog').waitFor();
	await captureScreen(phone, 'block dialog');
});

test('unavailable', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna, {
		forcedStates: { '/friends': 'loading', '/friend-suggestions': 'error' },
	});
	await openFriends(phone);
	await openSection(phone, 'friends');
	await captureScreen(phone, 'loading');
	await openSection(phone, 'discover');
	await phone.getByText(phone.t('loadError.title')).waitFor();
	await captureScreen(phone, 'error');
	await openSection(phone, 'requests');
	await phone.getByText(seed.students.hyewon.nickname).waitFor();
	await phone.updateSettings({ isOnline: false });
	await captureScreen(phone, 'offline');
});

test('suspended', async ({ openApp, seed, database }) => {
	await suspendStudent(database, seed.students.yuna);
	const phone = await openApp(seed.students.yuna);
	await openFriends(phone);
	await openSection(phone, 'requests');
	await captureScreen(phone);
});

test('invite', async ({ openApp, seed, database }) => {
	const phone = await openApp(seed.students.sora, { link: INVITE_LINK });
	await phone.getByText(phone.t('friends:invite.unavailableTitle')).waitFor();
	await captureScreen(phone, 'invite unknown');
	await insertRow(database, 'invites', { user_id: seed.students.woojin.id, code: INVITE_CODE });
	await phone.openLink(INVITE_LINK);
	await phone.getByText(phone.t('friends:actions.send')).waitFor();
	await captureScreen(phone, 'invite');
	await phone.tapButton(phone.t('friends:actions.send'));
	await captureScreen(phone, 'invite sent');
});

test('blocked', async ({ openApp, seed, createApiClient }) => {
	const { id, nickname } = seed.students.woojin;
	const api = await createApiClient(seed.students.yuna);
	await api.PUT('/blocks/{id}', { params: { path: { id } } });
	const phone = await openApp(seed.students.yuna);
	await openFriends(phone);
	await phone.tapButton(phone.t('moreOptions'));
	await phone.tapButton(phone.t('safety:blocked.title'));
	await phone.getByText(nickname).waitFor();
	await captureScreen(phone, 'blocked');
	await phone.tapButton(phone.t('safety:blocked.unblockLabel', { nickname }));
	await phone.tapButton(phone.t('friends:actions.unblock'));
	await captureScreen(phone, 'blocked empty');
});

test('link page', async ({ openApp }) => {
	const phone = await openApp(null);
	await phone.page.goto(getTestEnvironment().previewUrl + API_PATH + INVITE_LINK);
	await captureScreen(phone);
});
