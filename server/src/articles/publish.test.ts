import { expect, test } from "vitest";

import { bodyOf, idsOf, outcome, race } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { isoTime, MINUTE } from "../time";

const DRAFT = { title: "A title", body: "Some words." };

test("a guest reads what was published", async () => {
  const { boris, guest, clock } = await openWithArticle();
  const { status, body } = await boris.post("/articles", {
    title: "  It's <b>here</b>; -- ",
    body: "    code\r\n\r\nЁж 😀\n",
    tags: ["Ёлки", "#ёлки", " ёлки ", "Node JS", "c++"],
  });
  expect(status).toBe(201);
  expect(body).toEqual({
    id: expect.any(String),
    title: "It's <b>here</b>; --",
    body: "    code\n\nЁж 😀\n",
    tags: ["ёлки", "node-js", "c++"],
    author: { id: boris.id, username: "boris", monsterSeed: expect.any(String) },
    plus: 0,
    minus: 0,
    commentCount: 0,
    createdAt: isoTime(clock.now()),
    editedAt: null,
    excerpt: "code Ёж 😀",
    minutes: 1,
    images: [],
    revision: 1,
    favorited: false,
    following: false,
    nextUnreadId: null,
  });
  expect(await guest.read(`/articles/${body.id}`)).toEqual(body);
});

test("each limit is reported at its field and starts no cooldown, and text at the limits passes", async () => {
  const { boris } = await openWithArticle();
  const faults = {
    title: [" \n", "😀".repeat(151), "a\0b", 5, undefined],
    body: ["\n\t", "я".repeat(50_001), "a\0b"],
    tags: [["a"], ["x".repeat(31)], ["a/b"], ["--"], ["a1", "a2", "a3", "a4", "a5", "a6"], "tea"],
  };
  for (const [field, values] of Object.entries(faults)) {
    for (const value of values) {
      const { status, body } = await boris.post("/articles", { ...DRAFT, [field]: value });
      expect([status, body.fields]).toEqual([400, { [field]: body.message }]);
    }
  }
  expect(await outcome(boris.post("/articles", { title: "😀".repeat(150), body: "😀\r\n".repeat(25_000) }))).toBe(
    "201",
  );
});

test("one article in ten minutes, even after deleting it", async () => {
  const { anna, article, clock } = await openWithArticle();
  await bodyOf(anna.delete(`/articles/${article.id}`));
  clock.advance(3 * MINUTE + 1);
  expect(await anna.post("/articles", DRAFT)).toMatchObject({
    status: 429,
    body: { code: "rate_limited", retryAfterSeconds: 420, message: "Too soon. Try again in 7 min." },
    headers: { "retry-after": "420" },
  });
  expect((await anna.read("/me")).publishWaitSeconds).toBe(420);
  clock.advance(7 * MINUTE - 1);
  expect(await race(8, () => anna.post("/articles", DRAFT))).toEqual({ 201: 1, "429 rate_limited": 7 });
});

test("an edit is not limited, changes only what it names, and moves the article between tag feeds", async () => {
  const { anna, guest, clock } = await openWithArticle();
  const { id, createdAt } = await anna.publish({ tags: ["tea"] });
  clock.advance(1);
  const changed = { ...DRAFT, tags: ["coffee"], revision: 2, createdAt, editedAt: isoTime(clock.now()) };
  expect(await bodyOf(anna.patch(`/articles/${id}`, { tags: ["Coffee"] }))).toMatchObject(changed);
  expect(idsOf(await guest.readAll("/articles?tag=tea"))).toEqual([]);
  expect(idsOf(await guest.readAll("/articles?tag=coffee"))).toEqual([id]);
});

test("of two edits from one revision the second conflicts, unless it says the same", async () => {
  const { anna, article } = await openWithArticle();
  const edit = (body: string) => anna.patch(`/articles/${article.id}`, { body, revision: 1 });
  expect(await race(3, (index) => edit(`Version ${index}`))).toEqual({ 200: 1, "409 edit_conflict": 2 });
  const current = await anna.read(`/articles/${article.id}`);
  expect(await bodyOf(edit(current.body))).toEqual({ ...current, revision: 2 });
});

test("a deleted article leaves every list and answers 404", async () => {
  const { anna, boris, vera } = await openWithArticle();
  await boris.put(`/follows/${vera.id}`);
  const { id } = await vera.publish({ tags: ["tea"] });
  await boris.vote({ id }, 5);
  await boris.put(`/favorites/${id}`);
  const comment = await anna.comment({ id }, "@boris look");
  await bodyOf(vera.delete(`/articles/${id}`));

  for (const list of [
    "/articles?tag=tea",
    "/articles?section=top",
    `/articles?authorId=${vera.id}`,
    "/favorites",
    "/notifications",
  ]) {
    expect(await boris.readAll(list), list).toEqual([]);
  }
  expect(await boris.readAll("/home/follows")).toMatchObject([{ unreadCount: 0, firstUnreadId: null, latestAt: null }]);
  for (const call of [
    boris.get(`/articles/${id}`),
    boris.get(`/articles/${id}/comments`),
    boris.post(`/articles/${id}/read`),
    boris.post(`/articles/${id}/vote`, { value: 1 }),
    boris.post(`/comments/${comment.id}/vote`, { value: 1 }),
    boris.post("/comments", { articleId: id, text: "Late" }),
    boris.post("/reports", { targetType: "article", targetId: id, reason: "Spam" }),
    boris.put(`/favorites/${id}`),
    vera.patch(`/articles/${id}`, DRAFT),
    vera.delete(`/articles/${id}`),
  ]) {
    expect(await outcome(call)).toBe("404 not_found");
  }
});
