import { expect, test } from "vitest";

import { BATCH_ROWS } from "../db/batches";
import { bodyOf, outcome } from "../testing/client";
import { openWithArticle } from "../testing/community";

const counts = async (author) =>
  (await author.readAll("/home/comments")).map(({ newCount, firstNewId }) => [newCount, firstNewId]);
const see = (author, article, { id }) =>
  outcome(author.post(`/articles/${article.id}/comments/seen`, { commentId: id }));

test("an author is told of others' comments until they are seen, and seeing never moves back", async () => {
  const { anna, boris, vera, article, mail } = await openWithArticle();
  await anna.verifyAddress();
  const mailBefore = (await mail.sent()).length;
  await anna.comment(article);
  const [first, second, third] = [
    await boris.comment(article),
    await vera.comment(article),
    await boris.comment(article),
  ];
  expect(await anna.read("/home/comments")).toEqual({
    items: [{ articleId: article.id, articleTitle: "A title", newCount: 3, firstNewId: first.id }],
    nextCursor: null,
  });
  expect(await counts(boris)).toEqual([]);
  expect((await anna.read("/notifications/live")).unreadCount).toBe(0);
  expect(await mail.sent()).toHaveLength(mailBefore);

  expect([await see(anna, article, second), await see(anna, article, first)]).toEqual(["204", "204"]);
  expect(await counts(anna)).toEqual([[1, third.id]]);
  await see(anna, article, third);
  expect(await counts(anna)).toEqual([]);
  const fourth = await vera.comment(article);
  expect(await counts(anna)).toEqual([[1, fourth.id]]);
});

test("only the author marks, and only with a comment of that article", async () => {
  const { anna, boris, article } = await openWithArticle();
  const comment = await boris.comment(article);
  const elsewhere = await boris.comment(await anna.publish());
  expect(await see(boris, article, comment)).toBe("403 forbidden");
  for (const wrong of [elsewhere, { id: "~" }]) expect(await see(anna, article, wrong)).toBe("404 not_found");
  expect(await counts(anna)).toEqual([
    [1, elsewhere.id],
    [1, comment.id],
  ]);
});

test("deleted and removed comments do not count, nor do those of a deleted article", async () => {
  const { anna, boris, article, appointModerator } = await openWithArticle();
  const [deleted, removed, kept] = [
    await boris.comment(article),
    await boris.comment(article),
    await boris.comment(article),
  ];
  await bodyOf(boris.delete(`/comments/${deleted.id}`));
  await bodyOf((await appointModerator()).post("/moderation/remove", { targetType: "comment", targetId: removed.id }));
  expect(await see(anna, article, deleted)).toBe("204");
  expect(await counts(anna)).toEqual([[1, kept.id]]);
  await bodyOf(anna.delete(`/articles/${article.id}`));
  expect(await counts(anna)).toEqual([]);
});

test("a person's comments count only while they are not muted", async () => {
  const { anna, boris, vera, article } = await openWithArticle();
  const before = await boris.comment(article);
  await anna.put(`/mutes/${boris.id}`);
  await boris.comment(article);
  expect(await counts(anna)).toEqual([]);
  const heard = await vera.comment(article);
  expect(await counts(anna)).toEqual([[1, heard.id]]);
  await anna.delete(`/mutes/${boris.id}`);
  expect(await counts(anna)).toEqual([[3, before.id]]);
});

test("paging reaches every article, newest first, past deleted ones", async () => {
  const { anna, boris } = await openWithArticle();
  const ids = [];
  for (let index = 0; index < 50; index++) {
    const article = await anna.publish();
    await boris.comment(article);
    if (index % 2) await anna.delete(`/articles/${article.id}`);
    else ids.unshift(article.id);
  }
  expect((await anna.readAll("/home/comments")).map(({ articleId }) => articleId)).toEqual(ids);
});

test("a thread longer than a batch is seen in one call", async () => {
  const { anna, boris, article } = await openWithArticle();
  const comments = [];
  for (let index = 0; index < BATCH_ROWS + 3; index++) comments.push(await boris.comment(article));
  await see(anna, article, comments.at(-2));
  expect(await counts(anna)).toEqual([[1, comments.at(-1).id]]);
});

test("nothing is kept for a deleted author, and a deleted commenter's words still count", async () => {
  const { anna, boris, vera, article, db } = await openWithArticle();
  const comment = await boris.comment(article);
  await bodyOf(boris.delete("/me"));
  expect(await counts(anna)).toEqual([[1, comment.id]]);
  await bodyOf(anna.delete("/me"));
  await vera.comment(article);
  expect(await db.selectFrom("unseen_comments").selectAll().execute()).toEqual([]);
});
