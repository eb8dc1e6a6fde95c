import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { ReceivedEmail } from '../toolsClient';

export interface SmtpSink {
	url: string;
	/** Newest first. */
	emails: ReceivedEmail[];
	stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps every email in memory and relays none. */
export async function startSmtpSink(onEmail?: (email: ReceivedEmail) => void): Promise<SmtpSink> {
	const emails: ReceivedEmail[] = [];
	const smtpServer = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		closeTimeout: 100,
		onData(stream, session, callback): void {
			simpleParser(stream).then(({ subject = '', text = '' }) => {
				const email = {
					id: emails.length,
					recipient: session.envelope.rcptTo.map(({ address }) => address).join(', '),
					subject,
					text,
					code: text.match(/\b\d{6}\b/)?.[0] ?? null,
				};
				emails.unshift(email);
				onEmail?.(email);
				callback();
			}, callback);
		},
	});
	// The server's pooled connections are reset when it exits.
	smtpServer.on('error', (error) => console.warn(`SMTP sink: ${error.message}`));
	const listener = smtpServer.listen(0, '127.0.0.1');
	await once(listener, 'listening');

	return {
		url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
		emails,
		stop: () => new Promise((resolve) => smtpServer.close(resolve)),
	};
}
