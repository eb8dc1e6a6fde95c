import { Mutex } from 'async-mutex';
import { accountKeys } from '../api/account';
import { chatKeys } from '../api/chatKeys';
import { ApiError, type ErrorCode } from '../api/errors';
import type { AppRuntime } from '../runtime';
import type { Photo } from '../services/photos';
import type { Unsubscribe } from '../services/subscription';
import type { OutboxEntry } from '../storage/outbox';
import { selectNextWaitingEntry } from '../store/outboxSlice';
import { removeOutboxEntry, updateOutboxEntry } from '../store/outboxThunks';
import { getRetryDelayMs } from './backoff';
import { sendMessage } from './sendMessage';

const TRANSIENT_CODES: ErrorCode[] = ['rate_limited', 'service_unavailable', 'internal'];

/** Sends the waiting entries one at a time, oldest first, whenever the socket is connected. */
export function startOutboxSender(runtime: AppRuntime): Unsubscribe {
	const { realtime, store } = runtime;
	const mutex = new Mutex();
	let failureCount = 0;
	let retryTimer: ReturnType<typeof setTimeout> | undefined;

	function findSendableEntry(): OutboxEntry | undefined {
		return realtime.getStatus() === 'connected'
			? selectNextWaitingEntry(store.getState())
			: undefined;
	}

	async function sendWaitingEntries(): Promise<void> {
		clearTimeout(retryTimer);
		try {
			for (let entry = findSendableEntry(); entry; entry = findSendableEntry()) {
				await (entry.photo && !entry.photoPath
					? uploadEntryPhoto(runtime, entry.clientId, entry.photo)
					: sendEntry(runtime, entry));
				failureCount = 0;
			}
		} catch {
			// The entry stays at the head of the queue. If offline, `connection:ready` retries it.
			if (findSendableEntry()) {
				retryTimer = setTimeout(flushOutbox, getRetryDelayMs(failureCount++));
			}
		}
	}

	function flushOutbox(): void {
		// A flush that is running also picks up the entries added meanwhile, so one may wait at most.
		mutex.cancel();
		mutex.runExclusive(sendWaitingEntries).catch(() => undefined);
	}

	const subscriptions = [
		store.subscribe(flushOutbox),
		realtime.subscribeToEvent('connection:ready', flushOutbox),
	];
	return () => {
		clearTimeout(retryTimer);
		subscriptions.forEach((unsubscribe) => unsubscribe());
	};
}

/** Rejects if the same request can succeed later. */
async function sendEntry(
	{ queryClient, realtime, store }: AppRuntime,
	entry: OutboxEntry,
): Promise<void> {
	const { threadId, clientId, text, photoPath } = entry;
	const ack = await sendMessage(realtime, { threadId, clientId, text, photoUrl: photoPath });
	if ('id' in ack) {
		return store.dispatch(removeOutboxEntry(clientId));
	}
	if (TRANSIENT_CODES.includes(ack.error.code)) {
		throw new Error(`message:send was refused with ${ack.error.code}`);
	}
	await store.dispatch(updateOutboxEntry(clientId, { failure: ack.error.code }));
	// The refusal may be the first sign of a suspension, a block or the end of the friendship.
	void queryClient.invalidateQueries({ queryKey: accountKeys.me });
	void queryClient.invalidateQueries({ queryKey: chatKeys.all });
}

/** A failure on a working connection fails the entry: a deleted file must not block the outbox. */
async function uploadEntryPhoto(
	{ realtime, store, uploadPhoto }: AppRuntime,
	clientId: string,
	photo: Photo,
): Promise<void> {
	const changes = await uploadPhoto(photo).then(
		({ path }) => ({ photoPath: path }),
		(error: unknown) => {
			if (realtime.getStatus() !== 'connected') {
				throw error;
			}
			return { failure: (error instanceof ApiError && error.code) || ('upload_failed' as const) };
		},
	);
	await store.dispatch(updateOutboxEntry(clientId, changes));
}
