import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryFunction,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { Article, Card } from "@tenvotes/contract";

import { failedWith } from "@/api/call-failure";
import { articleCalls } from "@/services/articles";

import { editData, invalidate, toastError, useWrite, type Write } from "./actions";
import { meKey } from "./me";
import { editItems, dropItem, editItem } from "./page-edits";
import { threadKeys } from "./threads";

export const articleKeys = {
  all: ["article"],
  one: (id: string) => ["article", id],
};

/** Every list of article cards has its key under this one. */
export const cardListsKey = ["cards"];

/** Shows what the server has just said of some articles wherever else they are. */
export function updateCards(client: QueryClient, cards: Card[]): void {
  const changes = new Map<string, Partial<Card>>();
  for (const { id, title, excerpt, minutes, tags, author, editedAt, plus, minus, commentCount } of cards) {
    changes.set(id, { title, excerpt, minutes, tags, author, editedAt, plus, minus, commentCount });
    // Only the figures: a new title must not stand above an old text.
    editArticle(client, id, () => ({ plus, minus, commentCount }));
  }
  editItems<Card>(client, cardListsKey, (items) =>
    items.map((card) => (changes.has(card.id) ? { ...card, ...changes.get(card.id) } : card)),
  );
}

async function readArticle(client: QueryClient, id: string): Promise<Article> {
  try {
    const article = await articleCalls.read(id);
    updateCards(client, [article]);
    return article;
  } catch (error) {
    if (failedWith(error, "not_found")) dropItem(client, cardListsKey, id);
    throw error;
  }
}

export function articleQuery(id: string): { queryKey: QueryKey; queryFn: QueryFunction<Article> } {
  return { queryKey: articleKeys.one(id), queryFn: ({ client }) => readArticle(client, id) };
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
  editData<Article>(client, articleKeys.one(id), (article) => ({ ...article, ...change(article) }));
}

/** Changes an article on its own screen and in every list. */
export function editCard(client: QueryClient, id: string, change: (card: Card) => Partial<Card>): void {
  editArticle(client, id, change);
  editItem(client, cardListsKey, id, change);
}

/** Shows a just published or edited article everywhere. */
export function storeArticle(client: QueryClient, article: Article): void {
  client.setQueryData(articleKeys.one(article.id), article);
  updateCards(client, [article]);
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
