import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from "@tanstack/react-query";
import type { Comment, ThreadPage, ThreadQuery } from "@tenvotes/contract";
import { useCallback, useMemo, useState } from "react";

import { refetchUnder } from "@/api/cache-edits";
import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { commentCalls } from "@/services/comments";

import { idOf, uniqueItems } from "./use-pages";

type Window = InfiniteData<ThreadPage, ThreadQuery>;

/** A place that the list should bring into view: a comment, or without one the start of the comments. */
export interface ThreadTarget {
  commentId?: string;
}

export interface Thread {
  query: UseInfiniteQueryResult<Window>;
  comments: Comment[];
  highlightedId: string | undefined;
  target: ThreadTarget | null;
  showStart: () => void;
  showEarlier: () => void;
  showSent: (comment: Comment) => void;
}

function withComment(window: Window, comment: Comment): Window {
  const last = window.pages.length - 1;
  return {
    ...window,
    pages: window.pages.map((page, index) => (index === last ? { ...page, items: [...page.items, comment] } : page)),
  };
}

/** A window onto an article's comments. It opens at the start or around one comment, and grows both ways. */
export function useThread(articleId: string, linkedId: string | undefined): Thread {
  const [around, setAround] = useState(linkedId);
  const [target, setTarget] = useState<ThreadTarget | null>(linkedId ? { commentId: linkedId } : null);

  const query = useInfiniteQuery<ThreadPage, Error, Window, ReturnType<typeof queryKeys.thread>, ThreadQuery>({
    queryKey: queryKeys.thread(articleId, around ?? null),
    queryFn: ({ pageParam }) => commentCalls.thread(articleId, pageParam),
    initialPageParam: { around },
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
    getPreviousPageParam: ({ prevCursor }) => (prevCursor ? { cursor: prevCursor } : null),
  });
  const pages = query.data?.pages;
  const comments = useMemo(() => uniqueItems(pages, idOf), [pages]);

  const showSent = useCallback(
    (comment: Comment) => {
      const key = queryKeys.thread(articleId, around ?? null);
      const window = queryClient.getQueryData<Window>(key);
      if (window?.pages.at(-1)?.nextCursor === null) {
        queryClient.setQueryData(key, withComment(window, comment));
      } else {
        // The end is not loaded, so the window moves there: first the comment alone, then its neighbours.
        const alone = { items: [comment], nextCursor: null, prevCursor: null };
        queryClient.setQueryData<Window>(queryKeys.thread(articleId, comment.id), {
          pages: [alone],
          pageParams: [{ around: comment.id }],
        });
        setAround(comment.id);
      }
      refetchUnder(queryKeys.threadsOf(articleId));
      setTarget({ commentId: comment.id });
    },
    [articleId, around],
  );

  function showEarlier(): void {
    const firstShown = comments[0]?.id;
    void query.fetchPreviousPage().then(({ isError }) => isError || setTarget({ commentId: firstShown }));
  }

  return { query, comments, highlightedId: linkedId, target, showStart: () => setTarget({}), showEarlier, showSent };
}
