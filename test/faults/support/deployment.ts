import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Pool } from 'pg';
import { buildServer } from '../../../dev/backend/cargo';
import { migrateDatabase, startServer, type RunningServer } from '../../../dev/backend/startServer';
import { createPostgresCluster, type PostgresCluster } from './postgresCluster';
import { startRoundRobinProxy } from './roundRobinProxy';

export interface Deployment {
	proxyUrl: string;
	servers: RunningServer[];
	cluster: PostgresCluster;
	database: Pool;
	/** Sends `signal` to one process, waits for its exit and starts its successor. */
	replaceServer(serverIndex: number, signal: NodeJS.Signals): Promise<void>;
	stop(): Promise<void>;
}

/** Starts two server processes behind a round-robin proxy, on a new PostgreSQL cluster. */
export async function startDeployment(): Promise<Deployment> {
	// `startServer` adds an exit listener for every process.
	process.setMaxListeners(0);
	const executable = await buildServer();
	const cluster = await createPostgresCluster();
	const { databaseUrl } = cluster;
	const dataDirectory = await mkdtemp(path.join(tmpdir(), 'hallnote-faults-'));
	const servers: RunningServer[] = [];
	const proxy = await startRoundRobinProxy(servers);
	// A restart of PostgreSQL fails the idle connections, which the pool then replaces.
	const database = new Pool({ connectionString: databaseUrl }).on('error', () => {});

	const startProcess = () =>
		startServer({
			executable,
			databaseUrl,
			dataDirectory,
			publicUrl: proxy.url,
			defaultEnvironment: {
				ANONYMOUS_DELIVERY_INTERVAL_SECONDS: '1',
				MESSAGE_RATE_LIMIT_PER_SECOND: '1000',
				RUST_LOG: 'off',
			},
		});

	async function stopDeployment() {
		proxy.stop();
		await Promise.all([database.end(), ...servers.map((server) => server.stop())]);
		await cluster.destroy();
		await rm(dataDirectory, { recursive: true });
	}

	await cluster.start();
	// pg_ctl detaches PostgreSQL, so Ctrl-C would leave it running.
	process.once('SIGINT', () => stopDeployment().finally(() => process.exit(130)));
	try {
		await migrateDatabase(executable, databaseUrl);
		servers.push(await startProcess());
		servers.push(await startProcess());
	} catch (error) {
		await stopDeployment();
		throw error;
	}

	return {
		proxyUrl: proxy.url,
		servers,
		cluster,
		database,
		stop: stopDeployment,
		async replaceServer(serverIndex, signal) {
			process.kill(servers[serverIndex].pid, signal);
			await servers[serverIndex].stop();
			servers[serverIndex] = await startProcess();
		},
	};
}
