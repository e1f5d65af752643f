import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from "@tanstack/react-query";
import type { Comment, ThreadPage, ThreadQuery } from "@tenvotes/contract";
import { useMemo, useState } from "react";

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

  /** The window moves to the comment, which shows at once after what is known of the end; its neighbours follow. */
  function showSent(comment: Comment): void {
    const known = query.hasNextPage ? [] : comments;
    queryClient.setQueryData<Window>(queryKeys.thread(articleId, comment.id), {
      pages: [{ items: [...known, comment], nextCursor: null, prevCursor: null }],
      pageParams: [{ around: comment.id }],
    });
    setAround(comment.id);
    setTarget({ commentId: comment.id });
    refetchUnder(queryKeys.threadsOf(articleId));
  }

  function showEarlier(): void {
    const firstShown = comments[0]?.id;
    void query.fetchPreviousPage().then(({ isError }) => isError || setTarget({ commentId: firstShown }));
  }

  return { query, comments, highlightedId: linkedId, target, showStart: () => setTarget({}), showEarlier, showSent };
}
