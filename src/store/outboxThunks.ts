import type { Photo } from '../services/photos';
import {
	deleteOutboxRow,
	insertOutboxRow,
	type OutboxEntry,
	updateOutboxRow,
} from '../storage/outbox';
import type { AppThunk } from '.';
import { entryAdded, entryRemoved, entryUpdated, selectOutboxEntries } from './outboxSlice';

// Each thunk writes the table first, so that whatever the screen shows survives a restart.

export type MessageContent = { text: string } | { photo: Photo };

export function enqueueMessage(threadId: string, content: MessageContent): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { services }) => {
		const clientId = services.uuid.createUuid();
		const entry = { clientId, threadId, createdAt: new Date().toISOString(), ...content };
		await insertOutboxRow(services.database, entry);
		dispatch(entryAdded(entry));
	};
}

/** Does nothing if the entry was discarded meanwhile. */
export function updateOutboxEntry(
	clientId: string,
	changes: Pick<OutboxEntry, 'photoPath' | 'failure'>,
): AppThunk<Promise<void>> {
	return async (dispatch, getState, { services }) => {
		const entry = selectOutboxEntries(getState()).find(
			(candidate) => candidate.clientId === clientId,
		);
		if (entry) {
			const updatedEntry = { ...entry, ...changes };
			await updateOutboxRow(services.database, updatedEntry);
			dispatch(entryUpdated(updatedEntry));
		}
	};
}

/** A photo is uploaded again, because the server deletes an unattached upload after a day. */
export function retryOutboxEntry(clientId: string): AppThunk<Promise<void>> {
	return updateOutboxEntry(clientId, { failure: undefined, photoPath: undefined });
}

export function removeOutboxEntry(clientId: string): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { services }) => {
		await deleteOutboxRow(services.database, clientId);
		dispatch(entryRemoved(clientId));
	};
}
