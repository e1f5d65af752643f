import type { Article } from "@tenvotes/contract";

import type { Span } from "@/editing/splices";
import type { VersionReason } from "@/storage/device-store-keys";
import { askForPersistentStorage } from "@/storage/persistent-storage";
import { randomId } from "@/utils/random-id";

import { Autosaved, liveTexts } from "./autosaved";
import { fingerprintOf, hasText, newDraft, sameText, textOf, textOfArticle, type Draft, type DraftText } from "./draft";
import type { StoredDraft } from "./draft-format";
import { DraftHistory } from "./draft-history";
import { DraftRecord } from "./draft-record";
import type { Version } from "./versions";

/** What another window did to this draft; `copied` once this window's text has gone on as a draft of its own. */
export type OtherWindowChange = "continued" | "removed" | "copied";

export function liveDraftsOf(ownerId: string): OpenDraft[] {
  return liveTexts().filter((text): text is OpenDraft => text instanceof OpenDraft && text.ownerId === ownerId);
}

/** A draft in the editor. */
export class OpenDraft extends Autosaved {
  draft: Draft;
  /** Kept apart from `draft`, so that moving it draws nothing anew. */
  caret: Span;
  otherWindow: OtherWindowChange | null = null;
  /** The published article, when it has changed since this edit began. */
  conflict: Article | null = null;

  private finishing = false;
  private record: DraftRecord;
  private readonly history: DraftHistory;
  /** The published text that the edit began from. */
  private original: DraftText | undefined;

  constructor(ownerId: string, stored?: StoredDraft) {
    super(ownerId);
    this.draft = stored?.draft ?? newDraft();
    this.caret = this.draft.caret;
    this.record = new DraftRecord(ownerId, this.draft.id, stored?.stamp);
    this.history = new DraftHistory(ownerId, this.draft.updatedAt);
    if (stored) this.status = { phase: "saved", at: this.draft.updatedAt };
  }

  /** An edit whose text comes with the first `syncWithArticle`. */
  static editing(ownerId: string, articleId: string): OpenDraft {
    const open = new OpenDraft(ownerId);
    open.draft = { ...open.draft, articleId };
    return open;
  }

  /** Published or deleted. */
  get finished(): boolean {
    return this.ended || this.finishing;
  }

  get storageKey(): string {
    return this.record.key;
  }

  type(fields: Partial<DraftText>): void {
    const typed = { ...textOf(this.draft), ...fields };
    if (sameText(typed, this.draft)) return;
    this.history.follow(this.draft, typed);
    this.setText(typed);
  }

  /** Changes what is stored with the text. */
  update(fields: Partial<Draft>): void {
    this.draft = { ...this.draft, ...fields };
    this.noteChange();
  }

  moveCaret(caret: Span): void {
    this.caret = caret;
  }

  /** Swaps the whole text. The present one becomes an earlier version. */
  replaceText(text: DraftText, reason: VersionReason = "replaced"): void {
    this.history.take(this.draft, reason);
    this.setText(text);
  }

  listVersions(): Promise<Version[]> {
    return this.enqueue(() => this.history.list(this.draft.id));
  }

  /** Takes note of the published article as it now stands. An untouched editor simply shows it. */
  syncWithArticle(article: Article): void {
    const { baseRevision, unanswered } = this.draft;
    if (article.revision < (baseRevision ?? 0)) return;
    const published = textOfArticle(article);
    if (this.status.phase === "empty" || this.draft.published) {
      this.draft = { ...this.draft, ...published, articleId: article.id, baseRevision: article.revision };
      this.original = published;
    } else if (article.revision === baseRevision) {
      this.original = published;
    } else if (sameText(published, this.draft) || unanswered.includes(fingerprintOf(article))) {
      this.rebase(article);
    } else {
      this.conflict = article;
    }
    this.notify();
  }

  /** Whichever text is not chosen stays among the earlier versions. */
  resolveConflict(choice: "draft" | "published"): void {
    if (!this.conflict) return;
    if (choice === "draft") this.history.take(textOfArticle(this.conflict), "published");
    else this.replaceText(textOfArticle(this.conflict), "conflict");
    this.rebase(this.conflict);
  }

  /** Makes the text an edit of the article that it was sent as, at the revision that the sending made. */
  attach(articleId: string, baseRevision: number): void {
    this.update({ articleId, baseRevision, unanswered: [] });
  }

  /** Makes the text a draft of a new article, whichever one it belonged to. */
  detach(): void {
    this.original = undefined;
    this.conflict = null;
    this.update({ articleId: null, baseRevision: null, publishKey: randomId(), unanswered: [], published: false });
  }

  /** To be called when the store says that another window wrote to this draft's key. */
  async checkOtherWindows(): Promise<void> {
    const state = await this.enqueue(() => this.record.readState());
    if (state === "overwritten") this.noteChange();
    else this.setOtherWindow(state === "ours" ? null : state);
  }

  setOtherWindow(otherWindow: OtherWindowChange | null): void {
    this.otherWindow = otherWindow;
    this.notify();
  }

  /** Ends a draft that is now this article. If the store fails, that is tried again like any save. */
  async finish({ id, revision }: Article): Promise<void> {
    this.finishing = true;
    this.update({ articleId: id, baseRevision: revision, unanswered: [], published: true });
    if (await this.save()) await this.end();
  }

  protected async write(): Promise<boolean> {
    const ours = (await this.record.readState()) === "ours";
    if (this.finishing) {
      // Another window may have put its own text there.
      if (ours) await this.retire();
      return false;
    }
    if (!ours) this.continueAsCopy();
    // Read before the versions are stored, so that no deletion is written ahead of the version that guards it.
    const draft = { ...this.draft, caret: this.caret };
    await this.history.storeWaiting(draft.id);
    this.history.requireConflictsStored();
    const untouched = !hasText(draft) || (this.original !== undefined && sameText(draft, this.original));
    if (untouched && !(await this.history.guardsText(draft.id))) {
      await this.record.remove();
      return false;
    }
    await this.record.write(draft);
    askForPersistentStorage();
    // On a full store, the deletion has only now made room for its version.
    await this.history.storeWaiting(draft.id);
    return true;
  }

  protected override writeDetails(): Promise<void> {
    return this.record.writeCaret(this.caret);
  }

  private setText(text: DraftText): void {
    this.update({ ...textOf(text), published: false, updatedAt: Date.now() });
  }

  /** A published draft is removed, unless the text that a conflict set aside would go with it. */
  private async retire(): Promise<void> {
    if (await this.history.keepOnlyConflicts(this.draft.id)) await this.record.write(this.draft);
    else await this.record.remove();
  }

  private rebase(article: Article): void {
    this.original = textOfArticle(article);
    this.conflict = null;
    this.attach(article.id, article.revision);
  }

  private continueAsCopy(): void {
    this.draft = { ...this.draft, id: randomId(), publishKey: randomId(), unanswered: [] };
    this.record = new DraftRecord(this.ownerId, this.draft.id);
    this.otherWindow = "copied";
  }
}
