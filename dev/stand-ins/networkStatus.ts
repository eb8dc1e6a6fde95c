import type { NetworkStatusService } from '../../src/services/networkStatus';

export interface NetworkStandIn extends NetworkStatusService {
	isOnline(): boolean;
	setOnline(isOnline: boolean): void;
}

export function createNetworkStandIn(isInitiallyOnline = true): NetworkStandIn {
	const listeners = new Set<(isOnline: boolean) => void>();
	let isOnline = isInitiallyOnline;

	return {
		isOnline: () => isOnline,
		setOnline(nextIsOnline) {
			isOnline = nextIsOnline;
			listeners.forEach((listener) => listener(isOnline));
		},
		subscribe(listener) {
			listeners.add(listener);
			listener(isOnline);
			return () => {
				listeners.delete(listener);
			};
		},
	};
}
