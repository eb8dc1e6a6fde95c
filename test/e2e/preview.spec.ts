import { isDatabaseSeeded, seedDatabase } from '../../dev/seed';
import { createUniqueEmail } from '../../dev/seed/builders';
import { collectConsoleErrors } from './support/consoleErrors';
import { getTestEnvironment } from './support/environment';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 920 } });

test.beforeAll(async () => {
	const { databaseUrl, uploadDirectory } = getTestEnvironment();
	if (!(await isDatabaseSeeded(databaseUrl))) {
		await seedDatabase(databaseUrl, uploadDirectory);
	}
});

test('every seeded balance equals the sum of its ledger rows', async ({ database }) => {
	const { rows } = await database.query(
		`select email from users
		join wallets on user_id = users.id
		left join coin_transactions using (user_id)
		where email like '%@hanbit%'
		group by email, coins, prime_coins
		having coins <> coalesce(sum(amount) filter (where currency = 'coin'), 0)
			or prime_coins <> coalesce(sum(amount) filter (where currency = 'prime'), 0)`,
	);
	expect(rows).toEqual([]);
});

test.describe('the panel', () => {
	test.beforeEach(async ({ page, consoleErrors }) => {
		collectConsoleErrors(page.context(), consoleErrors);
		await page.goto(getTestEnvironment().previewUrl);
	});

	test('signs a test login in with one click', async ({ page }) => {
		await page.getByRole('button', { name: 'Sora' }).click();

		await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Vote' })).toBeVisible();
	});

	test('replaces the signed-in account with another test login', async ({ page }) => {
		const app = page.frameLocator('iframe');
		await page.getByRole('button', { name: 'Sora' }).click();
		await app.getByRole('tab', { name: 'Vote' }).waitFor();

		await page.getByRole('button', { name: 'Moderator' }).click();

		await expect(app.getByRole('tab', { name: 'Moderation' })).toBeVisible();
	});

	test('takes the app offline', async ({ page }) => {
		const app = page.frameLocator('iframe');
		await page.getByRole('button', { name: 'Sora' }).click();
		await app.getByRole('tab', { name: 'Vote' }).waitFor();

		await page.getByLabel('Network').selectOption('Offline');

		await expect(app.getByText('Offline.', { exact: true })).toBeVisible();
	});

	test('shows the code of a received email', async ({ page, tools }) => {
		const email = createUniqueEmail();

		await tools.signIn({ email });

		await expect(page.getByText(email)).toHaveText(/ \d{6}$/);
	});
});
