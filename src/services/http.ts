export type Fetch = (request: Request) => Promise<Response>;

export interface UploadRequest {
	url: string;
	headers: Record<string, string>;
	body: FormData;
	/** Receives the sent fraction of the body, from 0 to 1. */
	onProgress?: (fraction: number) => void;
	/** Cancels the request. There is no built-in timeout. */
	signal?: AbortSignal;
}

/**
 * POSTs a multipart body. Like `fetch`, it resolves for every HTTP status, and rejects with a
 * `TypeError` on a network failure or with an error named `AbortError` on cancellation.
 */
export type Upload = (request: UploadRequest) => Promise<Response>;
