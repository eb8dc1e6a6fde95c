import { focusManager } from '@tanstack/react-query';
import type { AppRuntime } from '../runtime';
import type { Unsubscribe } from '../services/subscription';
import { startCacheSync } from './cacheSync';
import { startHistoryPruning } from './historyPruning';
import { startOutboxSender } from './outboxSender';

/** Runs the socket, the cache updates and the outbox of the signed-in account. */
export function startRealtime(runtime: AppRuntime): Unsubscribe {
	const { queryClient, realtime, services } = runtime;
	let isOnline = false;

	function updateConnection(): void {
		if (isOnline) {
			realtime.connect();
		} else {
			realtime.disconnect();
		}
	}

	const subscriptions = [
		startCacheSync(runtime),
		startHistoryPruning(queryClient),
		startOutboxSender(runtime),
		services.networkStatus.subscribe((nextIsOnline) => {
			isOnline = nextIsOnline;
			updateConnection();
		}),
		// The system may have suspended the socket in the background without closing it.
		focusManager.subscribe((isFocused) => isFocused && updateConnection()),
	];

	return () => {
		subscriptions.forEach((unsubscribe) => unsubscribe());
		realtime.disconnect();
	};
}
