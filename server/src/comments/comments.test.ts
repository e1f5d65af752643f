import { expect, test } from "vitest";

import { bodyOf, idsOf, outcome, race } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { SECOND } from "../time";

test("one comment a minute, even at the same moment", async () => {
  const { boris, article, clock } = await openWithArticle();
  const comment = (text = "Hello") => boris.post("/comments", { articleId: article.id, text });
  for (const text of [" \n ", "😀".repeat(5001), "a\0"])
    expect((await comment(text)).body.fields).toHaveProperty("text");
  expect(await race(6, () => comment("😀".repeat(5000)))).toEqual({ 201: 1, "429 rate_limited": 5 });
  clock.advance(20 * SECOND);
  expect((await comment()).body.retryAfterSeconds).toBe(40);
  expect((await boris.read("/me")).commentWaitSeconds).toBe(40);
  clock.advance(40 * SECOND);
  expect(await outcome(comment())).toBe("201");
});

test("the article's author and the commenter can delete, which leaves a place with no text", async () => {
  const { anna, boris, guest, article } = await openWithArticle();
  const comments = [
    await boris.comment(article, "@vera one"),
    await boris.comment(article),
    await boris.comment(article, "@VERA"),
  ];
  expect(await race(3, () => anna.delete(`/comments/${comments[0].id}`))).toEqual({ 204: 3 });
  expect(await outcome(boris.delete(`/comments/${comments[1].id}`))).toBe("204");

  const deleted = { status: "deleted_by_author", text: "", mentions: [] };
  expect(await guest.readAll(`/articles/${article.id}/comments`)).toEqual([
    { ...comments[0], ...deleted },
    { ...comments[1], ...deleted },
    comments[2],
  ]);
  expect((await guest.read(`/articles/${article.id}`)).commentCount).toBe(1);
});

test("a page around any comment of 300 holds it, and leads to all the others in both directions", async () => {
  const { anna, boris, guest, article } = await openWithArticle();
  const ids = [];
  for (let count = 0; count < 300; count++) ids.push((await boris.comment(article)).id);
  const path = `/articles/${article.id}/comments`;
  expect(await guest.read(path)).toMatchObject({ prevCursor: null, items: { length: 50 } });

  for (const around of [0, 25, 26, 150, 279, 299].map((index) => ids[index])) {
    const page = await guest.read(`${path}?around=${around}`);
    expect(page.items).toHaveLength(50);
    expect(idsOf(page.items)).toContain(around);

    const seen = idsOf(page.items);
    for (const [side, add] of [
      ["prevCursor", "unshift"],
      ["nextCursor", "push"],
    ] as const) {
      for (let current = page; current[side];) {
        current = await guest.read(`${path}?around=${around}&cursor=${current[side]}`);
        seen[add](...idsOf(current.items));
      }
    }
    expect(seen).toEqual(ids);
  }

  const elsewhere = await boris.comment(await anna.publish());
  expect(await outcome(guest.get(`${path}?around=${elsewhere.id}`))).toBe("404 not_found");
});

test("comments of one instant keep the order of their arrival", async () => {
  const { guest, article, joinMany } = await openWithArticle();
  const posted = [];
  for (const user of await joinMany(8))
    posted.push(await bodyOf(user.post("/comments", { articleId: article.id, text: "Hi" })));
  expect(await guest.readAll(`/articles/${article.id}/comments`)).toEqual(posted);
});
