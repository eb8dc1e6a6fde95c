import type { Schemas } from './types';

export type ErrorCode = Schemas['ErrorCode'];

/** The server, or a proxy in front of it, responded with an error status. */
export class ApiError extends Error {
	readonly status: number;
	/** Undefined if the response did not come from the server itself. */
	readonly code?: ErrorCode;
	/** The request field that caused the refusal. */
	readonly field?: string;

	constructor(status: number, body?: Partial<Schemas['ApiError']>) {
		super(`HTTP status ${status}: ${body?.message ?? 'no error body'}`);
		this.name = 'ApiError';
		this.status = status;
		this.code = body?.code;
		this.field = body?.field;
	}
}

export type ConnectionFailure = 'offline' | 'unreachable' | 'timeout';

/** No response arrived. Unless `reason` is `offline`, the server may have processed the request. */
export class ConnectionError extends Error {
	readonly reason: ConnectionFailure;

	constructor(reason: ConnectionFailure) {
		super(`The request received no response: ${reason}`);
		this.name = 'ConnectionError';
		this.reason = reason;
	}
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
	return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** Whether an identical request can succeed later. */
export function isTransientError(error: unknown): boolean {
	if (error instanceof ApiError) {
		return error.status === 429 || error.status >= 500;
	}
	return error instanceof ConnectionError;
}
