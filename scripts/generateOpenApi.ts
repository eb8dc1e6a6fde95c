import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildServer } from '../dev/backend/cargo';
import { SERVER_DIRECTORY } from '../dev/backend/paths';
import { runCommand, runScript } from '../dev/backend/processes';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');

/** Writes server/openapi.json from the handlers. With --check, fails if the file differs instead. */
async function main(): Promise<void> {
	const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
	const specification = await runCommand(await buildServer(), ['print-openapi'], {
		stdio: ['ignore', 'pipe', 'inherit'],
	});

	if (!values.check) {
		await writeFile(OPENAPI_PATH, specification);
	} else if (specification !== (await readFile(OPENAPI_PATH, 'utf8'))) {
		throw new Error('server/openapi.json is out of date. Run "npm run generate:api".');
	}
}

runScript(main);
