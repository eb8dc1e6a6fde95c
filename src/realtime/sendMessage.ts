import { ConnectionError } from '../api/errors';
import type { Schemas } from '../api/types';
import type { RealtimeClient } from './RealtimeClient';

/** Resolves to the ack of `request`. Rejects with a `ConnectionError` if the socket closes first. */
export function sendMessage(
	realtime: RealtimeClient,
	request: Schemas['SendMessageRequest'],
): Promise<Schemas['MessageAck']> {
	if (realtime.getStatus() !== 'connected') {
		return Promise.reject(new ConnectionError('offline'));
	}
	return new Promise((resolve, reject) => {
		const unsubscribeAll = (): void => subscriptions.forEach((unsubscribe) => unsubscribe());
		const subscriptions = [
			realtime.subscribeToEvent('message:ack', (ack) => {
				if (ack.clientId === request.clientId) {
					unsubscribeAll();
					resolve(ack);
				}
			}),
			realtime.subscribeToStatus(() => {
				unsubscribeAll();
				reject(new ConnectionError('unreachable'));
			}),
		];
		realtime.sendEvent({ event: 'message:send', data: request });
	});
}
