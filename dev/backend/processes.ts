import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { PROJECT_DIRECTORY } from './paths';

const READINESS_TIMEOUT_MS = 180_000;
const READINESS_POLL_INTERVAL_MS = 200;

export interface BackgroundProcess {
	pid: number;
	/** Resolves when the process has exited, for any reason. */
	exited: Promise<unknown>;
	stop(): Promise<void>;
}

/** Runs `command` to completion and throws unless it exits with 0. Returns stdout if it is piped. */
export async function runCommand(
	command: string,
	args: string[],
	options: SpawnOptions = {},
): Promise<string> {
	const child = spawn(command, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit', ...options });
	const [[exitCode, signal], output] = await Promise.all([
		once(child, 'close'),
		child.stdout ? text(child.stdout) : '',
	]);
	if (exitCode !== 0) {
		throw new Error(`"${command} ${args.join(' ')}" exited with ${exitCode ?? signal}.`);
	}
	return output;
}

/** Starts `command` and resolves once `readinessUrl` answers with a 2xx status. */
export async function startProcess(
	command: string,
	args: string[],
	{ readinessUrl, environment }: { readinessUrl: string; environment?: NodeJS.ProcessEnv },
): Promise<BackgroundProcess> {
	const child = spawn(command, args, {
		cwd: PROJECT_DIRECTORY,
		env: environment,
		stdio: ['ignore', 'inherit', 'inherit'],
	});
	await once(child, 'spawn');
	process.once('exit', () => child.kill());
	const exited = once(child, 'exit');
	await waitUntilReady(child, readinessUrl);

	return {
		pid: Number(child.pid),
		exited,
		async stop(): Promise<void> {
			child.kill();
			await exited;
		},
	};
}

export async function waitUntilReady(child: ChildProcess, readinessUrl: string): Promise<void> {
	const deadline = Date.now() + READINESS_TIMEOUT_MS;
	while (!(await isReady(readinessUrl))) {
		if (child.exitCode !== null || child.signalCode !== null) {
			throw new Error(`${child.spawnfile} exited before ${readinessUrl} was ready.`);
		}
		if (Date.now() > deadline) {
			throw new Error(`${readinessUrl} was not ready within ${READINESS_TIMEOUT_MS} ms.`);
		}
		await setTimeout(READINESS_POLL_INTERVAL_MS);
	}
}

/** Runs the `main` function of a script, and reports a failure as one line without a stack trace. */
export function runScript(main: () => Promise<void>): void {
	main().catch((error: Error) => {
		console.error(error.message);
		process.exit(1);
	});
}

function isReady(url: string): Promise<boolean> {
	return fetch(url).then(
		(response) => response.ok,
		() => false,
	);
}
