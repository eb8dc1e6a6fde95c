import type { SpawnOptions } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { runCommand } from '../../../dev/backend/processes';

/** `immediate` skips the checkpoint, so the next start recovers as after a crash. */
export type ShutdownMode = 'fast' | 'immediate';

export interface PostgresCluster {
	databaseUrl: string;
	start(): Promise<unknown>;
	stop(mode: ShutdownMode): Promise<unknown>;
	destroy(): Promise<void>;
}

async function readOutput(command: string, args: string[]): Promise<string> {
	const output = await runCommand(command, args, { stdio: ['ignore', 'pipe', 'inherit'] });
	return output.trim();
}

/** PostgreSQL refuses to run as root, so root gives `directory` to the user `nobody`. */
async function assignOwner(directory: string): Promise<SpawnOptions> {
	if (process.getuid?.() !== 0) {
		return {};
	}
	const uid = Number(await readOutput('id', ['-u', 'nobody']));
	const gid = Number(await readOutput('id', ['-g', 'nobody']));
	await chown(directory, uid, gid);
	return { uid, gid };
}

/** Creates a stopped cluster in a temporary directory, with the programs that `pg_config` names. */
export async function createPostgresCluster(): Promise<PostgresCluster> {
	const binaryDirectory = await readOutput('pg_config', ['--bindir']);
	const directory = await mkdtemp(path.join(tmpdir(), 'hallnote-postgres-'));
	const owner = await assignOwner(directory);
	const port = await getPort({ host: '127.0.0.1' });
	const serverOptions = `-h 127.0.0.1 -p ${port} -k ''`;

	const runProgram = (name: string, args: string[]) =>
		runCommand(path.join(binaryDirectory, name), ['--pgdata=data', ...args], {
			...owner,
			cwd: directory,
			stdio: ['ignore', 'ignore', 'inherit'],
		});
	const stop = (mode: ShutdownMode) => runProgram('pg_ctl', [`--mode=${mode}`, 'stop']);
	await runProgram('initdb', ['--username=postgres', '--auth=trust', '-E', 'UTF8', '--no-sync']);

	return {
		databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
		start: () => runProgram('pg_ctl', ['--log=postgres.log', '-o', serverOptions, 'start']),
		stop,
		async destroy() {
			await stop('immediate');
			await rm(directory, { recursive: true });
		},
	};
}
