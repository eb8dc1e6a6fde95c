import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import getPort from 'get-port';
import type { ProxyOptions } from 'vite';
import { API_PATH, TOOLS_PATH, type ReceivedEmail } from '../toolsClient';
import { buildServer } from './cargo';
import { createDatabaseIfMissing } from './database';
import { signInByEmail } from './emailSignIn';
import { runCommand, startProcess, type BackgroundProcess } from './processes';
import { issueReceipt } from './receipts';
import { loadSecrets } from './secrets';
import { startSmtpSink } from './smtpSink';
import { startToolsServer } from './toolsServer';

interface BackendOptions {
	databaseUrl: string;
	/** Receives the secrets and the uploaded photos. */
	dataDirectory: string;
	/** Origin of the Vite server that will use the returned `proxy`. */
	previewUrl: string;
	/** Server settings that the process environment can override. */
	defaultEnvironment: Record<string, string>;
	onEmail?: (email: ReceivedEmail) => void;
}

export interface Backend extends BackgroundProcess {
	proxy: Record<string, ProxyOptions>;
	uploadDirectory: string;
}

/** Builds the server, migrates its database, and starts it with an SMTP sink and the tools server. */
export async function startBackend({
	databaseUrl,
	dataDirectory,
	previewUrl,
	defaultEnvironment,
	onEmail,
}: BackendOptions): Promise<Backend> {
	await createDatabaseIfMissing(databaseUrl);
	const executable = await buildServer();
	await runCommand(executable, ['migrate'], {
		env: { ...process.env, DATABASE_URL: databaseUrl, RUST_LOG: 'error' },
	});

	const uploadDirectory = path.join(dataDirectory, 'uploads');
	mkdirSync(uploadDirectory, { recursive: true });
	const secrets = loadSecrets(dataDirectory);
	const smtpSink = await startSmtpSink(onEmail);
	const bindAddress = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
	const serverUrl = `http://${bindAddress}`;
	const server = await startProcess(executable, ['serve'], {
		readinessUrl: `${serverUrl}/health/ready`,
		environment: {
			...defaultEnvironment,
			...process.env,
			DATABASE_URL: databaseUrl,
			BIND_ADDRESS: bindAddress,
			PUBLIC_URL: previewUrl + API_PATH,
			JWT_SECRET: secrets.jwtSecret,
			BILLING_PUBLIC_KEY: secrets.billingPublicKey,
			SMTP_URL: smtpSink.url,
			MAIL_FROM: 'Hallnote <hello@hallnote.example>',
			UPLOAD_STORE_URL: pathToFileURL(uploadDirectory).href,
		},
	});
	const toolsServer = await startToolsServer({
		listEmails: async () => smtpSink.emails,
		issueReceipt: (request) => issueReceipt(secrets.billingPrivateKey, request),
		signIn: ({ email }) => signInByEmail(serverUrl, smtpSink, email),
	});

	return {
		proxy: {
			[API_PATH]: { target: serverUrl, ws: true, rewrite: (url) => url.slice(API_PATH.length) },
			[TOOLS_PATH]: { target: toolsServer.url, rewrite: (url) => url.slice(TOOLS_PATH.length) },
		},
		uploadDirectory,
		exited: server.exited,
		stop: async () => {
			toolsServer.stop();
			await server.stop();
			await smtpSink.stop();
		},
	};
}
