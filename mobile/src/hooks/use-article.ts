import { useQuery, type InfiniteData, type UseQueryResult } from "@tanstack/react-query";
import type { Article, Card, Page } from "@tenvotes/contract";

import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { articleCalls } from "@/services/articles";

function articleQuery(id: string): { queryKey: string[]; queryFn: () => Promise<Article> } {
  return { queryKey: queryKeys.article(id), queryFn: () => articleCalls.read(id) };
}

export function useArticle(id: string): UseQueryResult<Article> {
  return useQuery(articleQuery(id));
}

/** Lets the answer travel while the screen is being drawn. */
export function prefetchArticle(id: string): void {
  void queryClient.prefetchQuery(articleQuery(id));
}

/** What a list already knows of an article, to show while the rest loads. */
export function findListedCard(id: string): Card | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Card>>>({ queryKey: queryKeys.cardLists })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find((card) => card.id === id);
}
