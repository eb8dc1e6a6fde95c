import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import type { Database } from '../services/database';
import type { Unsubscribe } from '../services/subscription';

/** Signed photo URLs in a cached response expire after the same 7 days. */
export const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60_000;
export const MAX_CACHED_QUERY_COUNT = 150;
const MAX_CACHED_PAGE_COUNT = 3;

declare module '@tanstack/react-query' {
	interface Register {
		queryMeta: {
			/** A `none` query is never written. A `pinned` query is the last to be evicted. */
			persistence?: 'none' | 'pinned';
			/** Returns the part of the query's data that is written. */
			truncateData?: (data: unknown) => unknown;
		};
	}
}

interface CachedQueryRow {
	query_key: string;
	updated_at: number;
	data: string;
}

/** Loads the stored queries as stale, so that a screen shows them at once and then refetches. */
export async function restoreQueryCache(
	database: Database,
	queryClient: QueryClient,
): Promise<void> {
	await database.runStatement('DELETE FROM cached_queries WHERE updated_at < ?', [
		Date.now() - MAX_CACHE_AGE_MS,
	]);
	const rows = await database.selectRows<CachedQueryRow>(
		'SELECT query_key, updated_at, data FROM cached_queries',
	);
	for (const row of rows) {
		queryClient.setQueryData(JSON.parse(row.query_key), JSON.parse(row.data), {
			updatedAt: row.updated_at,
		});
	}
	await queryClient.invalidateQueries({ refetchType: 'none' });
}

/**
 * Mirrors each query that `shouldPersist` accepts to its own row. React Query's persisters do not
 * fit: one rewrites the whole cache on every change, and the other misses `setQueryData`.
 */
export function persistQueryCache(
	database: Database,
	queryClient: QueryClient,
	shouldPersist: (query: Query) => boolean,
): Unsubscribe {
	return queryClient.getQueryCache().subscribe((event) => {
		const query: Query = event.query;
		if (!shouldPersist(query) || query.meta?.persistence === 'none') {
			return;
		}
		const action = event.type === 'updated' ? event.action : undefined;
		const isDataCleared = action?.type === 'setState' && query.state.data === undefined;

		if (action?.type === 'success') {
			saveQuery(database, query).catch(reportWriteFailure);
		} else if (event.type === 'removed' || isDataCleared) {
			deleteQuery(database, query).catch(reportWriteFailure);
		}
	});
}

async function saveQuery(database: Database, { queryHash, meta, state }: Query): Promise<void> {
	const truncateData = meta?.truncateData ?? keepFirstPages;
	const data = truncateData(state.data);
	// `queryHash` is the query key as JSON with sorted properties.
	await database.runStatement(
		'REPLACE INTO cached_queries (query_key, is_pinned, updated_at, data) VALUES (?, ?, ?, ?)',
		[queryHash, meta?.persistence === 'pinned' ? 1 : 0, state.dataUpdatedAt, JSON.stringify(data)],
	);
	await database.runStatement(
		`DELETE FROM cached_queries WHERE rowid IN (
			SELECT rowid FROM cached_queries
			ORDER BY is_pinned DESC, updated_at DESC, rowid DESC LIMIT -1 OFFSET ?
		)`,
		[MAX_CACHED_QUERY_COUNT],
	);
}

async function deleteQuery(database: Database, { queryHash }: Query): Promise<void> {
	await database.runStatement('DELETE FROM cached_queries WHERE query_key = ?', [queryHash]);
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
	return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function keepFirstPages(data: unknown): unknown {
	if (!isInfiniteData(data)) {
		return data;
	}
	return {
		pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
		pageParams: data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
	};
}

/** The server still has the data, so a full disk must not interrupt the user. */
function reportWriteFailure(error: unknown): void {
	console.warn('Cannot write to cached_queries', error);
}
