import { QueryClient } from '@tanstack/react-query';
import { buildPage } from '../../test/factories/pagination';
import { getItems, KEYSET_PAGINATION, updateCachedItems } from './pagination';

function fetchAllPages(queryClient, queryKey) {
	return queryClient.fetchInfiniteQuery({
		...KEYSET_PAGINATION,
		queryKey,
		queryFn: ({ pageParam }) =>
			pageParam === 'after-2' ? buildPage([3, 4]) : buildPage([1, 2], 'after-2'),
		pages: 10,
	});
}

test('pagination follows nextCursor until it is null', async () => {
	const data = await fetchAllPages(new QueryClient(), ['numbers']);

	expect(getItems(data)).toEqual([1, 2, 3, 4]);
});

test('updateCachedItems changes every page of the lists under a key prefix', async () => {
	const queryClient = new QueryClient();
	await fetchAllPages(queryClient, ['numbers', 'recent']);
	await fetchAllPages(queryClient, ['unrelated']);

	updateCachedItems<number>(queryClient, ['numbers'], (items) =>
		items.filter((item) => item % 2 === 0),
	);

	expect(getItems(queryClient.getQueryData(['numbers', 'recent']))).toEqual([2, 4]);
	expect(getItems(queryClient.getQueryData(['unrelated']))).toEqual([1, 2, 3, 4]);
});
