import type { Article } from "@tenvotes/contract";
import { useEffect } from "react";

import { refetchUnder } from "@/api/cache-edits";
import { queryKeys } from "@/api/query-keys";
import { articleCalls } from "@/services/articles";

/** Moves the reader's marker for a followed author. Offline it stays, and the article is still unread later. */
export function useMarkRead(article: Article | undefined): void {
  const id = article?.following ? article.id : undefined;
  useEffect(() => {
    if (!id) return;
    articleCalls.markRead(id).then(
      () => refetchUnder(queryKeys.home),
      () => undefined,
    );
  }, [id]);
}
