import { useQuery, useQueryClient, type QueryClient, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import type { Article, Card } from "@tenvotes/contract";

import { articleCalls } from "@/services/articles";

import { invalidate, toastError, useWrite, type Write } from "./actions";
import { cardListsKey } from "./feeds";
import { meKey } from "./me";
import { dropItem, editItem } from "./page-edits";
import { threadKeys } from "./threads";

export const articleKeys = {
  all: ["article"],
  one: (id: string) => ["article", id],
};

function articleQuery(id: string): { queryKey: QueryKey; queryFn: () => Promise<Article> } {
  return { queryKey: articleKeys.one(id), queryFn: () => articleCalls.read(id) };
}

export function useArticle(id: string): UseQueryResult<Article> {
  return useQuery(articleQuery(id));
}

/** The article if it is at hand. Never fetches. */
export function useCachedArticle(id: string | null): Article | undefined {
  return useQueryClient().getQueryData(articleKeys.one(id ?? ""));
}

/** Lets the answer travel while the screen is being drawn. */
export function usePrefetchArticle(): (id: string) => void {
  const client = useQueryClient();
  return (id) => void client.prefetchQuery(articleQuery(id));
}

export function editArticle(client: QueryClient, id: string, change: (article: Article) => Partial<Article>): void {
  client.setQueryData<Article>(articleKeys.one(id), (article) => article && { ...article, ...change(article) });
}

/** Changes an article on its own screen and in every list. */
export function editCard(client: QueryClient, id: string, change: (card: Card) => Partial<Card>): void {
  editArticle(client, id, change);
  editItem(client, cardListsKey, id, change);
}

/** Shows a just published or edited article everywhere. */
export function storeArticle(client: QueryClient, article: Article): void {
  client.setQueryData(articleKeys.one(article.id), article);
  const { title, tags, editedAt } = article;
  editItem<Card>(client, cardListsKey, article.id, () => ({ title, tags, editedAt }));
  invalidate(client, cardListsKey, meKey);
}

async function deleteArticle(client: QueryClient, id: string): Promise<void> {
  await articleCalls.delete(id);
  dropItem(client, cardListsKey, id);
  // A reset, unlike a removal, also drops the stored copy.
  for (const queryKey of [articleKeys.one(id), threadKeys.of(id)]) void client.resetQueries({ queryKey });
}

export function useDeleteArticle(): Write<string> {
  return useWrite(deleteArticle, toastError);
}
