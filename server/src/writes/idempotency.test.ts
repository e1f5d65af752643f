import { expect, test } from "vitest";

import { bodyOf, keyed, outcome, race } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { MINUTE } from "../time";

const DRAFT = { title: "A title", body: "Some words." };

test("a retry after a lost answer succeeds and leaves one record", async () => {
  const { anna, boris, article, faults, db } = await openWithArticle();
  const comment = await anna.comment(article);
  const writes = [
    ["/articles", DRAFT, "201"],
    ["/comments", { articleId: article.id, text: "@vera hello" }, "201"],
    [`/articles/${article.id}/vote`, { value: 1 }, "200"],
    [`/comments/${comment.id}/vote`, { value: 1 }, "200"],
    ["/reports", { targetType: "user", targetId: anna.id, reason: "Spam" }, "201"],
  ] as const;

  for (const [path, body, status] of writes) {
    faults.loseAnswer(`POST /api${path}`);
    expect(await outcome(boris.post(path, body, keyed(path)))).toBe("503 unavailable");
    faults.clear();
    expect(await race(3, () => boris.post(path, body, keyed(path)))).toEqual({ [status]: 3 });
  }
  for (const [table, count] of Object.entries({ articles: 2, comments: 2, notifications: 1, votes: 2, reports: 1 })) {
    expect(
      await db
        .selectFrom(table as "votes")
        .selectAll()
        .execute(),
      table,
    ).toHaveLength(count);
  }
  expect((await boris.read("/me")).votesLeft).toBe(8);
});

test("first tries at the same moment make one article", async () => {
  const { boris } = await openWithArticle();
  const answers = await Promise.all([1, 2, 3, 4].map(() => bodyOf(boris.post("/articles", DRAFT, keyed("k")))));
  expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
});

test("a repeat shows the target as it now stands, even during a ban, until it is gone", async () => {
  const { boris, appointModerator } = await openWithArticle();
  const repeat = () => boris.post("/articles", DRAFT, keyed("k"));
  const { id } = await bodyOf(repeat());
  await boris.patch(`/articles/${id}`, { title: "Edited" });
  await bodyOf((await appointModerator()).post("/moderation/ban", { userId: boris.id }));
  expect(await repeat()).toMatchObject({ status: 201, body: { id, title: "Edited" } });
  await boris.delete(`/articles/${id}`);
  expect(await outcome(repeat())).toBe("404 not_found");
});

test("a key belongs to one user and one content", async () => {
  const { boris, vera, article } = await openWithArticle();
  const { id } = await bodyOf(boris.post("/articles", DRAFT, keyed("k")));
  const mismatch = { status: 422, body: { code: "idempotency_mismatch", existingId: id } };
  expect(await boris.post("/articles", { ...DRAFT, body: "More words." }, keyed("k"))).toMatchObject(mismatch);
  expect(await boris.post(`/articles/${article.id}/vote`, { value: 1 }, keyed("k"))).toMatchObject(mismatch);
  expect((await bodyOf(vera.post("/articles", DRAFT, keyed("k")))).id).not.toBe(id);
});

test("a refusal does not use up a key", async () => {
  const { anna, clock } = await openWithArticle();
  expect(await outcome(anna.post("/articles", DRAFT, keyed("k".repeat(101))))).toBe("400 invalid");
  expect(await outcome(anna.post("/articles", DRAFT, keyed("k".repeat(100))))).toBe("429 rate_limited");
  clock.advance(10 * MINUTE);
  expect(await outcome(anna.post("/articles", { ...DRAFT, title: "Other" }, keyed("k".repeat(100))))).toBe("201");
});

test("a write is checked for sign-in, shape, ban, target, content and cooldown, in that order", async () => {
  const { anna, boris, guest, article, joinMany, appointModerator } = await openWithArticle();
  const text = (await joinMany(21)).map(({ username }) => `@${username}`).join(" ");
  await bodyOf((await appointModerator()).post("/moderation/ban", { userId: boris.id }));
  await anna.comment(article);

  const steps = [
    [guest, { articleId: "none", text: "" }, "401 unauthenticated"],
    [boris, { articleId: "none", text: "" }, "400 invalid"],
    [boris, { articleId: "none", text }, "403 banned"],
    [anna, { articleId: "none", text }, "404 not_found"],
    [anna, { articleId: article.id, text }, "400 invalid"],
    [anna, { articleId: article.id, text: "Fine" }, "429 rate_limited"],
  ] as const;
  for (const [caller, body, expected] of steps) expect(await outcome(caller.post("/comments", body))).toBe(expected);
});
