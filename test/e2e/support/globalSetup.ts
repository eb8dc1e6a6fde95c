import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { dropDatabase, getDatabaseUrl } from '../../../dev/backend/database';
import { VITE_CONFIG_PATH } from '../../../dev/backend/paths';
import { startBackend } from '../../../dev/backend/startBackend';
import { publishTestEnvironment } from './environment';

type Cleanup = () => Promise<unknown>;

async function startEnvironment(addCleanup: (cleanup: Cleanup) => void) {
	const dataDirectory = await mkdtemp(path.join(tmpdir(), 'hallnote-e2e-'));
	addCleanup(() => rm(dataDirectory, { recursive: true }));
	const databaseUrl = getDatabaseUrl(`_e2e_${randomBytes(4).toString('hex')}`);
	addCleanup(() => dropDatabase(databaseUrl));

	const port = await getPort({ host: '127.0.0.1' });
	const previewUrl = `http://localhost:${port}`;
	const backend = await startBackend({
		databaseUrl,
		dataDirectory,
		previewUrl,
		defaultEnvironment: { ANONYMOUS_DELIVERY_INTERVAL_SECONDS: '1', RUST_LOG: 'error' },
	});
	addCleanup(backend.stop);

	// One bundle loads much faster than the dev server's modules. NODE_ENV keeps React's warnings in it.
	process.env.NODE_ENV = 'development';
	const vite = await import('vite');
	const viteConfig = {
		configFile: VITE_CONFIG_PATH,
		// The proxy logs an error for each socket that a closing page resets. A failed build still throws.
		logLevel: 'silent' as const,
		build: { outDir: path.join(dataDirectory, 'preview') },
	};
	await vite.build(viteConfig);
	const previewServer = await vite.preview({
		...viteConfig,
		preview: { host: '127.0.0.1', port, strictPort: true, proxy: backend.proxy },
	});
	addCleanup(() => previewServer.close());

	publishTestEnvironment({ previewUrl, databaseUrl, uploadDirectory: backend.uploadDirectory });
}

/** Starts the server and the preview on free ports and a new database, and returns the teardown. */
export default async function setUpEnvironment() {
	const cleanups: Cleanup[] = [];
	async function tearDownEnvironment() {
		for (const runCleanup of cleanups) {
			await runCleanup();
		}
	}

	try {
		await startEnvironment((cleanup) => cleanups.unshift(cleanup));
	} catch (error) {
		await tearDownEnvironment();
		throw error;
	}
	return tearDownEnvironment;
}
