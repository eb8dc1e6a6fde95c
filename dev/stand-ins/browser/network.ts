import type { Fetch, Upload } from '../../../src/services/http';
import type { NetworkStatusService } from '../../../src/services/networkStatus';
import { uploadWithProgress } from '../../../src/services/uploadWithProgress';
import { createNetworkStandIn } from '../networkStatus';
import { deviceState } from './deviceState';

function isOnline(): boolean {
	return navigator.onLine && deviceState.settings.read().isOnline;
}

function rejectAsOffline(): Promise<never> {
	return Promise.reject(new TypeError('Network request failed'));
}

export const fetchWhenOnline: Fetch = (request) =>
	isOnline() ? fetch(request) : rejectAsOffline();

export const uploadWhenOnline: Upload = (request) =>
	isOnline() ? uploadWithProgress(request) : rejectAsOffline();

/** Follows both the device setting and the browser's own offline mode. */
export function createNetworkStatus(): NetworkStatusService {
	const networkStatus = createNetworkStandIn();
	const updateStatus = (): void => networkStatus.setOnline(isOnline());
	updateStatus();
	deviceState.settings.subscribe(updateStatus);
	window.addEventListener('online', updateStatus);
	window.addEventListener('offline', updateStatus);
	return networkStatus;
}
