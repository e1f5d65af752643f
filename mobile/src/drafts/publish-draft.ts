import type { Article, NewArticle } from "@tenvotes/contract";

import { CallFailure, failedWith } from "@/api/call-failure";
import { articleCalls } from "@/services/articles";

import { fingerprintOf, sameText } from "./draft";
import { publishableArticleOf } from "./draft-checks";
import type { OpenDraft } from "./open-draft";

/** A keyboard can deliver its last word after the button was pressed. A later change is more writing. */
const LAST_WORD_MS = 1000;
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

/** True when the refusal was only about an earlier try of this edit that arrived unanswered. */
async function catchUp(open: OpenDraft, error: unknown): Promise<boolean> {
  const { articleId, baseRevision } = open.draft;
  if (failedWith(error, "edit_conflict") && articleId !== null)
    open.syncWithArticle(await articleCalls.read(articleId));
  return open.draft.baseRevision !== baseRevision;
}

/**
 * Publishes the draft's text once, however many earlier tries went unanswered, and only then removes the draft.
 * If such a try made an article of another text, this fails with `idempotency_mismatch`: the writer has to choose.
 */
export async function publishDraft(open: OpenDraft): Promise<Article> {
  const release = open.hold();
  const pressedAt = Date.now();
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
        await open.finish(article);
        return article;
      }
      const wroteOn = open.draft.updatedAt - pressedAt > LAST_WORD_MS;
      // A new article's draft stays as after a lost answer, since the new text may be another story.
      if (!wroteOn || sent.articleId !== null) open.attach(article.id, article.revision);
      if (wroteOn) return article;
    }
  } finally {
    void release();
  }
}
