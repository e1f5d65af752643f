import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { newCommentSchema, type Comment } from "@tenvotes/contract";

import { CallFailure, failedWith } from "@/api/call-failure";
import { fieldText } from "@/i18n/field-text";
import { commentCalls } from "@/services/comments";

import { invalidate, useAction, useWrite, type Action, type Write } from "./actions";
import { articleKeys, editCard } from "./articles";
import { afterSeconds, editMe, meKey } from "./me";
import { editItem } from "./page-edits";
import { threadKeys } from "./threads";

/** A text that is stored on the device with its idempotency key, so that a retry after a restart never posts twice. */
interface UnsentComment {
  text: string;
  beginSending(): Promise<string>;
  renewKey(): Promise<string>;
  clear(): Promise<void>;
}

const DELETED: Partial<Comment> = { status: "deleted_by_author", text: "", mentions: [] };

export function editComment(client: QueryClient, { id, articleId }: Comment, change: Partial<Comment>): void {
  editItem<Comment>(client, threadKeys.of(articleId), id, () => change);
}

async function sendComment(client: QueryClient, articleId: string, unsent: UnsentComment): Promise<Comment> {
  const checked = newCommentSchema.safeParse({ articleId, text: unsent.text });
  if (!checked.success) throw new CallFailure("invalid", fieldText(checked.error.issues[0]?.message) ?? "", 400);
  try {
    const comment = await commentCalls.send(checked.data, await unsent.beginSending());
    await unsent.clear();
    editCard(client, articleId, ({ commentCount }) => ({ commentCount: commentCount + 1 }));
    invalidate(client, meKey, articleKeys.one(articleId));
    return comment;
  } catch (error) {
    if (failedWith(error, "rate_limited"))
      editMe(client, { mayCommentAt: afterSeconds(error.details.retryAfterSeconds ?? 0) });
    // An earlier try did arrive, and what it made has since been edited here or deleted. This text is a new comment.
    if (failedWith(error, "idempotency_mismatch", "not_found")) {
      await unsent.renewKey();
      invalidate(client, threadKeys.of(articleId), articleKeys.one(articleId), meKey);
    }
    throw error;
  }
}

export function useSendComment(articleId: string, unsent: UnsentComment): Write<void, Comment> {
  return useWrite((client) => sendComment(client, articleId, unsent));
}

/** For a comment that the server no longer has. The reload tells who took it away, or that its article went. */
export function useShowCommentGone(): (comment: Comment) => void {
  const client = useQueryClient();
  return (comment) => {
    editComment(client, comment, DELETED);
    invalidate(client, threadKeys.of(comment.articleId), articleKeys.one(comment.articleId));
  };
}

export function useDeleteComment(): Action<Comment> {
  return useAction(async (client, comment) => {
    await commentCalls.delete(comment.id);
    editComment(client, comment, DELETED);
    editCard(client, comment.articleId, ({ commentCount }) => ({ commentCount: commentCount - 1 }));
  });
}
