import { onlineManager } from '@tanstack/react-query';
import { ApiError, ConnectionError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

interface RequestControls {
	signal: AbortSignal;
	/** Lets a slow upload continue for as long as it makes progress. */
	restartTimeout: () => void;
}

/**
 * Runs `send` under the request timeout. Resolves to a successful response, and otherwise rejects
 * with an `ApiError` or a `ConnectionError`.
 */
export async function sendRequest(
	send: (controls: RequestControls) => Promise<Response>,
	cancelSignal?: AbortSignal,
): Promise<Response> {
	if (!onlineManager.isOnline()) {
		throw new ConnectionError('offline');
	}
	const response = await sendWithTimeout(send, cancelSignal);
	if (!response.ok) {
		// The error page of a proxy is not JSON.
		throw new ApiError(response.status, await response.json().catch(() => undefined));
	}
	return response;
}

async function sendWithTimeout(
	send: (controls: RequestControls) => Promise<Response>,
	cancelSignal?: AbortSignal,
): Promise<Response> {
	const controller = new AbortController();
	const abortRequest = (): void => controller.abort();
	let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

	function restartTimeout(): void {
		clearTimeout(timer);
		timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
	}

	cancelSignal?.addEventListener('abort', abortRequest);
	if (cancelSignal?.aborted) {
		abortRequest();
	}
	try {
		return await send({ signal: controller.signal, restartTimeout });
	} catch (error) {
		if (cancelSignal?.aborted) {
			throw error;
		}
		throw new ConnectionError(controller.signal.aborted ? 'timeout' : 'unreachable');
	} finally {
		clearTimeout(timer);
	}
}
