import type { ErrorCode } from '../src/api/errors';
import type { paths } from '../src/api/schema.generated';
import type { Fetch } from '../src/services/http';
import { registerTeardown } from './teardown';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** An operation of the OpenAPI document, such as `GET /posts/{id}`. */
export type Route = {
	[Path in keyof paths]: {
		[M in Method]: paths[Path][M] extends object ? `${Uppercase<M>} ${Path}` : never;
	}[Method];
}[keyof paths];

type ResponseBody<R extends Route> = R extends `${infer M} ${infer Path extends keyof paths}`
	? paths[Path][Lowercase<M> & Method] extends { responses: infer Responses }
		? Responses[(200 | 201) & keyof Responses] extends {
				content: { 'application/json': infer Body };
			}
			? Body
			: undefined
		: never
	: never;

export interface RecordedRequest {
	/** Values of the route's `{placeholders}`. */
	params: Record<string, string>;
	query: Record<string, string>;
	/** The parsed JSON body. */
	body: any;
	authorization: string | null;
}

type Reply<R extends Route> = ResponseBody<R> | Response;
type Handler<R extends Route> = (request: RecordedRequest) => Reply<R> | Promise<Reply<R>>;

export function createErrorResponse(status: number, code: ErrorCode, field?: string) {
	return Response.json({ code, message: code, field }, { status });
}

/** A handler whose request stays in flight, for loading states and timeouts. */
export function neverRespond() {
	return new Promise<never>(() => {});
}

/** A handler that fails as `fetch` does when the server is unreachable. */
export function failConnection(): never {
	throw new TypeError('Network request failed');
}

function matchRoute(route: string, requestLine: string) {
	const pattern = route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
	const match = new RegExp(`^${pattern}$`).exec(requestLine);
	return match && { ...match.groups };
}

function createResponse(reply: unknown) {
	if (reply instanceof Response) {
		return reply.clone();
	}
	return reply === undefined ? new Response(null, { status: 204 }) : Response.json(reply);
}

/** Stands in for the server behind `services.fetch`. A route without a reply returns 501. */
export class FakeApi {
	private readonly replies = new Map<string, unknown>();
	private readonly requests: Array<[requestLine: string, Omit<RecordedRequest, 'params'>]> = [];

	/** Sets or replaces the reply of `route`. An undefined reply is a 204. */
	setReply<R extends Route>(route: R, reply: Reply<R> | Handler<R>) {
		this.replies.set(route, reply);
		return this;
	}

	/** Replaces the reply of every route that has one. */
	replaceAllReplies(handler: () => Response | Promise<Response>) {
		this.replies.forEach((_reply, route) => this.replies.set(route, handler));
	}

	hasReply(route: Route) {
		return this.replies.has(route);
	}

	getRequests(route: Route): RecordedRequest[] {
		return this.requests.flatMap(([requestLine, request]) => {
			const params = matchRoute(route, requestLine);
			return params ? [{ ...request, params }] : [];
		});
	}

	readonly fetch: Fetch = (request) =>
		new Promise((resolve, reject) => {
			request.signal.addEventListener('abort', () => reject(request.signal.reason));
			// Settling the request clears the client's timeout, which would keep Jest running.
			registerTeardown(() => resolve(new Response(null, { status: 503 })));
			this.handleRequest(request).then(resolve, reject);
		});

	private async handleRequest(request: Request) {
		const url = new URL(request.url);
		const requestLine = `${request.method} ${url.pathname}`;
		const isJson = request.headers.get('Content-Type') === 'application/json';
		const recordedRequest = {
			query: Object.fromEntries(url.searchParams),
			body: isJson ? JSON.parse(await request.text()) : undefined,
			authorization: request.headers.get('Authorization'),
		};
		this.requests.push([requestLine, recordedRequest]);

		// As on the server, a literal path takes precedence over a path with placeholders.
		const routes = this.replies.has(requestLine) ? [requestLine] : this.replies.keys();
		for (const route of routes) {
			const params = matchRoute(route, requestLine);
			if (params) {
				const reply = this.replies.get(route);
				return createResponse(
					typeof reply === 'function' ? await reply({ ...recordedRequest, params }) : reply,
				);
			}
		}
		return new Response(`No reply is set for ${requestLine}`, { status: 501 });
	}
}
