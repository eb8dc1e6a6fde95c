import type { Tokens } from '../../src/services/tokenStorage';
import type { SmtpSink } from './smtpSink';

async function postJson(url: string, body: object): Promise<Response> {
	const response = await fetch(url, {
		method: 'POST',
		headers: { 'Content-Type': 'application/json' },
		body: JSON.stringify(body),
	});
	if (!response.ok) {
		throw new Error(`POST ${url} failed with status ${response.status}: ${await response.text()}`);
	}
	return response;
}

export async function signInByEmail(
	serverUrl: string,
	smtpSink: SmtpSink,
	email: string,
): Promise<Tokens> {
	// The server responds after the sink has accepted the email.
	await postJson(`${serverUrl}/auth/email/start`, { email });
	const code = smtpSink.emails.find(({ recipient }) => recipient === email)?.code;
	const response = await postJson(`${serverUrl}/auth/email/verify`, { email, code });
	return response.json();
}
