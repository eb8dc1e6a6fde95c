import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { QueryFallback } from './QueryFallback';

interface QueryViewProps<Data> {
	query: UseQueryResult<Data, unknown>;
	skeleton: ReactElement;
	children(data: Data): ReactNode;
}

/** Renders a query's data. Cached data stays visible when a refetch fails or the device is offline. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
	return query.data === undefined ? (
		<QueryFallback query={query} skeleton={skeleton} />
	) : (
		children(query.data)
	);
}
