import { expect, test } from "vitest";

import { bodyOf, outcome, race } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { DAY, startOfUtcDay } from "../time";

test("of 15 pluses at once exactly 10 count, and the budget returns at UTC midnight", async () => {
  const { boris, article, clock } = await openWithArticle();
  const vote = (value = 1) => boris.post(`/articles/${article.id}/vote`, { value });
  expect(await race(15, () => vote())).toEqual({ 200: 10, "409 no_votes_left": 5 });

  clock.advance(startOfUtcDay(clock.now()) + DAY - 1 - clock.now());
  expect((await vote()).body).toEqual({ code: "no_votes_left", message: "No votes left today" });
  clock.advance(1);
  expect((await boris.read("/me")).votesLeft).toBe(10);
  expect(await bodyOf(vote(-1))).toEqual({ plus: 10, minus: 1, votesLeft: 9 });
});

test("a comment takes one vote a person, and says so even when the budget is spent", async () => {
  const { anna, boris, vera, guest, article } = await openWithArticle();
  const { id } = await anna.comment(article);
  expect(await race(5, () => boris.post(`/comments/${id}/vote`, { value: 1 }))).toEqual({
    200: 1,
    "409 already_voted": 4,
  });
  await boris.vote(article, 9);
  expect((await boris.post(`/comments/${id}/vote`, { value: -1 })).body).toEqual({
    code: "already_voted",
    message: "Already voted",
  });

  const thread = `/articles/${article.id}/comments`;
  expect(await boris.readAll(thread)).toMatchObject([{ score: 1, voted: true }]);
  expect(await guest.readAll(thread)).toMatchObject([{ score: 1, voted: false }]);
  expect(await bodyOf(vera.post(`/comments/${id}/vote`, { value: -1 }))).toEqual({ score: 0, votesLeft: 9 });
});

test("a refused vote costs nothing and counts for nothing", async () => {
  const { anna, boris, article } = await openWithArticle();
  const [own, deleted] = [await anna.comment(article), await boris.comment(article)];
  await boris.delete(`/comments/${deleted.id}`);
  expect(await outcome(anna.post(`/articles/${article.id}/vote`, { value: 1 }))).toBe("403 own_content");
  expect(await outcome(anna.post(`/comments/${own.id}/vote`, { value: 1 }))).toBe("403 own_content");
  expect(await outcome(anna.post(`/comments/${deleted.id}/vote`, { value: 1 }))).toBe("404 not_found");
  for (const value of [0, 2, "1", null])
    expect(await outcome(anna.post(`/articles/${article.id}/vote`, { value }))).toBe("400 invalid");
  expect((await anna.read("/me")).votesLeft).toBe(10);
  expect((await anna.read(`/articles/${article.id}`)).plus).toBe(0);
});
