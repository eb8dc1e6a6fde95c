import type { SpawnOptions } from 'node:child_process';
import { SERVER_DIRECTORY } from './paths';
import { runCommand } from './processes';

/** Runs cargo in server/. SQLx reads query types from .sqlx/, so compiling needs no database. */
export function runCargo(args: string[], options: SpawnOptions = {}): Promise<string> {
	return runCommand('cargo', args, {
		...options,
		cwd: SERVER_DIRECTORY,
		env: { ...process.env, ...options.env, SQLX_OFFLINE: 'true' },
	});
}

/** Builds the server with cargo's progress on stderr, and returns the path of the executable. */
export async function buildServer(profile: 'dev' | 'release' = 'dev'): Promise<string> {
	// With --examples, cargo resolves features as `cargo test` does, so both share one compilation.
	const profileOption = profile === 'dev' ? '--examples' : '--release';
	const output = await runCargo(
		['build', '--locked', '--bins', profileOption, '--message-format=json-render-diagnostics'],
		{ stdio: ['ignore', 'pipe', 'inherit'] },
	);
	const artifact = output
		.trim()
		.split('\n')
		.map((line) => JSON.parse(line))
		.find((message) => message.executable && message.target.name === 'hallnote-server');
	return artifact.executable;
}
