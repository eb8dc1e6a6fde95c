import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, before, describe, it } from 'node:test';
import { createUniqueEmail } from '../../dev/seed/builders';
import { startDeployment, type Deployment } from './support/deployment';
import { createApi, createFriendGroup, openThread, type SignedInStudent } from './support/students';
import { TestSocket } from './support/TestSocket';
import { waitUntil } from './support/waitUntil';

const TEST_OPTIONS = { timeout: 120_000 };

describe('two server processes', () => {
	let deployment: Deployment;

	before(async () => {
		deployment = await startDeployment();
	});

	after(() => deployment.stop());

	/** Consecutive indexes alternate between the processes. */
	const getServerUrl = (index: number) => deployment.servers[index % 2].url;

	const connectToEachProcess = (student: SignedInStudent) =>
		Promise.all(deployment.servers.map(({ url }) => TestSocket.connect(url, student)));

	async function assertMessageIsRelayed() {
		const [sender, recipient] = await createFriendGroup(deployment, 2);
		const threadId = await openThread(deployment.proxyUrl, sender, recipient);
		const senderSocket = await TestSocket.connect(getServerUrl(0), sender);
		const recipientSocket = await TestSocket.connect(getServerUrl(1), recipient);

		const ack = await senderSocket.sendMessage({ threadId, clientId: randomUUID(), text: 'Hi' });

		await waitUntil('the message arrives', () => recipientSocket.listPayloads('message:new')[0]);
		assert.deepEqual(recipientSocket.listPayloads('message:new'), [ack]);
	}

	async function insertDueNotifications(students: SignedInStudent[], kind: string) {
		await deployment.database.query(
			'insert into notifications (user_id, kind, visible_at) select unnest($1::uuid[]), $2, now()',
			[students.map(({ id }) => id), kind],
		);
	}

	/** Resolves once process 0 waits for the body of the returned request. */
	async function startRefreshRequest() {
		const pendingRequest = request(`${getServerUrl(0)}/auth/refresh`, {
			method: 'POST',
			headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
		});
		await once(pendingRequest, 'continue');
		return pendingRequest;
	}

	it('relay a message', TEST_OPTIONS, assertMessageIsRelayed);

	it('close the socket of a session that signed out on the other', TEST_OPTIONS, async () => {
		const [student] = await createFriendGroup(deployment, 1);
		const socket = await TestSocket.connect(getServerUrl(0), student);

		const body = { refreshToken: student.refreshToken };
		await createApi(getServerUrl(1)).POST('/auth/sign-out', { body });

		assert.equal(await socket.closed, 4401);
	});

	it('share the limit of 5 attempts at a sign-in code', TEST_OPTIONS, async () => {
		const body = { email: createUniqueEmail(), code: 'incorrect' };
		await createApi(getServerUrl(0)).POST('/auth/email/start', { body: { email: body.email } });

		const errorCodes = [];
		for (let index = 0; index < 6; index++) {
			const { error } = await createApi(getServerUrl(index)).POST('/auth/email/verify', { body });
			errorCodes.push(error?.code);
		}

		assert.deepEqual(errorCodes, [...Array(5).fill('incorrect_code'), 'code_expired']);
	});

	it('share the limit of 5 sign-in codes for an address', TEST_OPTIONS, async () => {
		const body = { email: createUniqueEmail() };

		const statuses = [];
		for (let index = 0; index < 6; index++) {
			const { response } = await createApi(getServerUrl(index)).POST('/auth/email/start', { body });
			statuses.push(response.status);
			// Skips the delay before a resend.
			await deployment.database.query('delete from email_codes');
		}

		assert.deepEqual(statuses, [...Array(5).fill(200), 429]);
	});

	it('publish each due notification once', TEST_OPTIONS, async () => {
		const students = await createFriendGroup(deployment, 10);
		const sockets = await Promise.all(
			students.map((student, index) => TestSocket.connect(getServerUrl(index), student)),
		);
		const expectedKinds = ['report_kept', 'report_removed', 'verification_approved'];
		const listKinds = (socket: TestSocket) =>
			socket.listPayloads('notification:new').map(({ kind }) => String(kind));

		for (const kind of expectedKinds) {
			await insertDueNotifications(students, kind);
			await waitUntil(`${kind} arrives`, () =>
				sockets.every((socket) => listKinds(socket).includes(kind)),
			);
		}

		assert.deepEqual(sockets.map(listKinds), Array(sockets.length).fill(expectedKinds));
	});

	it('grant each due Prime period once', TEST_OPTIONS, async () => {
		const { database } = deployment;
		const studentIds = (await createFriendGroup(deployment, 40)).map(({ id }) => id);

		await database.query(
			`insert into prime_periods (transaction_id, user_id, starts_at, ends_at)
			select id, id, now(), now() + interval '7 days' from unnest($1::uuid[]) as id`,
			[studentIds],
		);
		await waitUntil('no period is due', async () => {
			const result = await database.query("select from prime_periods where state = 'scheduled'");
			return result.rowCount === 0;
		});

		const { rows } = await database.query(
			'select distinct prime_coins from wallets where user_id = any($1)',
			[studentIds],
		);
		assert.deepEqual(rows, [{ prime_coins: 30 }]);
	});

	it('keep running after a job outlasts its interval', TEST_OPTIONS, async () => {
		const [student] = await createFriendGroup(deployment, 1);
		const sockets = await connectToEachProcess(student);

		await deployment.database.query(
			'begin; lock table notification_queue; select pg_sleep(3); commit',
		);
		await insertDueNotifications([student], 'report_kept');

		await waitUntil('the notification arrives', () =>
			sockets.every((socket) => socket.listPayloads('notification:new').length === 1),
		);
	});

	it('resume relaying after a PostgreSQL restart', TEST_OPTIONS, async () => {
		const [student] = await createFriendGroup(deployment, 1);
		const sockets = await connectToEachProcess(student);

		await deployment.cluster.stop('immediate');
		await deployment.cluster.start();

		// A process closes its sockets once it listens again.
		assert.deepEqual(await Promise.all(sockets.map(({ closed }) => closed)), [4409, 4409]);
		await assertMessageIsRelayed();
	});

	it('close their sockets with 1001 on SIGTERM', TEST_OPTIONS, async () => {
		const [student] = await createFriendGroup(deployment, 1);
		const socket = await TestSocket.connect(getServerUrl(0), student);

		await deployment.replaceServer(0, 'SIGTERM');

		assert.equal(await socket.closed, 1001);
	});

	it('finish a request in progress on SIGTERM', TEST_OPTIONS, async () => {
		const [student] = await createFriendGroup(deployment, 1);
		const socket = await TestSocket.connect(getServerUrl(0), student);
		const pendingRequest = await startRefreshRequest();

		const replacement = deployment.replaceServer(0, 'SIGTERM');
		// The closed socket shows that the shutdown has begun.
		await socket.closed;
		pendingRequest.end(JSON.stringify({ refreshToken: student.refreshToken }));

		const [[response]] = await Promise.all([once(pendingRequest, 'response'), replacement]);
		assert.equal(response.statusCode, 200);
	});

	it('exit on SIGTERM although a request body never arrives', TEST_OPTIONS, async () => {
		const stalledRequest = await startRefreshRequest();

		const [[error]] = await Promise.all([
			once(stalledRequest, 'error'),
			deployment.replaceServer(0, 'SIGTERM'),
		]);

		assert.equal(error.code, 'ECONNRESET');
	});
});
