import type { Unsubscribe } from './subscription';

export interface NetworkStatusService {
	/** Reports the current state, possibly asynchronously, and then every change. */
	subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
