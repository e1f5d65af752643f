import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { Page } from "@tenvotes/contract";
import { useFocusEffect } from "expo-router";
import { useCallback, useMemo } from "react";

/** A reader who is deeper than this keeps their place, rather than waiting for every page to load again. */
const MOST_PAGES_RELOADED = 3;

export interface Pages<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  items: Item[];
  keyOf: (item: Item) => string;
  /** Starts again from the first page, once that has come. */
  refresh: () => Promise<unknown>;
}

export interface PagesOptions {
  /** A hidden list is brought up to date when it is shown again. */
  hidden?: boolean;
  /** When the key changes, the items stay until the new ones come. */
  keepsPrevious?: boolean;
}

function isShort(list: InfiniteData<unknown> | undefined): boolean {
  return (list?.pages.length ?? 0) <= MOST_PAGES_RELOADED;
}

/** An item that moved between the loading of two pages is shown once. */
export function uniqueItems<Item>(pages: Page<Item>[] | undefined, keyOf: (item: Item) => string): Item[] {
  return [...new Map(pages?.flatMap((page) => page.items).map((item) => [keyOf(item), item])).values()];
}

export function idOf(item: { id: string }): string {
  return item.id;
}

export function usePages<Item>(
  queryKey: QueryKey,
  loadPage: (cursor?: string) => Promise<Page<Item>>,
  keyOf: (item: Item) => string,
  { hidden, keepsPrevious }: PagesOptions = {},
): Pages<Item> {
  const client = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam || undefined),
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    refetchOnWindowFocus: ({ state }) => isShort(state.data),
    refetchOnReconnect: ({ state }) => isShort(state.data),
  });

  const keyText = JSON.stringify(queryKey);
  useFocusEffect(
    useCallback(() => {
      const key: QueryKey = JSON.parse(keyText);
      if (hidden || !isShort(client.getQueryData(key))) return;
      void client.refetchQueries({ queryKey: key, exact: true, stale: true }, { cancelRefetch: false });
    }, [client, keyText, hidden]),
  );

  const pages = query.data?.pages;
  const items = useMemo(() => uniqueItems(pages, keyOf), [pages, keyOf]);

  async function refresh(): Promise<void> {
    try {
      const page = await loadPage();
      // A next page that is still on its way would bring the old ones back.
      await client.cancelQueries({ queryKey, exact: true });
      client.setQueryData(queryKey, { pages: [page], pageParams: [""] });
    } catch (error) {
      client
        .getQueryCache()
        .find({ queryKey })
        ?.setState({ status: "error", error: error as Error, fetchMeta: null });
    }
  }

  return { query, items, keyOf, refresh };
}
