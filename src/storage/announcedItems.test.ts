import { createTestDatabase } from '../../test/stand-ins/database';
import { claimUnannouncedIds, MAX_ANNOUNCED_ID_COUNT } from './announcedItems';
import { migrateDatabase } from './database';

async function createDatabaseWithId(channel, id) {
	const database = await createTestDatabase();
	await migrateDatabase(database);
	await claimUnannouncedIds(database, channel, [id]);
	return database;
}

const messageIds = Array.from({ length: MAX_ANNOUNCED_ID_COUNT }, (_, index) => `message-${index}`);

test('an ID is claimed once', async () => {
	const database = await createDatabaseWithId('activity', 'first');

	expect(await claimUnannouncedIds(database, 'activity', ['first', 'second'])).toEqual(['second']);
});

test('the oldest ID is evicted past the limit', async () => {
	const database = await createDatabaseWithId('messages', 'oldest');

	await claimUnannouncedIds(database, 'messages', messageIds);

	expect(await claimUnannouncedIds(database, 'messages', ['oldest'])).toEqual(['oldest']);
});

test('messages evict no notification', async () => {
	const database = await createDatabaseWithId('activity', 'vote');

	await claimUnannouncedIds(database, 'messages', messageIds);

	expect(await claimUnannouncedIds(database, 'activity', ['vote'])).toEqual([]);
});
