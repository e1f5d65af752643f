import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { COMMENT_PAGE_SIZE, type Comment, type ThreadPage, type ThreadQuery } from "@tenvotes/contract";
import { useMemo } from "react";

import { commentCalls } from "@/services/comments";

import { invalidate } from "./actions";
import { slicePages } from "./page-edits";
import { idOf, uniqueItems } from "./pages";

type ThreadWindow = InfiniteData<ThreadPage, ThreadQuery>;

export const threadKeys = {
  all: ["thread"],
  of: (articleId: string) => ["thread", articleId],
  window: (articleId: string, around: string | undefined) => ["thread", articleId, around ?? null],
};

export interface ThreadPages {
  query: UseInfiniteQueryResult<ThreadWindow>;
  comments: Comment[];
  /** Fills the window around a just sent comment with what is known of the thread's end. Its neighbours follow. */
  storeSent: (comment: Comment) => void;
}

/** A window onto an article's comments. It opens at the start or around one comment, and grows both ways. */
export function useThreadPages(articleId: string, around: string | undefined): ThreadPages {
  const client = useQueryClient();
  const query = useInfiniteQuery<ThreadPage, Error, ThreadWindow, QueryKey, ThreadQuery>({
    queryKey: threadKeys.window(articleId, around),
    queryFn: ({ pageParam }) => commentCalls.thread(articleId, pageParam),
    initialPageParam: { around },
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
    getPreviousPageParam: ({ prevCursor }) => (prevCursor ? { cursor: prevCursor } : null),
  });
  const pages = query.data?.pages;
  const comments = useMemo(() => uniqueItems(pages, idOf), [pages]);

  function storeSent(comment: Comment): void {
    const known = query.hasNextPage ? [] : comments;
    client.setQueryData<ThreadWindow>(threadKeys.window(articleId, comment.id), {
      pages: [{ items: [...known, comment].slice(-COMMENT_PAGE_SIZE), nextCursor: null, prevCursor: null }],
      pageParams: [{ around: comment.id }],
    });
    invalidate(client, threadKeys.of(articleId));
  }

  return { query, comments, storeSent };
}

/** From every window onto the thread that is at hand, oldest first. */
export function cachedComments(client: QueryClient, articleId: string): Comment[] {
  const windows = client.getQueriesData<ThreadWindow>({ queryKey: threadKeys.of(articleId) });
  const pages = windows.flatMap(([, window]) => window?.pages ?? []);
  return uniqueItems(pages, idOf).sort((one, other) => (one.id < other.id ? -1 : 1));
}

/** Some pages of a window, from the one with the comment that it was opened around. A refetch starts there too. */
export function openingPages(window: ThreadWindow, queryKey: QueryKey, count: number): ThreadWindow | undefined {
  const around = queryKey[2] as string | null;
  if (around === null) return slicePages(window, 0, count);
  const start = window.pages.findIndex(({ items }) => items.some(({ id }) => id === around));
  if (start < 0) return undefined;
  const { pages, pageParams } = slicePages(window, start, start + count);
  return { pages, pageParams: [{ around }, ...pageParams.slice(1)] };
}
