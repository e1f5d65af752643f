import { ArticleServer } from "./testing/article-server";
import { Device } from "./testing/device";

const TEXT = { title: "Tea", body: "First words" };

let device: Device;
let server: ArticleServer;
beforeEach(() => {
  device = new Device();
  server = new ArticleServer();
});

function editOf(article: ArticleServer["articles"][number]) {
  const open = device.app.OpenDraft.editing("anna", article.id);
  open.hold();
  open.syncWithArticle(article);
  return open;
}

describe("publishing", () => {
  test("right after a last character sends it, and no draft comes back", async () => {
    const open = device.write(TEXT);
    await open.save();
    open.type({ body: "First words!" });
    await device.app.publishDraft(open);
    await device.pass(10_000);
    await device.become("background");
    expect(server.articles).toMatchObject([{ body: "First words!" }]);
    expect(device.disk.keys("")).toEqual([]);
  });

  test("keeps the draft until the server has confirmed", async () => {
    server.line = "down";
    await expect(device.app.publishDraft(device.write(TEXT))).rejects.toMatchObject({ code: "offline" });
    expect(await device.bodiesAfterRestart()).toEqual([TEXT.body]);
  });

  async function reopenedAfterLostAnswer() {
    const open = device.write(TEXT);
    server.line = "neverAnswers";
    void device.app.publishDraft(open);
    await device.pass(0);
    device.restart();
    server.line = "clear";
    return device.reopen(open.draft.id);
  }

  test("the same text after a lost answer and a kill ends in one article", async () => {
    await device.app.publishDraft(await reopenedAfterLostAnswer());
    expect(server.articles).toMatchObject([TEXT]);
    expect(await device.bodiesAfterRestart()).toEqual([]);
  });

  test("another text after a lost answer never replaces the article by itself", async () => {
    const open = await reopenedAfterLostAnswer();
    open.type({ body: "Another story" });
    await expect(device.app.publishDraft(open)).rejects.toMatchObject({ code: "idempotency_mismatch" });
    expect(server.articles).toMatchObject([TEXT]);
    expect(await device.bodiesAfterRestart()).toEqual(["Another story"]);
  });

  test("nor does what is written while a slow answer is on its way", async () => {
    const open = device.write(TEXT);
    server.line = "slow";
    const published = device.app.publishDraft(open);
    await device.pass(3000);
    open.type({ body: "Another story" });
    await device.pass(20_000);
    expect(await published).toMatchObject(TEXT);
    expect(server.articles).toMatchObject([TEXT]);
    expect(await device.bodiesAfterRestart()).toEqual(["Another story"]);
  });

  test("takes in a word that arrives while the text is on its way", async () => {
    const open = device.write(TEXT);
    const published = device.app.publishDraft(open);
    open.type({ body: "First words, late" });
    await published;
    expect(server.articles).toMatchObject([{ body: "First words, late" }]);
  });

  test("works on a failing store, and removes the draft once the store recovers", async () => {
    const open = device.write(TEXT);
    await open.save();
    device.disk.failing = true;
    await device.app.publishDraft(open);
    expect((await device.app.readSavedDrafts("anna")).drafts).toEqual([]);
    device.disk.failing = false;
    await device.pass(3000);
    expect(device.disk.keys("")).toEqual([]);
  });
});

describe("an edit", () => {
  test("that changes nothing leaves no draft, and follows the article", async () => {
    const article = server.publish(TEXT, "key");
    const open = editOf(article);
    open.type({ body: `${TEXT.body}!` });
    await open.save();
    open.type({ body: TEXT.body });
    await open.save();
    open.syncWithArticle(server.edit(article.id, { body: "Newer" }));
    expect(open).toMatchObject({ conflict: null, draft: { body: "Newer", baseRevision: 2 } });
    expect(device.disk.keys("")).toEqual([]);
  });

  test.each([
    ["draft", "Mine", "Theirs"],
    ["published", "Theirs", "Mine"],
  ] as const)(
    "of an article changed elsewhere offers both, and choosing the %s loses neither",
    async (choice, kept, other) => {
      const article = server.publish(TEXT, "key");
      editOf(article).type({ body: "Mine" });
      await device.become("background");
      device.restart();
      const theirs = server.edit(article.id, { body: "Theirs" });

      const open = (await device.app.reopenEditOf("anna", article.id))!;
      await expect(device.app.publishDraft(open)).rejects.toMatchObject({ code: "edit_conflict" });
      expect(open.conflict).toEqual(theirs);
      open.resolveConflict(choice);
      await open.save();
      expect(await device.bodiesAfterRestart()).toEqual([kept]);
      const reopened = await device.reopen(open.draft.id);
      expect(await reopened.listVersions()).toMatchObject([{ text: { body: other } }]);
      expect(await device.app.publishDraft(reopened)).toMatchObject({ id: article.id, body: kept });

      // Not even a full store gives the other text up.
      device.disk.capacity = device.disk.used;
      await device.write({ body: "More" }).save();
      device.restart();
      const published = (await device.app.reopenEditOf("anna", article.id))!;
      expect(await published.listVersions()).toMatchObject([{ text: { body: other } }]);
      published.syncWithArticle(server.edit(article.id, { body: "Later" }));
      expect(published).toMatchObject({ conflict: null, draft: { body: "Later" } });
    },
  );

  test("does not take its own unanswered try for a change made elsewhere", async () => {
    const open = editOf(server.publish(TEXT, "key"));
    open.type({ body: "Second" });
    server.line = "losesAnswer";
    await expect(device.app.publishDraft(open)).rejects.toMatchObject({ code: "timeout" });
    server.line = "clear";
    open.type({ body: "Third" });
    expect(await device.app.publishDraft(open)).toMatchObject({ body: "Third", revision: 3 });
  });

  test("of a deleted article can be published anew", async () => {
    const open = editOf(server.publish(TEXT, "key"));
    open.type({ body: "Orphan" });
    server.articles = [];
    await expect(device.app.publishDraft(open)).rejects.toMatchObject({ code: "not_found" });
    open.detach();
    await device.app.publishDraft(open);
    expect(server.articles).toMatchObject([{ body: "Orphan", revision: 1 }]);
  });
});
