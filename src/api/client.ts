import createClient, { type Client } from 'openapi-fetch';
import type { Fetch } from '../services/http';
import type { paths } from './schema.generated';
import type { TokenManager } from './TokenManager';
import { sendRequest } from './transport';

/** Its calls reject with an `ApiError` or a `ConnectionError` instead of returning `error`. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
	apiUrl: string;
	fetch: Fetch;
	/** Without it, requests carry no authorization. */
	tokenManager?: TokenManager;
}

export function createApiClient({ apiUrl, fetch, tokenManager }: ApiClientOptions): ApiClient {
	function sendCopy(request: Request, headers: Record<string, string>): Promise<Response> {
		return sendRequest(({ signal }) => {
			// Sending consumes the body, which a retry after a token refresh needs again.
			const copy = new Request(request.clone(), { signal });
			Object.entries(headers).forEach(([name, value]) => copy.headers.set(name, value));
			return fetch(copy);
		}, request.signal);
	}

	return createClient<paths>({
		baseUrl: apiUrl,
		fetch: (request) =>
			tokenManager
				? tokenManager.sendAuthorized((headers) => sendCopy(request, headers))
				: sendCopy(request, {}),
	});
}

/** Resolves to the response body of an `ApiClient` call. */
export async function readData<Result extends { data?: unknown }>(
	call: Promise<Result>,
): Promise<Extract<Result, { data: unknown }>['data']> {
	return (await call).data;
}
