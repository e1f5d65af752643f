import { expect, test } from "vitest";

import { bodyOf, idsOf, outcome, race } from "../testing/client";
import { openWithArticle } from "../testing/community";
import { DAY, HOUR, isoTime } from "../time";

async function openWithModerator() {
  const community = await openWithArticle();
  const moderator = await community.appointModerator();
  return {
    ...community,
    moderator,
    report: (targetType: string, { id }) =>
      community.vera.post("/reports", { targetType, targetId: id, reason: " Spam " }),
    queue: () => moderator.readAll("/moderation/reports"),
  };
}

test("the queue lists reports oldest first, with evidence that outlives its target", async () => {
  const { anna, boris, vera, article, report, queue } = await openWithModerator();
  const comment = await boris.comment(article, "Buy my pills");
  await report("article", article);
  await report("comment", comment);
  await report("user", boris);
  await anna.delete(`/articles/${article.id}`);

  const common = { reporter: { id: vera.id }, reason: "Spam", state: "open" };
  expect(await queue()).toMatchObject([
    {
      ...common,
      targetId: article.id,
      targetAuthor: { id: anna.id },
      articleId: article.id,
      excerpt: "A title\nSome words.",
    },
    { ...common, targetId: comment.id, targetAuthor: { id: boris.id }, articleId: article.id, excerpt: "Buy my pills" },
    { ...common, targetId: boris.id, targetAuthor: { id: boris.id }, articleId: null, excerpt: "boris" },
  ]);
});

test("removing closes the target's reports, and dismissing or banning closes one", async () => {
  const { anna, boris, guest, article, moderator, report, queue } = await openWithModerator();
  const comment = await boris.comment(article, "@anna a rude word");
  await race(2, () => report("comment", comment));
  const [dismissed, banned, left] = [
    await bodyOf(report("user", boris)),
    await bodyOf(report("user", boris)),
    await bodyOf(report("user", boris)),
  ];

  expect(
    await race(2, () => moderator.post("/moderation/remove", { targetType: "comment", targetId: comment.id })),
  ).toEqual({ 204: 2 });
  expect(await race(2, () => moderator.post(`/moderation/reports/${dismissed.id}/dismiss`))).toEqual({ 204: 2 });
  await bodyOf(moderator.post("/moderation/ban", { userId: boris.id, reportId: banned.id }));
  await bodyOf(boris.delete(`/comments/${comment.id}`));

  expect(idsOf(await queue())).toEqual([left.id]);
  expect(await guest.readAll(`/articles/${article.id}/comments`)).toMatchObject([
    { status: "removed", text: "", mentions: [] },
  ]);
  expect((await guest.read(`/articles/${article.id}`)).commentCount).toBe(0);
  expect(await anna.readAll("/notifications")).toEqual([]);
  expect(await outcome(report("comment", comment))).toBe("404 not_found");
});

test("a ban lasts 24 hours, and a second one restarts them", async () => {
  const { boris, article, moderator, clock } = await openWithModerator();
  const ban = (reportId?: string) => moderator.post("/moderation/ban", { userId: boris.id, reportId });
  const vote = () => boris.post(`/articles/${article.id}/vote`, { value: 1 });
  expect(await outcome(ban("none"))).toBe("404 not_found");
  expect(await outcome(vote())).toBe("200");

  await ban();
  clock.advance(HOUR);
  const bannedUntil = isoTime(clock.now() + DAY);
  expect(await bodyOf(ban())).toEqual({ bannedUntil });
  clock.advance(DAY - 1);
  expect((await vote()).body).toEqual({
    code: "banned",
    bannedUntil,
    message: expect.stringMatching(/^Posting is blocked until 2/),
  });
  expect(await boris.read("/me")).toMatchObject({ bannedUntil });
  clock.advance(1);
  expect(await outcome(vote())).toBe("200");
  expect(await boris.read("/me")).toMatchObject({ bannedUntil: null });
});

test("a user may file 30 reports a UTC day", async () => {
  const { article, report, queue, clock } = await openWithModerator();
  expect(await race(32, () => report("article", article))).toEqual({ 201: 30, "429 rate_limited": 2 });
  expect(await queue()).toHaveLength(30);
  clock.advance((await report("article", article)).body.retryAfterSeconds * 1000);
  expect(clock.now() % DAY).toBe(0);
  expect(await outcome(report("article", article))).toBe("201");
});
