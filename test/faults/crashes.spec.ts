import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { runChatLoad, type ChatLog } from './support/chatLoad';
import { startDeployment, type Deployment } from './support/deployment';
import { createFriendGroup, fetchHistory } from './support/students';
import { runVoteLoad, type VoteLog } from './support/voteLoad';
import { waitUntil } from './support/waitUntil';

const STUDENT_COUNT = 16;
const KILL_COUNT = 20;
const RESTART_COUNT = 5;
const FAULT_INTERVAL_MS = 1000;
/** The last outage, of 6 s, outlasts the server's wait for a connection. */
const DOWNTIME_STEP_MS = 1500;
const LOAD_TIMEOUT_MS = 10 * 60_000;

/** Throws unless messages and votes are being stored, so that no fault meets an idle system. */
async function waitUntilLoadProgresses({ database }: Deployment) {
	await setTimeout(FAULT_INTERVAL_MS);
	const startedAt = new Date();
	await waitUntil('the load stores a new message and a new vote', async () => {
		const { rowCount } = await database.query(
			`select where exists (select from messages where created_at > $1)
				and exists (select from coin_transactions where reason = 'vote' and created_at > $1)`,
			[startedAt],
		);
		return rowCount === 1;
	});
}

async function injectFaults(deployment: Deployment) {
	for (let restartIndex = 0; restartIndex < RESTART_COUNT; restartIndex++) {
		for (let killIndex = 0; killIndex < KILL_COUNT / RESTART_COUNT; killIndex++) {
			await waitUntilLoadProgresses(deployment);
			await deployment.replaceServer(killIndex % 2, 'SIGKILL');
		}
		await waitUntilLoadProgresses(deployment);
		await deployment.cluster.stop(restartIndex % 2 === 0 ? 'immediate' : 'fast');
		await setTimeout(restartIndex * DOWNTIME_STEP_MS);
		await deployment.cluster.start();
	}
	await waitUntilLoadProgresses(deployment);
}

describe(`${KILL_COUNT} server kills and ${RESTART_COUNT} PostgreSQL restarts under load`, () => {
	let deployment: Deployment;
	let chatLogs: ChatLog[];
	let voteLogs: VoteLog[];

	const queryRows = async (sql: string, values?: unknown[]) =>
		(await deployment.database.query(sql, values)).rows;

	before(async () => {
		deployment = await startDeployment();
		const students = await createFriendGroup(deployment, STUDENT_COUNT);
		const controller = new AbortController();
		const stopSignal = AbortSignal.any([controller.signal, AbortSignal.timeout(LOAD_TIMEOUT_MS)]);

		const chatLoads = students.map((student, index) =>
			runChatLoad(deployment.proxyUrl, student, students[STUDENT_COUNT - 1 - index], stopSignal),
		);
		const voteLoads = students.map((student) => runVoteLoad(deployment, student, stopSignal));
		[chatLogs, voteLogs] = await Promise.all([
			Promise.all(chatLoads),
			Promise.all(voteLoads),
			injectFaults(deployment).finally(() => controller.abort()),
		]);
	});

	after(() => deployment.stop());

	it('stores messages, votes and purchases', async (context) => {
		const [counts] = await queryRows(
			`select (select count(*) from messages) as messages, (select count(*) from votes) as votes,
				(select count(*) from coin_transactions where reason = 'hint') as purchases`,
		);

		context.diagnostic(JSON.stringify(counts));
		assert.ok(Object.values(counts).every((count) => Number(count) > KILL_COUNT));
	});

	it('keeps each acknowledged message once, in the order of sending', async () => {
		for (const { student, threadId, acknowledgedMessages } of chatLogs) {
			const history = await fetchHistory(deployment.proxyUrl, student, threadId);

			const sentMessages = history.filter(({ senderId }) => senderId === student.id);
			assert.deepEqual(sentMessages, acknowledgedMessages);
		}
	});

	it('leaves no gap in the sequence numbers of a thread', async () => {
		const threadsWithGaps = await queryRows(
			'select thread_id from messages group by thread_id having count(*) <> max(sequence_number)',
		);

		assert.deepEqual(threadsWithGaps, []);
	});

	it('delivers only stored messages, each at most once', async (context) => {
		const receivedIds = chatLogs.flatMap((log) => log.receivedMessages.map(({ id }) => id));

		const storedRows = await queryRows('select from messages where id = any($1)', [receivedIds]);

		context.diagnostic(`${receivedIds.length} messages arrived as events`);
		assert.notEqual(receivedIds.length, 0);
		assert.equal(storedRows.length, receivedIds.length);
	});

	it('keeps each acknowledged vote once', async () => {
		for (const { student, acknowledgedVoteCount } of voteLogs) {
			const votes = await queryRows('select from votes where voter_id = $1', [student.id]);

			assert.equal(votes.length, acknowledgedVoteCount);
		}
	});

	it('rewards each stored vote once', async () => {
		const mismatches = await queryRows(
			`select id from users
			where (select count(*) from votes where voter_id = users.id)
				<> (select count(*) from coin_transactions where user_id = users.id and reason = 'vote')`,
		);

		assert.deepEqual(mismatches, []);
	});

	it('charges each open hint once', async () => {
		const mismatches = await queryRows(
			`select id from users
			where (select count(*) from votes where target_id = users.id and class_hint_open)
				<> (select count(*) from coin_transactions where user_id = users.id and reason = 'hint')`,
		);

		assert.deepEqual(mismatches, []);
	});

	it('keeps every balance equal to its ledger', async () => {
		const mismatches = await queryRows(
			`select user_id from wallets where coins <> (
				select coalesce(sum(amount), 0) from coin_transactions where user_id = wallets.user_id
			)`,
		);

		assert.deepEqual(mismatches, []);
	});

	it('reports no fault as an internal error', (context) => {
		const errorCodes = new Set([...chatLogs, ...voteLogs].flatMap((log) => log.errorCodes));

		context.diagnostic(`error codes: ${[...errorCodes].join(', ')}`);
		assert.ok(!errorCodes.has('internal'));
	});

	it('resumes the notification job', async () => {
		await waitUntil('every notification is published', async () => {
			const rows = await queryRows('select from notification_queue');
			return rows.length === 0;
		});
	});
});
