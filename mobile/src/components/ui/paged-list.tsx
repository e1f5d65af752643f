import { FlashList } from "@shopify/flash-list";
import { useCallback, useState, type ReactElement, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Pages } from "@/queries/pages";
import { sizes } from "@/theme/tokens";

import { Box, Column } from "./layout";
import { PullToRefresh } from "./pull-to-refresh";
import { ErrorState, FailureNotice, Loading, StaleNotice } from "./states";

/** New items belong at the top, in view; FlashList would by default keep them out of it. */
const SHOW_NEW_ITEMS = { disabled: true };

interface PagedListProps<Item> {
  pages: Pages<Item>;

  /** Keep it the same between renders, or every row draws again. */
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactNode;
  /** Follows the last item of the last page. */
  renderEnd?: (last: Item) => ReactNode;
  /** Refreshes what the header shows, at a pull. */
  onRefresh?: () => Promise<unknown>;
}

export function loadNextPage(query: Pages<unknown>["query"]): void {
  if (query.hasNextPage && !query.isFetchNextPageError) void query.fetchNextPage({ cancelRefetch: false });
}

export function NextPageState({ query }: { query: Pages<unknown>["query"] }): ReactNode {
  if (query.isFetchingNextPage) return <Loading />;
  return query.isFetchNextPageError && <FailureNotice error={query.error} onRetry={query.fetchNextPage} />;
}

/** A virtualised list with paging, pull to refresh, and its loading, empty and error states. */
export function PagedList<Item>({
  pages,
  renderRow,
  header,
  empty,
  renderEnd,
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const { query, items, keyOf, refresh } = pages;
  const last = items.at(-1);
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);

  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <Column paddingHorizontal="$gutter" paddingBottom={12} data-row={keyOf(item)}>
        {renderRow(item)}
      </Column>
    ),
    [renderRow, keyOf],
  );

  function pull(): void {
    setRefreshing(true);
    void Promise.all([refresh(), onRefresh?.()]).finally(() => setRefreshing(false));
  }

  return (
    <Box flex={1} minHeight={0}>
      {query.isRefetchError && <StaleNotice error={query.error} onRetry={query.refetch} />}
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        maintainVisibleContentPosition={SHOW_NEW_ITEMS}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={2}
        refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={pull} />}
        ListHeaderComponent={
          <Column paddingHorizontal="$gutter" paddingTop={header ? sizes.gutter : 0} paddingBottom={12} gap={12}>
            {header}
          </Column>
        }
        ListFooterComponent={
          <Column paddingHorizontal="$gutter" paddingBottom={bottom + 4}>
            {query.isPending && <Loading />}
            {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
            {query.data && items.length === 0 && empty}
            {last && !query.hasNextPage && renderEnd?.(last)}
            <NextPageState query={query} />
          </Column>
        }
      />
    </Box>
  );
}
