import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { newCommentSchema, type Comment } from "@tenvotes/contract";

import { refetchUnder, editCard } from "@/api/cache-edits";
import { CallFailure, failedWith } from "@/api/call-failure";
import { queryKeys } from "@/api/query-keys";
import type { KeptTextControls } from "@/drafts/use-kept-text";
import { commentCalls } from "@/services/comments";
import { fieldText } from "@/utils/field-text";

import { afterSeconds, editMe } from "./use-me";

/** Sends the kept text under its stored key, so that a retry, even after a restart, never posts twice. */
export function useSendComment(
  articleId: string,
  kept: KeptTextControls,
  onSent: (comment: Comment) => void,
): UseMutationResult<void, Error, void> {
  async function send(): Promise<void> {
    const checked = newCommentSchema.safeParse({ articleId, text: kept.text });
    if (!checked.success) throw new CallFailure("invalid", fieldText(checked.error.issues[0]?.message) ?? "", 400);
    const comment = await commentCalls.send(checked.data, await kept.beginSending());
    await kept.clear();
    onSent(comment);
    editCard(articleId, ({ commentCount }) => ({ commentCount: commentCount + 1 }));
    refetchUnder(queryKeys.me, queryKeys.article(articleId));
  }

  async function heedRefusal(error: Error): Promise<void> {
    if (failedWith(error, "rate_limited")) editMe({ mayCommentAt: afterSeconds(error.details.retryAfterSeconds ?? 0) });
    // An earlier try did arrive, and what it made has since been edited here or deleted. This text is a new comment.
    if (failedWith(error, "idempotency_mismatch", "not_found")) {
      await kept.renewKey();
      refetchUnder(queryKeys.threadsOf(articleId), queryKeys.article(articleId), queryKeys.me);
    }
  }

  return useMutation({ mutationFn: send, onError: heedRefusal });
}
