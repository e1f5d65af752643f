import { expect, test } from "vitest";

import { bodyOf, idsOf, outcome } from "../testing/client";
import { openCommunity, openWithArticle } from "../testing/community";
import { DAY, HOUR } from "../time";

test("mid holds the last 48 hours, while the plain list holds any age", async () => {
  const { guest, article, clock } = await openWithArticle();
  clock.advance(48 * HOUR - 1);
  expect(idsOf(await guest.readAll("/articles?section=mid"))).toEqual([article.id]);
  clock.advance(1);
  expect(await guest.readAll("/articles?section=mid")).toEqual([]);
  expect(idsOf(await guest.readAll("/articles?section=&tag=&authorId="))).toEqual([article.id]);
});

test("top and btm each start at five votes, sort by them and then by date, and never expire", async () => {
  const { guest, join, clock } = await openCommunity();
  const [anna, boris] = [await join("anna"), await join("boris")];
  const ids = [];
  for (const [plus, minus] of [
    [6, 6],
    [4, 4],
    [5, 0],
    [5, 7],
  ]) {
    const article = await anna.publish({ tags: ["tea"] });
    for (const votes of [plus, -minus]) {
      clock.advance(DAY);
      await boris.vote(article, votes);
    }
    ids.push(article.id);
  }
  for (const filter of ["", "&tag=tea", `&authorId=${anna.id}`, `&tag=tea&authorId=${anna.id}`]) {
    expect(idsOf(await guest.readAll(`/articles?section=top${filter}`))).toEqual([ids[0], ids[3], ids[2]]);
    expect(idsOf(await guest.readAll(`/articles?section=btm${filter}`))).toEqual([ids[3], ids[0]]);
  }
  expect(await guest.readAll("/articles?section=top&tag=coffee")).toEqual([]);
  expect(await guest.readAll(`/articles?section=top&authorId=${boris.id}`)).toEqual([]);
});

test("articles of one instant page newest first, twenty at a time, with no body", async () => {
  const { guest, joinMany } = await openCommunity();
  const ids = [];
  for (const author of await joinMany(40))
    ids.unshift((await bodyOf(author.post("/articles", { title: "T", body: "B" }))).id);
  const first = await guest.read("/articles");
  const second = await guest.read(`/articles?cursor=${first.nextCursor}`);
  expect([idsOf(first.items), idsOf(second.items), second.nextCursor]).toEqual([ids.slice(0, 20), ids.slice(20), null]);
  expect(first.items[0]).not.toHaveProperty("body");
  expect(await outcome(guest.get(`/articles?section=top&cursor=${first.nextCursor}`))).toBe("400 invalid");
});

test("votes between two pages of top show no card twice and skip no unchanged one", async () => {
  const { guest, join, clock } = await openCommunity();
  const [anna, boris] = [await join("anna"), await join("boris")];
  const ids = [];
  for (let count = 0; count < 24; count++) {
    ids.unshift((await anna.publish()).id);
    await boris.vote({ id: ids[0] }, 5);
    clock.advance(DAY);
  }
  const first = await guest.read("/articles?section=top");
  for (const moved of [19, 22]) await boris.vote({ id: ids[moved] }, 1);
  const second = await guest.read(`/articles?section=top&cursor=${first.nextCursor}`);
  expect(idsOf([...first.items, ...second.items])).toEqual(ids.toSpliced(22, 1));
});

test("a composed and a decomposed й make one tag with one feed", async () => {
  const { anna, guest } = await openWithArticle();
  const spellings = ["чай", "чай".normalize("NFD"), "#ЧАЙ"];
  const { id, tags } = await anna.publish({ tags: spellings });
  expect(tags).toEqual(["чай"]);
  for (const tag of spellings)
    expect(idsOf(await guest.readAll(`/articles?tag=${encodeURIComponent(tag)}`))).toEqual([id]);
});

test("`before` goes on from an article, on every page, even after that one is deleted", async () => {
  const { guest, anna, article } = await openWithArticle();
  const ids = [article.id];
  for (let count = 0; count < 24; count++) ids.unshift((await anna.publish()).id);
  await anna.delete(`/articles/${ids[1]}`);
  expect(idsOf(await guest.readAll(`/articles?before=${ids[1]}`))).toEqual(ids.slice(2));
});
