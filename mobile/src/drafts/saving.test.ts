import { LIMITS } from "@tenvotes/contract";

import { Device } from "./testing/device";
import FORMAT_1 from "./testing/draft-format-1.json";

let device: Device;
beforeEach(() => void (device = new Device()));

describe("saving", () => {
  test("stores the three fields as typed after a pause, under one key", async () => {
    const open = device.write({ title: " Tea ", body: "a\r\nb\0", tags: "#Tea, ,x," });
    expect(open.status.phase).toBe("saving");
    await device.pass(250);
    expect(open.status).toEqual({ phase: "saved", at: Date.now() });
    expect(device.disk.keys("")).toHaveLength(1);
    device.restart();
    expect((await device.reopen(open.draft.id)).draft).toMatchObject({
      title: " Tea ",
      body: "a\r\nb\0",
      tags: "#Tea, ,x,",
    });
  });

  test.each([20, 110, 240])("stores at least once a second while a key is pressed every %i ms", async (gap) => {
    const open = device.write();
    const began = Date.now();
    while (Date.now() - began < 8000) {
      open.type({ body: `${open.draft.body}a` });
      await device.pass(gap);
    }
    const moments = [began, ...device.disk.writes.map(({ at }) => at), Date.now()];
    expect(Math.max(...moments.slice(1).map((at, index) => at - moments[index]!))).toBeLessThan(1000);
  });

  test.each(["inactive", "background"] as const)(
    "keeps every character when the app turns %s and is killed",
    async (state) => {
      device.write({ body: "to the last letter" });
      await device.become(state);
      expect(await device.bodiesAfterRestart()).toEqual(["to the last letter"]);
    },
  );

  test("stores text over the limits", async () => {
    const body = "я".repeat(LIMITS.body * 2);
    await device.write({ body }).save();
    expect(await device.bodiesAfterRestart()).toEqual([body]);
  });

  test("leaves no draft of an untouched, blank or emptied editor", async () => {
    await device.write().save();
    await device.write({ title: " ", body: "\n" }).save();
    const emptied = device.write({ body: "never mind" });
    await emptied.save();
    emptied.type({ body: "" });
    await emptied.save();
    expect(device.disk.keys("")).toEqual([]);
    expect(emptied.status.phase).toBe("empty");
  });

  test("says Saved only once a slow write of the latest text has ended", async () => {
    device.disk.latencyMs = 400;
    const open = device.write({ body: "one" });
    const storedWhenSaved: string[] = [];
    open.subscribe(() => open.status.phase === "saved" && storedWhenSaved.push(device.disk.rows.get(open.storageKey)!));
    await device.pass(800);
    open.type({ body: "one two" });
    await device.pass(5000);
    expect(storedWhenSaved).toEqual([expect.stringContaining("one two")]);
  });

  test("reports a failed write, and goes on trying after the editor has closed", async () => {
    device.disk.failing = true;
    const open = new device.app.OpenDraft("anna");
    const release = open.hold();
    open.type({ body: "precious" });
    expect(await release()).toBe(false);
    expect(open.status).toEqual({ phase: "failed", problem: "unavailable" });
    expect(await device.app.reopenDraft("anna", open.draft.id)).toBe(open);
    device.disk.failing = false;
    await device.pass(3000);
    expect(await device.bodiesAfterRestart()).toEqual(["precious"]);
  });

  test("remembers a moved caret without making the draft newer", async () => {
    const open = device.write({ body: "one two three" });
    await device.pass(60_000);
    open.moveCaret({ start: 4, end: 7 });
    await device.become("background");
    device.restart();
    const reopened = await device.reopen(open.draft.id);
    expect(reopened.caret).toEqual({ start: 4, end: 7 });
    expect(reopened.draft.updatedAt).toBe(open.draft.updatedAt);
  });

  test("opens what the first release stored", async () => {
    for (const [key, value] of Object.entries(FORMAT_1)) device.disk.rows.set(key, JSON.stringify(value));
    const { format, stamp, ...stored } = FORMAT_1["draft:anna:k3v9x0q2m7c1z8r4"];
    const open = await device.reopen(stored.id);
    expect(open.draft).toEqual({ ...stored, tags: "чай, Roofs ,", published: false });
    expect(await open.listVersions()).toEqual([
      {
        takenAt: 1799193000000,
        reason: "deletion",
        text: { title: stored.title, body: "We carried the samovar up.", tags: "" },
      },
    ]);
    const comment = device.app.UnsentText.of("anna", "comment:a81");
    expect(await comment.beginSending()).toBe("c7m1q5v9z3b8k2x6");
    expect(comment.text).toBe("Was it warm?");
  });
});

describe("deleting", () => {
  test("right after a last character leaves nothing that a timer could bring back", async () => {
    const open = device.write({ body: "gone" });
    await open.save();
    open.type({ body: "gone!" });
    await device.app.deleteDraft("anna", open.draft.id);
    open.type({ body: "gone!!" });
    await device.pass(10_000);
    await device.become("background");
    expect(await device.bodiesAfterRestart()).toEqual([]);
    expect(await device.app.readDeletedDrafts("anna")).toMatchObject([{ record: expect.stringContaining('"gone!"') }]);
  });

  test("can be taken back for seven days, after a restart too, and then leaves nothing", async () => {
    const open = device.write({ body: "x".repeat(500) });
    open.type({ body: "short" });
    await device.app.deleteDraft("anna", open.draft.id);
    device.restart();
    await device.pass(7 * 24 * 3600_000);
    expect(await device.app.readDeletedDrafts("anna")).toHaveLength(1);
    expect(await device.app.readDeletedDrafts("boris")).toEqual([]);
    await device.pass(1);
    expect(await device.app.readDeletedDrafts("anna")).toEqual([]);
    expect(device.disk.keys("")).toEqual([]);
  });

  test("works in a full store, where the deleted give way to a live draft, oldest first", async () => {
    const drafts = ["a", "b", "c"].map((letter) => device.write({ body: letter.repeat(5000) }));
    await device.pass(1000);
    device.disk.capacity = device.disk.used + 30;
    await device.app.deleteDraft("anna", drafts[0].draft.id);
    await device.pass(1000);
    device.disk.capacity = device.disk.used + 30;
    await device.app.deleteDraft("anna", drafts[1].draft.id);
    expect(await device.app.readDeletedDrafts("anna")).toHaveLength(2);

    drafts[2].type({ body: "c".repeat(9000) });
    expect(await drafts[2].save()).toBe(true);
    const [left, ...others] = await device.app.readDeletedDrafts("anna");
    expect(others).toEqual([]);
    device.disk.capacity = device.disk.used;
    await device.app.restoreDraft(left);
    expect(await device.bodiesAfterRestart()).toEqual(["c".repeat(9000), "b".repeat(5000)]);
  });

  test("is not undone over what was written since", async () => {
    const deleted = await device.app.deleteDraft("anna", device.write({ body: "first" }).draft.id);
    await device.app.restoreDraft(deleted);
    (await device.reopen(deleted.draftId)).type({ body: "first, and more" });
    await device.pass(1000);
    await device.app.restoreDraft(deleted);
    expect(await device.bodiesAfterRestart()).toEqual(["first, and more"]);
  });

  test("is undone with the latest text and the versions", async () => {
    const open = device.write({ body: "x".repeat(500) });
    open.type({ body: "short" });
    await device.app.restoreDraft(await device.app.deleteDraft("anna", open.draft.id));
    expect(await device.bodiesAfterRestart()).toEqual(["short"]);
    expect(await (await device.reopen(open.draft.id)).listVersions()).toHaveLength(1);
  });
});

describe("accounts", () => {
  test("see only their own drafts, newest first", async () => {
    device.write({ body: "older" });
    await device.pass(1);
    device.write({ body: "newer" });
    const other = device.write({ body: "not hers" }, "anna2");
    await device.app.saveOpenDrafts();
    expect(await device.app.reopenDraft("anna", other.draft.id)).toBeUndefined();
    expect(await device.bodiesAfterRestart()).toEqual(["newer", "older"]);
  });

  test("that are deleted leave no draft, version or unsent comment, open ones included", async () => {
    const open = device.write({ body: "x".repeat(500) });
    open.type({ body: "y" });
    device.app.UnsentText.of("anna", "comment:1").setText("unsent");
    const other = device.write({ body: "stays" }, "boris");
    await device.app.saveOpenDrafts();
    open.type({ body: "yz" });
    await device.app.eraseDraftsOf("anna");
    await device.pass(10_000);
    expect(device.disk.keys("")).toEqual([other.storageKey]);
  });
});

describe("two windows on one draft", () => {
  async function twoWindows() {
    const first = device.write({ title: "Shared", body: "start" });
    await first.save();
    return [first, await device.reopen(first.draft.id, device.secondWindow())] as const;
  }

  test("keep both texts, and the later writer is told", async () => {
    const [first, second] = await twoWindows();
    first.type({ body: "start, first" });
    await first.save();
    await second.checkOtherWindows();
    expect(second.otherWindow).toBe("continued");
    second.type({ body: "start, second" });
    await second.save();
    expect(second.otherWindow).toBe("copied");
    expect(second.draft.publishKey).not.toBe(first.draft.publishKey);
    expect((await device.bodiesAfterRestart()).sort()).toEqual(["start, first", "start, second"]);
  });

  test("keep both texts when they write at the same moment", async () => {
    const windows = await twoWindows();
    windows.forEach((open, index) => open.type({ body: `text ${index}` }));
    await Promise.all(windows.map((open) => open.save()));
    await Promise.all(windows.map((open) => open.checkOtherWindows()));
    await device.pass(1000);
    expect((await device.bodiesAfterRestart()).sort()).toEqual(["text 0", "text 1"]);
  });

  test("do not bring a deleted draft back by only moving the caret and leaving", async () => {
    const [first, second] = await twoWindows();
    await device.app.deleteDraft("anna", first.draft.id);
    await second.checkOtherWindows();
    second.moveCaret({ start: 1, end: 1 });
    await second.save();
    expect(second.otherWindow).toBe("removed");
    expect(device.disk.keys("draft:")).toEqual([]);
  });
});

describe("an unsent comment", () => {
  test("outlives a kill with its idempotency key, until it is cleared", async () => {
    const typed = device.app.UnsentText.of("anna", "comment:1");
    typed.setText("Well said");
    const key = await typed.beginSending();
    device.restart();
    const kept = device.app.UnsentText.of("anna", "comment:1");
    await kept.load();
    expect(kept.text).toBe("Well said");
    expect(await kept.beginSending()).toBe(key);
    expect(await kept.renewKey()).not.toBe(key);
    kept.setText("Well said!");
    await kept.clear();
    await device.pass(10_000);
    expect(device.disk.keys("")).toEqual([]);
  });
});
