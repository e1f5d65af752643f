import type { Comment } from "@tenvotes/contract";
import { useState } from "react";

import { useThreadPages, type ThreadPages } from "@/queries/threads";

/** A place that the list should bring into view: a comment, or without one the start of the comments. */
export interface ThreadTarget {
  commentId?: string;
}

export interface Thread extends Pick<ThreadPages, "query" | "comments"> {
  highlightedId: string | undefined;
  target: ThreadTarget | null;
  showStart: () => void;
  showEarlier: () => void;
  showSent: (comment: Comment) => void;
}

/** An article's comments, and the place in them that the reader asked for. */
export function useThread(articleId: string, linkedId: string | undefined): Thread {
  const [around, setAround] = useState(linkedId);
  const [target, setTarget] = useState<ThreadTarget | null>(linkedId ? { commentId: linkedId } : null);
  const { query, comments, storeSent } = useThreadPages(articleId, around);

  function showSent(comment: Comment): void {
    storeSent(comment);
    setAround(comment.id);
    setTarget({ commentId: comment.id });
  }

  function showEarlier(): void {
    const firstShown = comments[0]?.id;
    void query.fetchPreviousPage().then(({ isError }) => isError || setTarget({ commentId: firstShown }));
  }

  return { query, comments, highlightedId: linkedId, target, showStart: () => setTarget({}), showEarlier, showSent };
}
