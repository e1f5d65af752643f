import * as fc from "fast-check";

import { failedWith } from "@/api/call-failure";
import { insertPicture, removePicture } from "@/editing/picture-marks";

import { withPictureAddresses } from "./draft";
import type { OpenDraft } from "./open-draft";
import { ArticleServer } from "./testing/article-server";
import { Device } from "./testing/device";

const STEPS = [
  ...["type", "type", "type", "wipe", "picture", "restoreVersion", "publish", "publish", "publishUnanswered"],
  ...["edit", "edit", "editElsewhere", "editElsewhere", "switch", "delete", "restore", "kill"],
] as const;

function wordsIn(text: string) {
  return text.match(/word-of-twenty-letters-\d+;/g) ?? [];
}

/** Each word is written once, and must stay within reach unless its writer wiped it and then published without it. */
class Writer {
  readonly device = new Device();
  readonly server = new ArticleServer();
  readonly owed = new Set<string>();
  conflicts = 0;

  private open: OpenDraft = this.device.write();
  private readonly wiped = new Map<string, string[]>();
  private readonly fromConflicts = new Set<string>();
  private words = 0;

  async take(step: (typeof STEPS)[number], choice: number) {
    await this[step](choice);
    if (this.open.finished) this.open = this.device.write();
    const { conflict, draft } = this.open;
    if (conflict) {
      this.conflicts++;
      for (const word of wordsIn(choice % 2 ? conflict.body : draft.body)) this.fromConflicts.add(word);
      this.open.resolveConflict(choice % 2 ? "draft" : "published");
    }
    await this.device.pass(1000);
    if (this.open.status.phase === "saved") for (const word of wordsIn(this.open.draft.body)) this.owed.add(word);
  }

  /** Whatever Drafts, Recently deleted, Earlier versions and the articles show after a kill. */
  async reachableWords() {
    this.device.restart();
    const { app } = this.device;
    for (const deleted of await app.readDeletedDrafts("anna")) await app.restoreDraft(deleted);
    const texts = this.server.articles.map(({ body }) => body);
    for (const { id, body } of (await app.readSavedDrafts("anna")).drafts) {
      texts.push(body, ...(await (await app.reopenDraft("anna", id))!.listVersions()).map(({ text }) => text.body));
    }
    return texts.flatMap(wordsIn);
  }

  private newWord() {
    return `word-of-twenty-letters-${this.words++};`;
  }

  private noteWiped() {
    const { id, body } = this.open.draft;
    this.wiped.set(id, [...(this.wiped.get(id) ?? []), ...wordsIn(body)]);
  }

  private type() {
    this.open.type({ title: "Tea", body: this.open.draft.body + this.newWord() });
  }

  private wipe() {
    this.noteWiped();
    this.open.type({ body: "" });
  }

  private picture(choice: number) {
    const text = this.open.draft.body;
    const marked = insertPicture({ text, selection: { start: 0, end: text.indexOf(";") + 1 } }, "abcd1234");
    this.open.type({ body: marked.text });
    const uploads = [{ id: "abcd1234", name: "", picture: { displayUrl: "/media/a.png" } }];
    this.open.type({
      body: (choice % 2 ? removePicture(marked, "abcd1234") : withPictureAddresses(marked, uploads)).text,
    });
  }

  private async restoreVersion(choice: number) {
    const versions = await this.open.listVersions();
    if (versions.length === 0) return;
    this.noteWiped();
    this.open.replaceText(versions[choice % versions.length].text);
  }

  private async publish(choice: number) {
    const { open } = this;
    try {
      const { body } = await this.device.app.publishDraft(open);
      for (const word of this.wiped.get(open.draft.id) ?? []) {
        if (!body.includes(word) && !this.fromConflicts.has(word)) this.owed.delete(word);
      }
    } catch (error) {
      if (!failedWith(error, "idempotency_mismatch")) return;
      if (choice % 2) open.attach(error.details.existingId, 1);
      else open.detach();
      await this.publish(choice);
    }
  }

  private async publishUnanswered(choice: number) {
    this.server.line = "losesAnswer";
    await this.publish(choice);
    this.server.line = "clear";
  }

  private articleAt(choice: number) {
    const { articles } = this.server;
    return articles.find(({ id }) => id === this.open.draft.articleId) ?? articles[choice % articles.length];
  }

  private async edit(choice: number) {
    const article = this.articleAt(choice);
    if (!article) return;
    const { app } = this.device;
    this.open = (await app.reopenEditOf("anna", article.id)) ?? app.OpenDraft.editing("anna", article.id);
    this.open.hold();
    this.open.syncWithArticle(article);
  }

  private editElsewhere(choice: number) {
    const article = this.articleAt(choice);
    if (!article) return;
    const word = this.newWord();
    this.server.edit(article.id, { body: article.body + word });
    this.owed.add(word);
  }

  private async switch(choice: number) {
    const draft = (await this.device.app.readSavedDrafts("anna")).drafts[choice % 3];
    this.open = draft ? await this.device.reopen(draft.id) : this.device.write();
  }

  private async delete() {
    await this.device.app.deleteDraft("anna", this.open.draft.id);
  }

  private async restore(choice: number) {
    const deleted = (await this.device.app.readDeletedDrafts("anna"))[choice % 2];
    if (deleted) await this.device.app.restoreDraft(deleted);
  }

  private async kill(choice: number) {
    this.device.restart();
    await this.switch(choice);
  }
}

test("no sequence of wiping, pictures, conflicts, publishing, deleting and restoring puts a saved word out of reach", async () => {
  let conflicts = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...STEPS), fc.nat(5)), { minLength: 20, maxLength: 50, size: "max" }),
      async (steps) => {
        const writer = new Writer();
        for (const [step, choice] of steps) await writer.take(step, choice);
        const reachable = await writer.reachableWords();
        expect([...writer.owed].filter((word) => !reachable.includes(word))).toEqual([]);
        conflicts += writer.conflicts;
      },
    ),
    { seed: Number(process.env.DRAFT_SEED ?? 20270106), numRuns: Number(process.env.DRAFT_RUNS ?? 200) },
  );
  expect(conflicts).toBeGreaterThan(10);
}, 600_000);
