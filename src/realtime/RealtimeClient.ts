import type { TokenManager } from '../api/TokenManager';
import type { OpenSocket } from '../services/socket';
import type { Unsubscribe } from '../services/subscription';
import { getRetryDelayMs } from './backoff';
import type { ClientEvent, EventPayload, ServerEvent, ServerEventName } from './events';
import { openTransport, type Transport } from './transport';

/** `connecting` lasts until an attempt fails, so a routine reconnection shows no offline banner. */
export type ConnectionStatus = 'connecting' | 'connected' | 'disconnected';

interface RealtimeClientOptions {
	apiUrl: string;
	openSocket: OpenSocket;
	tokenManager: TokenManager;
}

/** Keeps one socket open between `connect` and `disconnect`, and distributes its events. */
export class RealtimeClient {
	private readonly options: RealtimeClientOptions;
	private readonly eventListeners = new Set<(event: ServerEvent) => void>();
	private readonly statusListeners = new Set<() => void>();
	private status: ConnectionStatus = 'connecting';
	/** It has no transport while the access token is being refreshed. */
	private attempt?: { transport?: Transport };
	private failureCount = 0;
	private retryTimer?: ReturnType<typeof setTimeout>;

	constructor(options: RealtimeClientOptions) {
		this.options = options;
	}

	/** Connects without waiting for the backoff, or probes the connection that is already open. */
	connect(): void {
		if (this.status === 'connected') {
			this.sendEvent({ event: 'connection:ping' });
		} else if (!this.attempt) {
			clearTimeout(this.retryTimer);
			void this.runAttempt();
		}
	}

	disconnect(): void {
		clearTimeout(this.retryTimer);
		this.attempt?.transport?.closeSocket();
		this.attempt = undefined;
		this.failureCount = 0;
		this.setStatus('disconnected');
	}

	/** Call only while the status is `connected`. */
	sendEvent(event: ClientEvent): void {
		this.attempt?.transport?.sendEvent(event);
	}

	subscribeToEvent<Name extends ServerEventName>(
		name: Name,
		handler: (payload: EventPayload<Name>) => void,
	): Unsubscribe {
		const listener = (event: { event: ServerEventName; data?: unknown }): void => {
			if (event.event === name) {
				handler(event.data as EventPayload<Name>);
			}
		};
		this.eventListeners.add(listener);
		return () => this.eventListeners.delete(listener);
	}

	readonly getStatus = (): ConnectionStatus => this.status;

	readonly subscribeToStatus = (listener: () => void): Unsubscribe => {
		this.statusListeners.add(listener);
		return () => this.statusListeners.delete(listener);
	};

	private async runAttempt(): Promise<void> {
		const { tokenManager, ...transportOptions } = this.options;
		const attempt: { transport?: Transport } = {};
		this.attempt = attempt;
		let wasConnected = false;

		const onEvent = (event: ServerEvent): void => {
			if (event.event === 'connection:ready') {
				wasConnected = true;
				this.setStatus('connected');
			}
			this.eventListeners.forEach((listener) => listener(event));
		};
		const runTransport = async (accessToken: string): Promise<void> => {
			if (attempt !== this.attempt) {
				return;
			}
			attempt.transport = openTransport({ ...transportOptions, accessToken, onEvent });
			await attempt.transport.closed.finally(() => {
				if (attempt === this.attempt && this.status === 'connected') {
					this.setStatus('connecting');
				}
			});
		};
		// Every failure is retried. A refused refresh token signs out, which disconnects.
		await tokenManager.withAccessToken(runTransport).catch(() => undefined);

		if (attempt === this.attempt) {
			this.attempt = undefined;
			this.scheduleRetry(wasConnected ? 0 : this.failureCount + 1);
		}
	}

	private scheduleRetry(failureCount: number): void {
		this.failureCount = failureCount;
		this.retryTimer = setTimeout(() => this.connect(), getRetryDelayMs(failureCount));
		this.setStatus(failureCount === 0 ? 'connecting' : 'disconnected');
	}

	private setStatus(status: ConnectionStatus): void {
		if (status !== this.status) {
			this.status = status;
			this.statusListeners.forEach((listener) => listener());
		}
	}
}
