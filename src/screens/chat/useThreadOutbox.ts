import { shallowEqual } from 'react-redux';
import type { OutboxEntry } from '../../storage/outbox';
import { useAppSelector } from '../../store/hooks';
import { selectOutboxEntries } from '../../store/outboxSlice';

/** The thread's outbox entries, oldest first. */
export function useThreadOutbox(threadId: string): OutboxEntry[] {
	return useAppSelector(
		(state) => selectOutboxEntries(state).filter((entry) => entry.threadId === threadId),
		shallowEqual,
	);
}
