import type {
	InfiniteData,
	QueryClient,
	QueryKey,
	UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
	items: Item[];
	nextCursor: string | null;
}

export type PagedData<Item> = InfiniteData<Page<Item>>;
export type PagedQuery<Item> = UseInfiniteQueryResult<PagedData<Item>>;

/** Options for `useInfiniteQuery`; `pageParam` is the `cursor` query parameter. */
export const KEYSET_PAGINATION = {
	initialPageParam: undefined as string | undefined,
	getNextPageParam: <LastPage extends { nextCursor: string | null }>(
		lastPage: LastPage,
	): string | null => lastPage.nextCursor,
};

export function getItems<Item>(data: PagedData<Item> | undefined): Item[] {
	return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Maps or filters each page of every cached list whose key starts with `queryKey`. */
export function updateCachedItems<Item>(
	queryClient: QueryClient,
	queryKey: QueryKey,
	updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
	queryClient.setQueriesData<PagedData<Item>>(
		{ queryKey },
		(data) =>
			data && {
				...data,
				pages: data.pages.map((page, pageIndex) => ({
					...page,
					items: updateItems(page.items, pageIndex),
				})),
			},
	);
}
