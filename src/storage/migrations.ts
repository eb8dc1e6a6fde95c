/**
 * The SQLite schema. A database at version N has run the first N scripts, so a released script
 * never changes. A release that changes a response shape appends `DELETE FROM cached_queries;`.
 */
export const MIGRATIONS: readonly string[] = [
	`CREATE TABLE preferences (name TEXT PRIMARY KEY, value TEXT NOT NULL);
	CREATE TABLE account_flags (name TEXT PRIMARY KEY);
	CREATE TABLE cached_queries (
		query_key TEXT PRIMARY KEY,
		is_pinned INTEGER NOT NULL,
		updated_at INTEGER NOT NULL,
		data TEXT NOT NULL
	);
	CREATE INDEX cached_queries_by_priority ON cached_queries (is_pinned, updated_at);`,
	`CREATE TABLE outbox (
		id INTEGER PRIMARY KEY,
		client_id TEXT NOT NULL UNIQUE,
		entry TEXT NOT NULL
	);`,
	'CREATE TABLE announced_items (id TEXT PRIMARY KEY, channel TEXT NOT NULL);',
];
