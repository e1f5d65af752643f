import { useQueryClient, type InfiniteData, type QueryKey } from "@tanstack/react-query";
import type { Card, Page } from "@tenvotes/contract";
import { useState } from "react";

import { articleCalls, type FeedFilter } from "@/services/articles";

import { cardListsKey, updateCards } from "./articles";
import { idOf, usePages, type Pages, type PagesOptions } from "./pages";

export type { FeedFilter };

/** A list of article cards. What its pages tell of an article shows in the other lists too. */
export function useCardList<Item extends Card>(
  key: QueryKey,
  loadPage: (cursor?: string) => Promise<Page<Item>>,
  options?: PagesOptions,
): Pages<Item> {
  const client = useQueryClient();

  async function loadAndShare(cursor?: string): Promise<Page<Item>> {
    const page = await loadPage(cursor);
    updateCards(client, page.items);
    return page;
  }

  return usePages([...cardListsKey, ...key], loadAndShare, idOf, options);
}

function feedName(filter: FeedFilter): QueryKey {
  return ["feed", filter];
}

export function feedKey(filter: FeedFilter): QueryKey {
  return [...cardListsKey, ...feedName(filter)];
}

export function useFeed(filter: FeedFilter, hidden?: boolean): Pages<Card> {
  return useCardList(feedName(filter), (cursor) => articleCalls.feed(filter, cursor), { hidden });
}

/** What a list already knew of an article, to show while the rest loads. */
export function useListedCard(id: string): Card | undefined {
  const client = useQueryClient();
  const [card] = useState(() =>
    client
      .getQueriesData<InfiniteData<Page<Card>>>({ queryKey: cardListsKey })
      .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
      .find((listed) => listed.id === id),
  );
  return card;
}
