import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry } from '../storage/outbox';
import { signedOut } from './sessionSlice';

const initialState: OutboxEntry[] = [];

/** Mirrors the `outbox` table, oldest entry first. */
export const outboxSlice = createSlice({
	name: 'outbox',
	initialState,
	reducers: {
		outboxLoaded: (_entries, action: PayloadAction<OutboxEntry[]>) => action.payload,
		entryAdded: (entries, action: PayloadAction<OutboxEntry>) => [...entries, action.payload],
		entryUpdated: (entries, { payload }: PayloadAction<OutboxEntry>) =>
			entries.map((entry) => (entry.clientId === payload.clientId ? payload : entry)),
		entryRemoved: (entries, action: PayloadAction<string>) =>
			entries.filter((entry) => entry.clientId !== action.payload),
	},
	extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
	selectors: {
		selectOutboxEntries: (entries) => entries,
		selectNextWaitingEntry: (entries) => entries.find((entry) => !entry.failure),
	},
});

export const { outboxLoaded, entryAdded, entryUpdated, entryRemoved } = outboxSlice.actions;
export const { selectOutboxEntries, selectNextWaitingEntry } = outboxSlice.selectors;
