import { buildMessage, buildOutboxEntry } from '../../../test/factories/chat';
import { buildTimeline, getRowPosition } from './timeline';

const firstMessage = buildMessage({ createdAt: '2027-03-03T15:42:00' });

test('outbox entries follow the stored messages in the order of writing', () => {
	const entries = [buildOutboxEntry(), buildOutboxEntry()];

	expect(buildTimeline([firstMessage], entries)).toEqual([entries[1], entries[0], firstMessage]);
});

test('an entry that the server has already stored shows once', () => {
	const entry = buildOutboxEntry({ clientId: firstMessage.clientId });

	expect(buildTimeline([firstMessage], [entry])).toEqual([firstMessage]);
});

test('messages of one sender within 5 minutes form a group', () => {
	const timeline = [buildMessage({ createdAt: '2027-03-03T15:46:59' }), firstMessage];

	expect([getRowPosition(timeline, 1), getRowPosition(timeline, 0)]).toEqual([
		{ startsDay: true, startsGroup: true, endsGroup: false },
		{ startsDay: false, startsGroup: false, endsGroup: true },
	]);
});

test.each([
	['a pause of 5 minutes', buildMessage({ createdAt: '2027-03-03T15:47:00' })],
	['another sender', buildMessage({ createdAt: firstMessage.createdAt, senderId: 'sender-2' })],
])('%s starts a group', (_description, message) => {
	expect(getRowPosition([message, firstMessage], 0).startsGroup).toBe(true);
});

test('each failed entry ends a group, so that its error shows', () => {
	const timeline = [
		buildOutboxEntry({ failure: 'suspended' }),
		buildOutboxEntry({ failure: 'suspended' }),
	];

	expect(getRowPosition(timeline, 1).endsGroup).toBe(true);
});

test('the first message after local midnight starts a day', () => {
	const timeline = [
		buildMessage({ createdAt: '2027-03-04T00:01:00' }),
		buildMessage({ createdAt: '2027-03-03T23:59:00' }),
	];

	expect(getRowPosition(timeline, 0)).toMatchObject({ startsDay: true, startsGroup: true });
});
