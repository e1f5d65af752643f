import type { QueryClient } from "@tanstack/react-query";
import type { Article } from "@tenvotes/contract";

import { CallFailure, failedWith } from "@/api/call-failure";
import { articleCalls } from "@/services/articles";
import { peopleCalls } from "@/services/people";

import { toastError, useWrite, type Write } from "./actions";
import { editArticle } from "./articles";

async function firstUnreadOf(authorId: string | undefined, cursor?: string): Promise<string | null> {
  const { items, nextCursor } = await peopleCalls.followed(cursor);
  const followed = items.find(({ author }) => author.id === authorId);
  return followed || !nextCursor ? (followed?.firstUnreadId ?? null) : firstUnreadOf(authorId, nextCursor);
}

async function findNextUnread(client: QueryClient, article: Article): Promise<string | null> {
  try {
    const { nextUnreadId } = await articleCalls.read(article.id);
    editArticle(client, article.id, () => ({ nextUnreadId }));
    return nextUnreadId;
  } catch (error) {
    if (failedWith(error, "not_found")) return firstUnreadOf(article.author?.id);
    // Without a connection, the one that was next may still be readable from its stored copy.
    if (error instanceof CallFailure && error.outcomeUnknown) return article.nextUnreadId;
    throw error;
  }
}

/** Asks at the press, because the article that was next when this one was opened may be gone by its end. */
export function useFindNextUnread(): Write<Article, string | null> {
  return useWrite(findNextUnread, toastError);
}
