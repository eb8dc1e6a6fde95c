import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import getPort from 'get-port';
import type { ReceivedEmail } from '../toolsClient';
import { runCommand, startProcess, type BackgroundProcess } from './processes';
import { loadSecrets, type Secrets } from './secrets';
import { startSmtpSink, type SmtpSink } from './smtpSink';

export interface ServerOptions {
	executable: string;
	databaseUrl: string;
	/** Receives the secrets and the uploaded photos. */
	dataDirectory: string;
	publicUrl: string;
	/** Server settings that the process environment can override. */
	defaultEnvironment: Record<string, string>;
	onEmail?: (email: ReceivedEmail) => void;
}

export interface RunningServer extends BackgroundProcess {
	url: string;
	secrets: Secrets;
	smtpSink: SmtpSink;
	uploadDirectory: string;
}

export async function migrateDatabase(executable: string, databaseUrl: string): Promise<void> {
	await runCommand(executable, ['migrate'], {
		env: { ...process.env, DATABASE_URL: databaseUrl, RUST_LOG: 'error' },
	});
}

/** Starts the server on a free loopback port, with an SMTP sink. */
export async function startServer({
	executable,
	databaseUrl,
	dataDirectory,
	publicUrl,
	defaultEnvironment,
	onEmail,
}: ServerOptions): Promise<RunningServer> {
	const uploadDirectory = path.join(dataDirectory, 'uploads');
	mkdirSync(uploadDirectory, { recursive: true });
	const secrets = loadSecrets(dataDirectory);
	const smtpSink = await startSmtpSink(onEmail);
	const bindAddress = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
	const url = `http://${bindAddress}`;
	const server = await startProcess(executable, ['serve'], {
		readinessUrl: `${url}/health/ready`,
		environment: {
			...defaultEnvironment,
			...process.env,
			DATABASE_URL: databaseUrl,
			BIND_ADDRESS: bindAddress,
			PUBLIC_URL: publicUrl,
			JWT_SECRET: secrets.jwtSecret,
			BILLING_PUBLIC_KEY: secrets.billingPublicKey,
			SMTP_URL: smtpSink.url,
			MAIL_FROM: 'Hallnote <hello@hallnote.example>',
			UPLOAD_STORE_URL: pathToFileURL(uploadDirectory).href,
		},
	});

	return {
		...server,
		url,
		secrets,
		smtpSink,
		uploadDirectory,
		stop: async () => {
			await server.stop();
			await smtpSink.stop();
		},
	};
}
