import { useQueryClient, type InfiniteData } from "@tanstack/react-query";
import type { Card, Page } from "@tenvotes/contract";
import { useState } from "react";

import { articleCalls, type FeedFilter } from "@/services/articles";

import { idOf, usePages, type Pages } from "./pages";

export type { FeedFilter };

/** Every list of article cards has its key under this one. */
export const cardListsKey = ["cards"];

export function useFeed(filter: FeedFilter): Pages<Card> {
  return usePages([...cardListsKey, "feed", filter], (cursor) => articleCalls.feed(filter, cursor), idOf);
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
