import { createComment, createPost } from '../../dev/seed/board';
import { createSchool } from '../../dev/seed/builders';
import { expect, test } from './support/fixtures';

test('acceptance 9: posts of another school never appear', async ({
	createStudent,
	openApp,
	database,
}) => {
	const studentAtX = await createStudent();
	const studentAtY = await createStudent({ school: await createSchool(database) });
	await createPost(database, studentAtX, {
		title: 'Midterm at X',
		category: 'exam',
		daysUntilEvent: 2,
	});
	await createPost(database, studentAtY, { title: 'Midterm at Y', category: 'exam' });
	const phone = await openApp(studentAtY);

	await phone.openTab('board');
	await expect(phone.getByText(/^Midterm at/)).toHaveText(['Midterm at Y']);

	await phone.tapButton('Search posts');
	await phone.page.getByRole('searchbox').fill('midterm');
	await expect(phone.getByText(/^Midterm at/)).toHaveText(['Midterm at Y']);
});

test('a schoolmate opens the photo of a new post', async ({ createStudent, openApp }) => {
	const authorPhone = await openApp(await createStudent());
	await authorPhone.openTab('board');
	await authorPhone.tapButton('Write a post');
	await authorPhone.page.getByLabel('Title').fill('Festival poster');
	await authorPhone.tapButton(/Add photos/);
	await authorPhone.pickPhotos(authorPhone.getByText('Choose from my photos'));
	await authorPhone.tapButton('Post anonymously');
	await expect(authorPhone.getByText('Posted anonymously')).toBeVisible();

	const readerPhone = await openApp(await createStudent());
	await readerPhone.openTab('board');
	await readerPhone.getByText('Festival poster').click();
	await readerPhone.tapButton('Photo 1');

	const image = readerPhone.page.locator('img[alt="Photo 1 of 1"]');
	await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('a new comment is scrolled into view and counted in the feed', async ({
	createStudent,
	openApp,
	database,
}) => {
	const author = await createStudent();
	const post = await createPost(database, author, { title: 'Lunch ideas', anonymous: true });
	for (let index = 1; index <= 15; index++) {
		await createComment(database, post, author, { text: `Idea ${index}` });
	}
	const phone = await openApp(await createStudent());
	await phone.openTab('board');
	await phone.getByText('Lunch ideas').click();

	await phone.page.getByRole('textbox', { name: 'Comment' }).fill('Curry, please');
	await phone.tapButton('Send comment');

	await expect(phone.getByText('Anonymous 1')).toBeInViewport();
	await phone.tapButton('Back');
	await expect(phone.page.getByRole('button', { name: '16 comments' })).toBeVisible();
});

test('an edit shows in the feed', async ({ createStudent, openApp, database }) => {
	const author = await createStudent();
	await createPost(database, author, { title: 'Lost a scarf' });
	const phone = await openApp(author);
	await phone.openTab('board');

	await phone.tapButton('Post options');
	await phone.tapButton('Edit');
	await phone.page.getByLabel('Title').fill('Found my scarf');
	await phone.tapButton('Save changes');

	await expect(phone.getByText('Found my scarf')).toBeVisible();
});
