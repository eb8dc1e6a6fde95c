import { useInfiniteQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';
import { buildPage } from '../../test/factories/pagination';
import { neverRespond } from '../../test/fakeApi';
import { renderInApp } from '../../test/renderApp';
import { KEYSET_PAGINATION } from '../api/pagination';
import { PagedList } from './PagedList';
import { SkeletonRows } from './Skeleton';

function NameList({ fetchPage }) {
	const query = useInfiniteQuery({
		queryKey: ['names'],
		queryFn: ({ pageParam }) => fetchPage(pageParam),
		...KEYSET_PAGINATION,
	});
	return (
		<PagedList
			query={query}
			layout="grouped"
			renderItem={(name) => <Text>{name}</Text>}
			getItemKey={(name) => name}
			getSectionTitle={(name) => name[0]}
			skeleton={<SkeletonRows />}
			empty={<Text>No names</Text>}
		/>
	);
}

/** Each page request resolves to the next of `results`, or rejects if that is an error. */
function renderList(...results) {
	async function fetchPage() {
		const result = results.shift() ?? neverRespond();
		if (result instanceof Error) {
			throw result;
		}
		return result;
	}
	return renderInApp(<NameList fetchPage={fetchPage} />);
}

test('shows the skeleton while the first page loads', async () => {
	await renderList();

	expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state for a first page without items', async () => {
	await renderList(buildPage([]));

	expect(await screen.findByText('No names')).toBeOnTheScreen();
});

test('shows one heading per section', async () => {
	await renderList(buildPage(['Mina', 'Minseo', 'Yuna']));

	expect(await screen.findAllByRole('heading')).toHaveLength(2);
});

test('retries a failed first page', async () => {
	const { user } = await renderList(new Error('failed'), buildPage(['Mina']));

	await user.press(await screen.findByRole('button', { name: 'Try again' }));

	expect(await screen.findByText('Mina')).toBeOnTheScreen();
});

test('appends a failed next page after a retry', async () => {
	const { user } = await renderList(
		buildPage(['Mina'], 'cursor'),
		new Error('failed'),
		buildPage(['Yuna']),
	);

	await user.press(await screen.findByRole('button', { name: 'Try again' }));

	expect(await screen.findByText('Yuna')).toBeOnTheScreen();
	expect(screen.getByText('Mina')).toBeOnTheScreen();
});

test('reloads on pull', async () => {
	await renderList(buildPage(['Mina']), buildPage(['Yuna']));
	await screen.findByText('Mina');

	fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

	expect(await screen.findByText('Yuna')).toBeOnTheScreen();
});

test('shows the offline state when nothing is cached', async () => {
	const { setOnline } = await renderList();

	await setOnline(false);

	expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

test('keeps loaded items when the device goes offline', async () => {
	const { setOnline } = await renderList(buildPage(['Mina']));
	await screen.findByText('Mina');

	await setOnline(false);

	expect(screen.getByText('Mina')).toBeOnTheScreen();
});
