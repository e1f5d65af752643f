import type { Comment } from "@tenvotes/contract";
import { useState } from "react";

import { failedWith } from "@/api/call-failure";
import { useThreadPages, type ThreadPages } from "@/queries/threads";

/** Where the list was asked to be. Each request is a new object. */
export type ThreadTarget = { reason: "link" | "sent"; commentId: string } | { reason: "start" | "brokenLink" };

export interface Thread extends Pick<ThreadPages, "query" | "comments"> {
  /** The comment that a link led to. */
  linkedId: string | undefined;
  target: ThreadTarget | null;
  showStart: () => void;
  showSent: (comment: Comment) => void;
}

interface Opening {
  around?: string;
  target: ThreadTarget | null;
}

function openingAt(commentId: string, reason: "link" | "sent"): Opening {
  return { around: commentId, target: { reason, commentId } };
}

/** An article's comments, and the place in them that the reader asked for. */
export function useThread(articleId: string, linkedId: string | undefined): Thread {
  const [followedId, setFollowedId] = useState(linkedId);
  const [{ around, target }, open] = useState(linkedId ? openingAt(linkedId, "link") : { target: null });
  const { query, comments, storeSent } = useThreadPages(articleId, around);

  if (linkedId && linkedId !== followedId) {
    // Another link to this article, while it is open.
    setFollowedId(linkedId);
    open(openingAt(linkedId, "link"));
  } else if (around && query.isLoadingError && failedWith(query.error, "not_found", "invalid")) {
    open({ target: { reason: "brokenLink" } });
  }

  function showStart(): void {
    const hasStart = query.isSuccess && !query.isFetching && !query.hasPreviousPage;
    open({ around: hasStart ? around : undefined, target: { reason: "start" } });
  }

  function showSent(comment: Comment): void {
    storeSent(comment);
    open(openingAt(comment.id, "sent"));
  }

  return { query, comments, linkedId: followedId, target, showStart, showSent };
}
