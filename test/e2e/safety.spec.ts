import { createAnswer, createAsk } from '../../dev/seed/asks';
import { createComment, createPost } from '../../dev/seed/board';
import { openOwnAsk } from './support/askSteps';
import { test as base, expect } from './support/fixtures';
import type { Phone } from './support/phone';
import { openReportSheet, sendReport, tapAndConfirm } from './support/reportSteps';

const BULLY_NICKNAME = 'Zephyr';
const POST_TITLE = 'Guess who cried in gym class';
const COMMENT_TEXT = 'Everyone saw it';
const ANSWER_TEXT = 'Nobody wants to sit with you';

const test = base.extend({
	/** A friend of `target` has written an anonymous post, comment and answer. */
	bullying: async ({ createStudent, createModerator, database }, provide) => {
		const bully = await createStudent({ nickname: BULLY_NICKNAME });
		const target = await createStudent({ friends: [bully], isPrime: true });
		const ask = await createAsk(database, target);
		const answer = await createAnswer(database, ask, bully, { text: ANSWER_TEXT });
		const post = await createPost(database, bully, { title: POST_TITLE, anonymous: true });
		const comment = await createComment(database, post, bully, {
			text: COMMENT_TEXT,
			anonymous: true,
			hasAuthorLabel: true,
		});
		const moderator = await createModerator();
		await provide({ bully, target, moderator, ask, items: { post, comment, answer } });
	},
});

/** Searches the markup, which includes accessible names and covered screens. */
async function expectNoIdentity(phone: Phone, { id, nickname, email }) {
	const markup = await phone.page.locator('body').innerHTML();
	expect([id, nickname, email].filter((value) => markup.includes(value))).toEqual([]);
}

test('an answer and its hint do not name the author, even with Prime', async ({
	bullying,
	openApp,
}) => {
	const phone = await openApp(bullying.target);
	await openOwnAsk(phone, bullying.ask);

	await phone.tapButton('Reveal the grade, free with Prime');
	await phone.getByText('A friend in grade 2').waitFor();

	await expectNoIdentity(phone, bullying.bully);
});

test('reporting an answer and muting its sender does not name the author', async ({
	bullying,
	openApp,
}) => {
	const phone = await openApp(bullying.target);
	await openOwnAsk(phone, bullying.ask);

	await openReportSheet(phone, 'Answer options');
	await sendReport(phone, 'bullying');
	await phone.getByText('Mute this sender').click();
	await phone.tapButton('Mute');
	await phone.tapButton('More options');
	await phone.tapButton('Muted words and senders');
	await phone.page.getByRole('tab', { name: 'Senders' }).click();
	await phone.getByText(/^Someone who answered/).waitFor();

	await expectNoIdentity(phone, bullying.bully);
});

test('blocking the author leaves an anonymous post and comment shown without a name', async ({
	bullying: { bully, target },
	createApiClient,
	openApp,
}) => {
	const api = await createApiClient(target);
	await api.PUT('/blocks/{id}', { params: { path: { id: bully.id } } });
	const phone = await openApp(target);

	await phone.openTab('board');
	await phone.getByText(POST_TITLE).click();

	await expect(phone.getByText(COMMENT_TEXT)).toBeVisible();
	await expectNoIdentity(phone, bully);
});

test('no screen of a moderator names an anonymous author whom they suspend', async ({
	bullying: { bully, target, moderator, items },
	createApiClient,
	openApp,
}) => {
	const api = await createApiClient(target);
	// A comment cannot be reported after its post.
	for (const targetType of ['answer', 'comment', 'post'] as const) {
		const body = { targetType, targetId: items[targetType].id, reason: 'bullying' } as const;
		await api.POST('/reports', { body });
	}
	const phone = await openApp(moderator);

	await phone.page.getByRole('button', { name: 'Suspend' }).first().click();
	await phone.page.getByRole('radio', { name: 'Bullying' }).click();
	await expectNoIdentity(phone, bully);
	await phone.tapButton('Suspend for 1 day');
	await phone.tapButton('History');
	await phone.getByText('Lift suspension').waitFor();
	await expectNoIdentity(phone, bully);
	await phone.tapButton('Back');
	await phone.openTab('board');
	await phone.getByText(POST_TITLE).click();
	await phone.getByText(COMMENT_TEXT).waitFor();
	await expectNoIdentity(phone, bully);
});

test('a student who reports a post about them learns that it was removed', async ({
	bullying,
	openApp,
}) => {
	const phone = await openApp(bullying.target);
	await phone.openTab('board');
	await openReportSheet(phone, 'Post options');
	await sendReport(phone, 'about_me');
	await phone.getByText('It’s hidden from other students').waitFor();
	await phone.tapButton('Done');
	await phone.tapButton(/^Notifications/);

	await tapAndConfirm(await openApp(bullying.moderator), 'Hide');

	await expect(phone.getByText('What you reported was removed').first()).toBeVisible();
});
