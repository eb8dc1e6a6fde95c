import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { ToolsClient } from '../toolsClient';

export interface ToolsServer {
	url: string;
	stop(): void;
}

/** Serves each of `methods` at `POST /<name>` on a free loopback port. */
export async function startToolsServer(methods: ToolsClient): Promise<ToolsServer> {
	const handlers = new Map(Object.entries(methods).map(([name, method]) => [`/${name}`, method]));
	const server = createServer(async (request, response) => {
		const handleRequest = handlers.get(request.url ?? '');
		if (!handleRequest) {
			response.writeHead(404).end();
			return;
		}
		try {
			const body = JSON.stringify(await handleRequest(await json(request)));
			response.writeHead(200, { 'Content-Type': 'application/json' }).end(body);
		} catch (error) {
			response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
		}
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');

	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		stop: () => server.close().closeAllConnections(),
	};
}
