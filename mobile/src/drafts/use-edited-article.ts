import type { UseQueryResult } from "@tanstack/react-query";
import type { Article } from "@tenvotes/contract";
import { useEffect } from "react";

import { useArticle } from "@/queries/articles";

import type { OpenDraft } from "./open-draft";

/** Keeps an edit informed of the article that it edits. */
export function useEditedArticle(open: OpenDraft, articleId: string): UseQueryResult<Article> {
  const query = useArticle(articleId);
  const article = query.data;
  useEffect(() => {
    if (article?.author?.id === open.ownerId && article.id === open.draft.articleId) open.syncWithArticle(article);
  }, [open, article]);
  return query;
}
