import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

export interface RoundRobinProxy {
	url: string;
	stop(): void;
}

/**
 * Forwards each TCP connection to the next of `upstreams`, whose elements the caller may replace.
 * It has no health check, so clients also meet the process that is down.
 */
export async function startRoundRobinProxy(upstreams: { url: string }[]): Promise<RoundRobinProxy> {
	let connectionCount = 0;
	const server = createServer({ noDelay: true }, (client) => {
		const { hostname, port } = new URL(upstreams[connectionCount++ % upstreams.length].url);
		const upstream = connect({ host: hostname, port: Number(port), noDelay: true });
		pipeline(client, upstream, client, () => client.destroy());
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');

	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		stop: () => server.close(),
	};
}
