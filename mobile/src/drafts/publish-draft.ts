import type { Article, NewArticle } from "@tenvotes/contract";

import { CallFailure, failedWith } from "@/api/call-failure";
import { articleCalls } from "@/services/articles";

import { fingerprintOf, sameText } from "./draft";
import { publishableArticleOf } from "./draft-checks";
import type { OpenDraft } from "./open-draft";

const FIRST_REVISION = 1;
const UNANSWERED_KEPT = 20;

/** Stores that the text is on its way before it leaves. A store that fails does not stop it: publishing saves the text too. */
async function send(open: OpenDraft, content: NewArticle): Promise<Article> {
  await open.save();
  const earlier = open.draft.unanswered;
  open.update({ unanswered: [...new Set([...earlier, fingerprintOf(content)])].slice(-UNANSWERED_KEPT) });
  await open.save();
  const { articleId, baseRevision, publishKey } = open.draft;
  try {
    if (articleId === null) return await articleCalls.publish(content, publishKey);
    return await articleCalls.edit(articleId, { ...content, revision: baseRevision ?? undefined });
  } catch (error) {
    // The server looks for a repeated key before the cooldown, so this refusal answers the earlier tries too.
    if (failedWith(error, "rate_limited")) open.update({ unanswered: [] });
    else if (error instanceof CallFailure && !error.outcomeUnknown) open.update({ unanswered: earlier });
    throw error;
  }
}

/** True when the refusal was only about an earlier try of this draft that arrived unanswered. */
async function catchUp(open: OpenDraft, error: unknown): Promise<boolean> {
  const { articleId, baseRevision } = open.draft;
  if (failedWith(error, "idempotency_mismatch") && error.details.existingId) {
    open.update({ articleId: error.details.existingId, baseRevision: FIRST_REVISION, unanswered: [] });
    return true;
  }
  if (failedWith(error, "edit_conflict") && articleId !== null)
    open.syncWithArticle(await articleCalls.read(articleId));
  return open.draft.baseRevision !== baseRevision;
}

/**
 * Ends in one article with the draft's latest text, however many earlier tries went unanswered,
 * and only then removes the draft.
 */
export async function publishDraft(open: OpenDraft): Promise<Article> {
  const release = open.hold();
  try {
    for (;;) {
      const content = publishableArticleOf(open.draft);
      const sent = open.draft;
      let article: Article;
      try {
        article = await send(open, content);
      } catch (error) {
        if (await catchUp(open, error)) continue;
        throw error;
      }
      if (sameText(sent, open.draft)) {
        await open.finish();
        return article;
      }
      // A keyboard can deliver its last word after the button was pressed.
      open.update({ articleId: article.id, baseRevision: article.revision, unanswered: [] });
    }
  } finally {
    void release();
  }
}
