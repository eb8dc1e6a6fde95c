import type { ProxyOptions } from 'vite';
import { API_PATH, TOOLS_PATH } from '../toolsClient';
import { buildServer } from './cargo';
import { createDatabaseIfMissing } from './database';
import { signInByEmail } from './emailSignIn';
import type { BackgroundProcess } from './processes';
import { issueReceipt } from './receipts';
import { migrateDatabase, startServer, type ServerOptions } from './startServer';
import { startToolsServer } from './toolsServer';

interface BackendOptions extends Omit<ServerOptions, 'executable' | 'publicUrl'> {
	/** Origin of the Vite server that will use the returned `proxy`. */
	previewUrl: string;
}

export interface Backend extends BackgroundProcess {
	proxy: Record<string, ProxyOptions>;
	uploadDirectory: string;
}

/** Builds the server, migrates its database, and starts it with an SMTP sink and the tools server. */
export async function startBackend({ previewUrl, ...options }: BackendOptions): Promise<Backend> {
	await createDatabaseIfMissing(options.databaseUrl);
	const executable = await buildServer();
	await migrateDatabase(executable, options.databaseUrl);

	const server = await startServer({ ...options, executable, publicUrl: previewUrl + API_PATH });
	const toolsServer = await startToolsServer({
		listEmails: async () => server.smtpSink.emails,
		issueReceipt: (request) => issueReceipt(server.secrets.billingPrivateKey, request),
		signIn: ({ email }) => signInByEmail(server.url, server.smtpSink, email),
	});

	return {
		...server,
		proxy: {
			[API_PATH]: { target: server.url, ws: true, rewrite: (url) => url.slice(API_PATH.length) },
			[TOOLS_PATH]: { target: toolsServer.url, rewrite: (url) => url.slice(TOOLS_PATH.length) },
		},
		stop: async () => {
			toolsServer.stop();
			await server.stop();
		},
	};
}
