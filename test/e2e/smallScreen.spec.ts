import { expect, test } from './support/fixtures';

// A 320×568 screen without its status bar.
test.use({ viewport: { width: 320, height: 548 } });

test('the empty Board shows its button without scrolling', async ({ createStudent, openApp }) => {
	const phone = await openApp(await createStudent());

	await phone.openTab('board');

	await expect(phone.page.getByRole('button', { name: 'Write a post' })).toBeInViewport({
		ratio: 1,
	});
});

test('the vote disclosure shows its button without scrolling', async ({
	createStudent,
	openApp,
}) => {
	const voter = await createStudent({ friendCount: 4 });
	const phone = await openApp(voter);

	await phone.tapButton(voter.friends[0].nickname);

	await expect(phone.page.getByRole('button', { name: 'Send my vote' })).toBeInViewport({
		ratio: 1,
	});
});
