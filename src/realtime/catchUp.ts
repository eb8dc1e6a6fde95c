import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { accountKeys } from '../api/account';
import { askKeys } from '../api/asks';
import { chatKeys } from '../api/chatKeys';
import type { ApiClient } from '../api/client';
import { friendKeys } from '../api/friends';
import { syncHiddenMessages } from '../api/hiddenMessages';
import { inboxKeys } from '../api/inbox';
import { voteKeys } from '../api/votes';

/** The queries that another student's action can change. */
const LIVE_QUERY_KEYS = [
	accountKeys.me,
	accountKeys.badges,
	askKeys.all,
	chatKeys.all,
	friendKeys.all,
	inboxKeys.all,
	voteKeys.votingState,
];

/**
 * Refetches the queries on screen and marks the others stale. `invalidateQueries` alone would
 * reuse a first fetch that is in flight, whose response can predate the change.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
	await queryClient.cancelQueries({ queryKey });
	await queryClient.invalidateQueries({ queryKey });
}

/** Fetches everything that events would otherwise have kept current. */
export async function catchUp(api: ApiClient, queryClient: QueryClient): Promise<void> {
	await Promise.all([
		...LIVE_QUERY_KEYS.map((queryKey) => refreshQueries(queryClient, queryKey)),
		syncHiddenMessages(api, queryClient),
	]);
}
