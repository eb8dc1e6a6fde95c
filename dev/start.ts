import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { dropDatabase, getDatabaseUrl } from './backend/database';
import { VITE_CONFIG_PATH } from './backend/paths';
import { runScript, startProcess, type BackgroundProcess } from './backend/processes';
import { startBackend } from './backend/startBackend';
import { isDatabaseSeeded, seedDatabase } from './seed';
import { testLogins } from './seed/testLogins';
import { API_PATH } from './toolsClient';

const DATA_DIRECTORY = path.join(__dirname, '.data');

// For a phone on the same network, set PREVIEW_URL to this machine's address.
const previewUrl = new URL(process.env.PREVIEW_URL ?? 'http://localhost:5173');
const listenHost = previewUrl.hostname === 'localhost' ? '127.0.0.1' : '0.0.0.0';
const metroPort = process.env.RCT_METRO_PORT ?? '8081';

function startMetro(): Promise<BackgroundProcess> {
	return startProcess(
		'react-native',
		['start', '--no-interactive', '--host', listenHost, '--port', metroPort],
		{
			readinessUrl: `http://127.0.0.1:${metroPort}/status`,
		},
	);
}

function printUrls(): void {
	console.log(`
  Preview     ${previewUrl.origin}
  API         ${previewUrl.origin}${API_PATH}
  Metro       http://${previewUrl.hostname}:${metroPort}
  Test login  ${testLogins.active.email} (the preview lists the others)

Sign-in codes appear here and in the preview. Press Ctrl-C to stop.
`);
}

/** `npm run dev`. With --reset, first deletes the development database and photos. */
async function main(): Promise<void> {
	const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
	const databaseUrl = getDatabaseUrl();
	if (values.reset) {
		await dropDatabase(databaseUrl);
		await rm(DATA_DIRECTORY, { recursive: true, force: true });
	}

	const backend = await startBackend({
		databaseUrl,
		dataDirectory: DATA_DIRECTORY,
		previewUrl: previewUrl.origin,
		defaultEnvironment: { ANONYMOUS_DELIVERY_INTERVAL_SECONDS: '5', RUST_LOG: 'warn' },
		onEmail: ({ recipient, subject }) => console.log(`Email to ${recipient}: ${subject}`),
	});
	const vite = await createServer({
		configFile: VITE_CONFIG_PATH,
		server: {
			host: listenHost,
			port: Number(previewUrl.port),
			strictPort: true,
			allowedHosts: [previewUrl.hostname],
			proxy: backend.proxy,
		},
	});
	await vite.listen();
	if (!(await isDatabaseSeeded(databaseUrl))) {
		await seedDatabase(databaseUrl, backend.uploadDirectory);
	}
	const metro = await startMetro();
	printUrls();

	const exitCode = await Promise.race([
		once(process, 'SIGINT').then(() => 0),
		Promise.race([backend.exited, metro.exited]).then(() => 1),
	]);
	await vite.close();
	await Promise.all([metro.stop(), backend.stop()]);
	process.exit(exitCode);
}

runScript(main);
