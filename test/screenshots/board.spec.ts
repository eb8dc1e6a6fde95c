import { createComment, createPost } from '../../dev/seed/board';
import { getSamplePhotoPath } from '../../dev/seed/photos';
import { createCase } from '../../dev/seed/reports';
import type { Phone } from '../e2e/support/phone';
import { captureScreen, test } from './support/fixtures';

const selectOption = (phone: Phone, name: string) =>
	phone.page.getByRole('radio', { name }).click();
const getTextbox = (phone: Phone, name: string) => phone.page.getByRole('textbox', { name });

test('feed', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await phone.openTab('board');
	await captureScreen(phone);
	await selectOption(phone, phone.t('board:filters.mine'));
	await captureScreen(phone, 'own posts');
	await phone.page
		.getByRole('button', { name: phone.t('board:post.options') })
		.first()
		.click();
	await captureScreen(phone, 'menu');
	await phone.tapButton(phone.t('edit'));
	await captureScreen(phone, 'edit');
	await phone.tapButton(phone.t('close'));
	await selectOption(phone, phone.t('board:filters.all'));
	await phone.updateSettings({ isOnline: false });
	await captureScreen(phone, 'offline');
});

for (const state of ['loading', 'empty', 'error'] as const) {
	test(`feed ${state}`, async ({ openApp, seed }) => {
		const phone = await openApp(seed.students.yuna, {
			forcedStates: { '/posts': state, '/posts/upcoming': state },
		});
		await phone.openTab('board');
		await captureScreen(phone);
	});
}

test('search', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	await phone.openTab('board');
	await phone.tapButton(phone.t('board:search.label'));
	await captureScreen(phone);
	await phone.page.getByRole('searchbox').fill('music room');
	await phone.getByText('Festival band auditions').waitFor();
	await captureScreen(phone, 'search results');
	await phone.page.getByRole('searchbox').fill('chess');
	await phone.getByText(phone.t('board:search.emptyTitle')).waitFor();
	await captureScreen(phone, 'search without results');
});

test('post', async ({ openApp, seed, database }) => {
	const phone = await openApp(seed.students.yuna);
	await phone.openTab('board');
	await phone.getByText(/^Sequences are in/).click();
	await captureScreen(phone);
	await phone.tapButton(phone.t('back'));
	await phone.getByText(/^Music room/).click();
	await captureScreen(phone, 'post with a photo');
	await phone.tapButton(phone.t('back'));
	await database.query(`delete from posts where title like '%gate cat%'`);
	await phone.getByText(/gate cat/).click();
	await captureScreen(phone, 'post unavailable');
	await phone.tapButton(phone.t('back'));
	await phone.getByText(/pencil case/).click();
	await getTextbox(phone, phone.t('board:comment.label')).fill('you are an idiot');
	await phone.tapButton(phone.t('board:comment.send'));
	await captureScreen(phone, 'refused comment');
});

for (const state of ['loading', 'error'] as const) {
	test(`comments ${state}`, async ({ openApp, seed }) => {
		const phone = await openApp(seed.students.yuna, {
			forcedStates: { '/posts/*/comments': state },
		});
		await phone.openTab('board');
		await phone.getByText(/pencil case/).click();
		await captureScreen(phone);
	});
}

test('compose', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.yuna);
	async function addPhoto(photo: 'festival' | 'cat') {
		await phone.getByText(phone.t('board:photos.add')).click();
		await phone.pickPhotos(phone.getByText(phone.t('photos:choosePhoto')), [
			getSamplePhotoPath(photo),
		]);
	}
	await phone.openTab('board');
	await phone.tapButton(phone.t('board:write'));
	await captureScreen(phone);
	await phone.tapButton(phone.t('board:compose.submitAnonymous'));
	await captureScreen(phone, 'compose missing title');
	await selectOption(phone, phone.t('board:filters.event'));
	await getTextbox(phone, phone.t('board:compose.title')).fill('Art club open studio');
	await getTextbox(phone, phone.t('board:compose.body')).fill(
		'Come and paint the festival banner with us. Aprons provided!',
	);
	await phone.getByText(phone.t('board:date.event')).click();
	await captureScreen(phone, 'compose calendar');
	await phone.page.getByRole('radio', { disabled: false }).last().click();
	await addPhoto('festival');
	await phone.page
		.getByRole('button', { name: phone.t('board:compose.submitAnonymous') })
		.click({ trial: true });
	await phone.forceState('/uploads', 'error');
	await addPhoto('cat');
	await phone.getByText(phone.t('photos:retry')).scrollIntoViewIfNeeded();
	await captureScreen(phone, 'compose failed photo');
});

test('longest hidden text', async ({ openApp, seed, database }) => {
	const author = seed.students.woojin;
	const { rows: photos } = await database.query(
		'select unnest(photo_ids) as id from posts limit 3',
	);
	const post = await createPost(database, author, {
		category: 'event',
		title: '체육대회 준비물 안내 '.repeat(5),
		body: 'Bring a water bottle, a hat and a towel. '.repeat(49).slice(0, 2000),
		photoIds: photos.map(({ id }) => id),
		daysUntilEvent: 1,
		likeCount: 1280,
		hidden: true,
		age: { minutes: 25 },
	});
	await createCase(database, {
		targetType: 'post',
		target: post,
		author,
		reports: [[seed.students.jun, 'about_me']],
		age: { minutes: 5 },
	});
	await createComment(database, post, author, {
		text: 'Sunscreen too! '.repeat(33),
		hasAuthorLabel: true,
		hidden: true,
	});
	const phone = await openApp(author);
	await phone.openTab('board');
	await captureScreen(phone);
	await phone.getByText(/^Bring a water bottle/).click();
	await captureScreen(phone, 'longest hidden post');
	await phone.getByText(phone.t('board:comment.authorLabel')).scrollIntoViewIfNeeded();
	await captureScreen(phone, 'longest removed comment');
});

test('suspended', async ({ openApp, seed }) => {
	const phone = await openApp(seed.students.taeho);
	await phone.openTab('board');
	await captureScreen(phone);
	await phone.getByText(/^Sequences are in/).click();
	await captureScreen(phone, 'suspended post');
	await phone.tapButton(phone.t('back'));
	await selectOption(phone, phone.t('board:filters.mine'));
	await phone.getByText(phone.t('board:removed')).click();
	await captureScreen(phone, 'suspended removed post');
});

test('moderator', async ({ openApp, seed }) => {
	const phone = await openApp(seed.moderator);
	await phone.openTab('board');
	await captureScreen(phone);
});
