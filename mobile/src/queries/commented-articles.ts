import { focusManager, skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { Article, Comment, CommentedArticle } from "@tenvotes/contract";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";

import { CallFailure } from "@/api/call-failure";
import { seenComments } from "@/mentions/seen-comments";
import { commentCalls } from "@/services/comments";
import { useSession } from "@/storage/session-store";

import { invalidate, useAction } from "./actions";
import { usePages, type Pages } from "./pages";
import { cachedComments } from "./threads";

export const commentedArticlesKey = ["commented-articles"];

/** The last comment seen under each of one's articles, which the server may not have heard of yet. */
const lastSeenKey = ["last-seen-comments"];
type LastSeen = Record<string, string | undefined>;

const RELOAD_MS = 15_000;

function articleIdOf({ articleId }: CommentedArticle): string {
  return articleId;
}

/** The row as the server will give it. `others` are the visible comments by others that are at hand, oldest first. */
function afterSeeing(row: CommentedArticle, lastSeenId: string, others: Comment[]): CommentedArticle {
  const seen = others.filter(({ id }) => id >= row.firstNewId && id <= lastSeenId);
  const next = others.find(({ id }) => id > lastSeenId);
  return { ...row, newCount: row.newCount - seen.length, firstNewId: next?.id ?? row.firstNewId };
}

/** One's own articles with unseen comments. They are reloaded now and then while the screen is in front. */
export function useCommentedArticles(): Pages<CommentedArticle> {
  const client = useQueryClient();
  const userId = useSession()?.userId;
  const pages = usePages(commentedArticlesKey, commentCalls.commentedArticles, articleIdOf);
  const lastSeen = useQuery<LastSeen>({ queryKey: lastSeenKey, queryFn: skipToken }).data;

  const { refetch } = pages.query;
  useFocusEffect(
    useCallback(() => {
      const reloading = setInterval(() => focusManager.isFocused() && refetch({ cancelRefetch: false }), RELOAD_MS);
      return () => clearInterval(reloading);
    }, [refetch]),
  );

  const rows = pages.items.map((row) => {
    const lastSeenId = lastSeen?.[row.articleId];
    if (!lastSeenId || lastSeenId < row.firstNewId) return row;
    const comments = cachedComments(client, row.articleId);
    const others = comments.filter(({ status, author }) => status === "visible" && author?.id !== userId);
    return afterSeeing(row, lastSeenId, others);
  });
  return { ...pages, items: rows.filter(({ newCount }) => newCount > 0) };
}

/** Reports the comments that are seen under an article, if it is one's own. */
export function useMarkCommentsSeen(article: Article | undefined): void {
  const client = useQueryClient();
  const session = useSession();
  const ownId = session && article?.author?.id === session.userId ? article.id : undefined;
  const { mutate } = useMutation({
    mutationFn: useAction(async (own, { articleId, id }: Comment) => {
      await commentCalls.markSeen(articleId, id);
      invalidate(own, commentedArticlesKey);
    }),
    // What was seen offline is reported when the server answers again.
    retry: (_failures, error) => error instanceof CallFailure && error.outcomeUnknown,
  });

  useEffect(
    () =>
      seenComments.subscribe(() => {
        const last = seenComments.get().at(-1);
        const lastSeen = client.getQueryData<LastSeen>(lastSeenKey);
        if (!ownId || last?.articleId !== ownId || last.id <= (lastSeen?.[ownId] ?? "")) return;
        client.setQueryData<LastSeen>(lastSeenKey, { ...lastSeen, [ownId]: last.id });
        mutate(last);
      }),
    [client, mutate, ownId],
  );
}
