import type { Tokens } from '../src/services/tokenStorage';

/** Paths on the preview's origin that Vite proxies to the server and to the tools server. */
export const API_PATH = '/api';
export const TOOLS_PATH = '/dev-tools';

export interface ReceivedEmail {
	id: number;
	recipient: string;
	subject: string;
	text: string;
	/** The six-digit sign-in code in `text`, if there is one. */
	code: string | null;
}

/** Times are in Unix seconds. */
export interface ReceiptClaims {
	sub: string;
	transactionId: string;
	purchasedAt: number;
	expiresAt: number;
	revokedAt?: number;
}

/** Omitted claims describe a new one-week purchase. */
export type ReceiptRequest = Pick<ReceiptClaims, 'sub'> & Partial<ReceiptClaims>;

export interface IssuedReceipt {
	receipt: string;
	claims: ReceiptClaims;
}

export interface ToolsClient {
	/** Newest first. */
	listEmails(): Promise<ReceivedEmail[]>;
	issueReceipt(request: ReceiptRequest): Promise<IssuedReceipt>;
	/** Completes the server's email sign-in with the code from the SMTP sink. */
	signIn(request: { email: string }): Promise<Tokens>;
}

/** Client of dev/backend/toolsServer.ts. It runs in the browser, in Node.js and on a phone. */
export function createToolsClient(toolsUrl: string): ToolsClient {
	async function callMethod<Result>(method: keyof ToolsClient, request = {}): Promise<Result> {
		const response = await fetch(`${toolsUrl}/${method}`, {
			method: 'POST',
			body: JSON.stringify(request),
		});
		if (!response.ok) {
			throw new Error(`${method} failed with status ${response.status}: ${await response.text()}`);
		}
		return response.json();
	}

	return {
		listEmails: () => callMethod('listEmails'),
		issueReceipt: (request) => callMethod('issueReceipt', request),
		signIn: (request) => callMethod('signIn', request),
	};
}
