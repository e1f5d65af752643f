import type { InfiniteData, QueryKey } from "@tanstack/react-query";
import type { Article, Card, Page } from "@tenvotes/contract";

import { queryClient } from "./query-client";
import { queryKeys } from "./query-keys";

/** Rewrites the items of every cached page of every list under a key. */
export function editItems<Item>(queryKey: QueryKey, edit: (items: Item[]) => Item[]): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (list) => list && { ...list, pages: list.pages.map((page) => ({ ...page, items: edit(page.items) })) },
  );
}

export function editItem<Item extends { id: string }>(
  queryKey: QueryKey,
  id: string,
  change: (item: Item) => Partial<Item>,
): void {
  editItems<Item>(queryKey, (items) => items.map((item) => (item.id === id ? { ...item, ...change(item) } : item)));
}

export function dropItem(queryKey: QueryKey, id: string): void {
  editItems<{ id: string }>(queryKey, (items) => items.filter((item) => item.id !== id));
}

export function editArticle(id: string, change: (article: Article) => Partial<Article>): void {
  queryClient.setQueryData<Article>(queryKeys.article(id), (article) => article && { ...article, ...change(article) });
}

/** Changes an article on its own screen and in every list. */
export function editCard(id: string, change: (card: Card) => Partial<Card>): void {
  editArticle(id, change);
  editItem(queryKeys.cardLists, id, change);
}

export function refetchUnder(...keys: QueryKey[]): void {
  for (const queryKey of keys) void queryClient.invalidateQueries({ queryKey });
}

/** Shows a just published or edited article everywhere. */
export function storeArticle(article: Article): void {
  queryClient.setQueryData(queryKeys.article(article.id), article);
  const { title, tags, editedAt } = article;
  editItem<Card>(queryKeys.cardLists, article.id, () => ({ title, tags, editedAt }));
  refetchUnder(queryKeys.cardLists, queryKeys.me);
}

export function forgetArticle(id: string): void {
  dropItem(queryKeys.cardLists, id);
  queryClient.removeQueries({ queryKey: queryKeys.article(id) });
  queryClient.removeQueries({ queryKey: queryKeys.threadsOf(id) });
}
