import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItems, type PagedQuery } from '../api/pagination';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme';
import {
	FLOATING_ACTION_CLEARANCE,
	FloatingActionButton,
	type FloatingActionButtonProps,
} from './FloatingActionButton';
import { GroupedItem } from './GroupedItem';
import { NextPageStatus } from './NextPageStatus';
import { QueryFallback } from './QueryFallback';
import { SectionHeader } from './SectionHeader';

interface PagedListProps<Item> {
	query: PagedQuery<Item>;
	/** Cells are recycled: give the element a `key` if it holds state of its own. */
	renderItem(item: Item): ReactElement;
	getItemKey(item: Item): string;
	skeleton: ReactElement;
	empty: ReactElement | null;
	/** Replaces the full-size error, whose retry button a tall `header` would push out of view. */
	errorState?: ReactElement;
	/** `cards` spaces items apart; `grouped` joins the rows of a section into one card. */
	layout?: 'cards' | 'grouped';
	/** Consecutive items with the same title form a section. */
	getSectionTitle?(item: Item): string;
	/** Scrolls with the list and shows in every state. */
	header?: ReactNode;
	footer?: ReactNode;
	floatingAction?: FloatingActionButtonProps;
	/** Refreshes other queries on pull, along with `query`. */
	onRefresh?(): unknown;
	ref?: Ref<FlashListRef<Item>>;
}

export function PagedList<Item>({
	query,
	renderItem,
	getItemKey,
	skeleton,
	empty,
	errorState,
	layout = 'cards',
	getSectionTitle,
	header,
	footer,
	floatingAction,
	onRefresh,
	ref,
}: PagedListProps<Item>): ReactElement {
	const items = useMemo(() => getItems(query.data), [query.data]);
	const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));

	function loadNextPage(): void {
		// Fetching a page during a refetch would cancel the refetch and keep stale items.
		if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
			query.fetchNextPage();
		}
	}

	function renderCell({ item, index }: ListRenderItemInfo<Item>): ReactElement {
		const sectionTitle = getSectionTitle?.(item);
		const [isFirst, isLast] = [items[index - 1], items[index + 1]].map(
			(neighbor) => neighbor === undefined || getSectionTitle?.(neighbor) !== sectionTitle,
		);

		return (
			<>
				{isFirst && !!sectionTitle && (
					<View style={styles.block}>
						<SectionHeader title={sectionTitle} />
					</View>
				)}
				{layout === 'grouped' ? (
					<GroupedItem isFirst={!!isFirst} isLast={!!isLast}>
						{renderItem(item)}
					</GroupedItem>
				) : (
					<View style={styles.block}>{renderItem(item)}</View>
				)}
			</>
		);
	}

	return (
		<View style={styles.container}>
			<FlashList
				ref={ref}
				data={items}
				renderItem={renderCell}
				keyExtractor={getItemKey}
				ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
				ListEmptyComponent={
					query.data ? (
						empty
					) : (
						<QueryFallback query={query} skeleton={skeleton} errorState={errorState} />
					)
				}
				ListFooterComponent={
					<View style={[styles.footer, floatingAction && styles.floatingActionClearance]}>
						<NextPageStatus query={query} />
						{footer}
					</View>
				}
				refreshControl={refreshControl}
				onEndReached={loadNextPage}
				onEndReachedThreshold={1}
				// Anchoring would leave a newly prepended item above the viewport.
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[styles.content, items.length === 0 && styles.emptyContent]}
			/>
			{floatingAction && <FloatingActionButton {...floatingAction} />}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	content: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
	emptyContent: { flexGrow: 1 },
	block: { gap: spacing.md, paddingBottom: spacing.md },
	footer: { gap: spacing.md, paddingBottom: spacing.lg },
	floatingActionClearance: { paddingBottom: FLOATING_ACTION_CLEARANCE },
});
